import { FlatList } from 'react-native';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatTemperature } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { DeleteAction } from '@/features/shared/components/delete-action';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Body, Caption } from '@/features/shared/components/text';
import { toastIfUnsaved } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { logComfort, removeComfortEntry } from '../services/comfort-service';
import { type ComfortEntry, describeComfortTrend, RATING_NAMES, RATINGS } from '../utils/comfort';
import { selectComfortEntries, selectFreshSnapshot } from '../weather-slice';

function RatingButtons() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const feelsC = useAppSelector(selectFreshSnapshot)?.feelsC ?? null;

  if (feelsC === null) {
    return (
      <Caption>
        An entry needs weather from the last 3 h. Come back when you have a connection.
      </Caption>
    );
  }
  return (
    <>
      <Caption>
        The forecast feels like {formatTemperature(feelsC, units)}. Your answers tune your personal
        feels-like.
      </Caption>
      <Row cellWidth={100}>
        {RATINGS.map((rating) => (
          <Button
            key={rating}
            kind="tonal"
            label={RATING_NAMES[rating]}
            onPress={() => void dispatch(logComfort(feelsC, rating)).then(toastIfUnsaved)}
          />
        ))}
      </Row>
    </>
  );
}

interface EntryRowProps {
  entry: ComfortEntry;
}

function EntryRow({ entry }: EntryRowProps) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const remove = () => dispatch(removeComfortEntry(entry.id));
  return (
    <ListRow
      title={`${RATING_NAMES[entry.rating]} at ${formatTemperature(entry.feelsC, units)}`}
      description={formatDateTime(entry.ts, units)}
      end={<DeleteAction what="this entry" onDelete={remove} />}
    />
  );
}

export function ComfortLog() {
  const entries = useAppSelector(selectComfortEntries);
  return (
    <FlatList
      data={entries}
      ListHeaderComponent={
        <Panel title="How do you feel now?">
          <RatingButtons />
          <Body>{describeComfortTrend(entries)}</Body>
        </Panel>
      }
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}
