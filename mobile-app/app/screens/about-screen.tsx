import { selectBuild } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { Screen } from '@/features/shared/components/screen';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { DataCredits } from '@/features/weather/components/data-credits';

export function AboutScreen() {
  const { version } = useAppSelector(selectBuild);
  return (
    <Screen title="About">
      <Footnote>Hypso {version}</Footnote>
      <DataCredits />
    </Screen>
  );
}
