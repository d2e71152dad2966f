import { GlowResult } from '@/features/cloud-glow/components/glow-result';
import { GlowSearch } from '@/features/cloud-glow/components/glow-search';
import { Screen } from '@/features/shared/components/screen';
import { DataCredits } from '@/features/weather/components/data-credits';

export const CloudGlowScreen = () => (
  <Screen isTab title="Cloud & Glow">
    <GlowSearch />
    <GlowResult />
    <DataCredits />
  </Screen>
);
