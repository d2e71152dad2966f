import { StyleSheet, View } from 'react-native';
import type { ChoiceListProps } from '@/features/shared/components/choice-list';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Segments } from '@/features/shared/components/segments';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectUnits, unitsChosen } from '../settings-slice';

interface UnitRowProps<Unit> extends ChoiceListProps<Unit> {
  title: string;
}

function UnitRow<Unit extends string>({ title, ...segments }: UnitRowProps<Unit>) {
  return (
    <ListRow
      title={title}
      end={
        <View style={styles.segments}>
          <Segments {...segments} />
        </View>
      }
    />
  );
}

export function UnitChoices() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);

  return (
    <ListGroup title="Units">
      <UnitRow
        title="Height"
        choices={[
          { value: 'm', label: 'm' },
          { value: 'ft', label: 'ft' },
        ]}
        chosen={units.length}
        onChoose={(length) => dispatch(unitsChosen({ length }))}
      />
      <UnitRow
        title="Temperature"
        choices={[
          { value: 'C', label: '°C' },
          { value: 'F', label: '°F' },
        ]}
        chosen={units.temperature}
        onChoose={(temperature) => dispatch(unitsChosen({ temperature }))}
      />
      <UnitRow
        title="Pressure"
        choices={[
          { value: 'hPa', label: 'hPa' },
          { value: 'inHg', label: 'inHg' },
        ]}
        chosen={units.pressure}
        onChoose={(pressure) => dispatch(unitsChosen({ pressure }))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  segments: { width: 124 },
});
