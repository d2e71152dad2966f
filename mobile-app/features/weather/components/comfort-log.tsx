import { FlatList } from 'react-native';
import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatTemperature, selectNow } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { DeleteAction } from '@/features/shared/components/delete-action';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Body, Caption } from '@/features/shared/components/text';
import { toastIfUnsaved } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { logComfort, removeComfortEntry } from '../services/comfort-service';
import { describeComfortTrend, RATINGS } from '../utils/comfort';
import { isStale } from '../utils/snapshot';
import { selectComfortEntries, selectSnapshot } from '../weather-slice';

function selectFreshFeelsC(state: RootState) {
  const snapshot = selectSnapshot(state);
  return snapshot && !isStale(snapshot, selectNow(state)) ? snapshot.feelsC : null;
}

export function ComfortLog() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const feelsC = useAppSelector(selectFreshFeelsC);
  const entries = useAppSelector(selectComfortEntries);

  const question = (
    <Panel title="How do you feel now?">
      {feelsC === null ? (
        <Caption>
          An entry needs weather from the last 3 h. Come back when you have a connection.
        </Caption>
      ) : (
        <>
          <Caption>
            The forecast feels like {formatTemperature(feelsC, units)}. Your answers tune your
            personal feels-like.
          </Caption>
          <Row cellWidth={100}>
            {RATINGS.map(({ value, label }) => (
              <Button
                key={value}
                kind="tonal"
                label={label}
                onPress={() => void dispatch(logComfort(feelsC, value)).then(toastIfUnsaved)}
              />
            ))}
          </Row>
        </>
      )}
      <Body>{describeComfortTrend(entries)}</Body>
    </Panel>
  );

  return (
    <FlatList
      data={entries}
      ListHeaderComponent={question}
      renderItem={({ item }) => (
        <ListRow
          title={`${RATINGS.find(({ value }) => value === item.rating)?.label ?? ''} at ${formatTemperature(item.feelsC, units)}`}
          description={formatDateTime(item.ts, units)}
          end={
            <DeleteAction
              what="this entry"
              onDelete={() => dispatch(removeComfortEntry(item.id))}
            />
          }
        />
      )}
    />
  );
}
