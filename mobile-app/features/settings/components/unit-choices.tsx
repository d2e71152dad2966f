import { StyleSheet, View } from 'react-native';
import { type Units, unitsSchema } from '@/features/shared';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Segments } from '@/features/shared/components/segments';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectUnits, settingsChanged } from '../settings-slice';

const QUANTITIES: { quantity: keyof Units; title: string; prefix: string }[] = [
  { quantity: 'length', title: 'Height', prefix: '' },
  { quantity: 'temperature', title: 'Temperature', prefix: '°' },
  { quantity: 'pressure', title: 'Pressure', prefix: '' },
];

export function UnitChoices() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);

  return (
    <ListGroup title="Units">
      {QUANTITIES.map(({ quantity, title, prefix }) => (
        <ListRow
          key={quantity}
          title={title}
          end={
            <View style={styles.segments}>
              <Segments
                choices={unitsSchema.shape[quantity].options.map((value) => ({
                  value,
                  label: prefix + value,
                }))}
                chosen={units[quantity]}
                onChoose={(unit) =>
                  dispatch(settingsChanged({ units: { ...units, [quantity]: unit } }))
                }
              />
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  segments: { width: 124 },
});
