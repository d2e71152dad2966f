import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectOpenHikeTexts } from '../hiking-texts';

interface OpenHikeRowProps {
  onPress: () => void;
}

/** Takes room only while a hike is recording or paused. */
export function OpenHikeRow({ onPress }: OpenHikeRowProps) {
  const texts = useAppSelector(selectOpenHikeTexts);
  if (!texts) return null;
  return (
    <Panel padding="none">
      <ListRow icon="hiking" title={texts.title} description={texts.totals} onPress={onPress} />
    </Panel>
  );
}
