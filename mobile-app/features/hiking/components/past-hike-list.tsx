import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatDistance, formatLength, formatSpan } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { loadPastHikes } from '../services/past-hikes-service';

interface PastHikeListProps {
  onOpen: (sessionId: string) => void;
}

export function PastHikeList({ onOpen }: PastHikeListProps) {
  const units = useAppSelector(selectUnits);
  const sessions = useLoaded(loadPastHikes);
  if (sessions?.length === 0) {
    return <Footnote>No hikes yet. A hike is kept here once you stop it.</Footnote>;
  }

  return (
    <FlatList
      data={sessions}
      contentContainerStyle={styles.list}
      renderItem={({ item: { id, startTs, distanceM, gainM, elapsedMs } }) => (
        <Panel padding="none">
          <ListRow
            title={formatDateTime(startTs, units)}
            description={`${formatDistance(distanceM, units)} · ${formatLength(gainM, units)} up · ${formatSpan(elapsedMs)}`}
            onPress={() => onOpen(id)}
          />
        </Panel>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
});
