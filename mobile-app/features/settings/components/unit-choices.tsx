import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Segments } from '@/features/shared/components/segments';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectUnits, unitsChosen } from '../settings-slice';

const QUANTITIES = [
  { quantity: 'length', title: 'Height', options: ['m', 'ft'], prefix: '' },
  { quantity: 'temperature', title: 'Temperature', options: ['C', 'F'], prefix: '°' },
  { quantity: 'pressure', title: 'Pressure', options: ['hPa', 'inHg'], prefix: '' },
] as const;

export function UnitChoices() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);

  return (
    <ListGroup title="Units">
      {QUANTITIES.map(({ quantity, title, options, prefix }) => (
        <ListRow
          key={quantity}
          title={title}
          end={
            <View style={styles.segments}>
              <Segments
                choices={options.map((value) => ({
                  value,
                  label: prefix + value,
                }))}
                chosen={units[quantity]}
                onChoose={(unit) => dispatch(unitsChosen({ [quantity]: unit }))}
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
