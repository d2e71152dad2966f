import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { selectUnits } from '@/features/settings';
import { formatDateTime } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { formatTotals } from '../hiking-texts';
import { loadPastHikes } from '../services/past-hikes-service';

interface PastHikeListProps {
  onOpen: (hikeId: string) => void;
}

export function PastHikeList({ onOpen }: PastHikeListProps) {
  const units = useAppSelector(selectUnits);
  const hikes = useLoaded(loadPastHikes);
  if (hikes?.length === 0) {
    return <Footnote>No hikes yet. A hike is kept here once you stop it.</Footnote>;
  }

  return (
    <FlatList
      data={hikes}
      contentContainerStyle={styles.list}
      renderItem={({ item: hike }) => (
        <Panel padding="none">
          <ListRow
            title={formatDateTime(hike.startTs, units)}
            description={formatTotals(hike, units)}
            onPress={() => onOpen(hike.id)}
          />
        </Panel>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
});
