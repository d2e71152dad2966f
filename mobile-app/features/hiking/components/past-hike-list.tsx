import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatDistance, formatLength, formatSpan } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { ListRow } from '@/features/shared/components/list-group';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { loadPastHikes } from '../services/past-hikes-service';

interface PastHikeListProps {
  onOpen: (sessionId: string) => void;
}

export function PastHikeList({ onOpen }: PastHikeListProps) {
  const units = useAppSelector(selectUnits);
  const sessions = useLoaded(loadPastHikes);
  if (sessions?.length === 0)
    return <Footnote>No hikes yet. A hike is kept here once you stop it.</Footnote>;

  return (
    <FlatList
      data={sessions}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { id, startTs, distanceM, gainM, elapsedMs } }) => (
        <ListRow
          title={formatDateTime(startTs)}
          description={`${formatDistance(distanceM, units)} · ${formatLength(gainM, units)} up · ${formatSpan(elapsedMs)}`}
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
