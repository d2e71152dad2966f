import type { FallbackProps } from 'react-error-boundary';
import { selectAltitudeTile } from '@/features/altimeter';
import { Notice } from '@/features/shared/components/notice';
import { Screen } from '@/features/shared/components/screen';
import { LiveTile } from '@/features/shared/components/tile';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { SosButton } from '@/features/sos/components/sos-button';

/** Takes the place of a screen that threw, and keeps the two things that must always work. */
export function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Hypso" isTab={!useAppNavigation().canGoBack()} actions={<SosButton />}>
      <Notice
        title="This screen has failed"
        message="Your saved data is untouched, and a hike goes on recording."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
      <LiveTile select={selectAltitudeTile} />
    </Screen>
  );
}
