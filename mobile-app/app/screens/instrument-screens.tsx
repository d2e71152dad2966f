import { Compass } from '@/features/compass/components/compass';
import { Level } from '@/features/level/components/level';
import { Screen } from '@/features/shared/components/screen';

export const CompassScreen = () => (
  <Screen title="Compass">
    <Compass />
  </Screen>
);

export const LevelScreen = () => (
  <Screen title="Level">
    <Level />
  </Screen>
);
