import { GlowResult } from '@/features/cloud-glow/components/glow-result';
import { GlowSearch } from '@/features/cloud-glow/components/glow-search';
import { Screen } from '@/features/shared/components/screen';

export const CloudGlowScreen = () => (
  <Screen isTab title="Cloud & Glow">
    <GlowSearch />
    <GlowResult />
  </Screen>
);
