import { StyleSheet, View } from 'react-native';
import { Button } from '@/features/shared/components/button';
import { Figure } from '@/features/shared/components/figure';
import { Body } from '@/features/shared/components/text';
import { useAnnouncement } from '@/features/shared/hooks/use-announcement';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useCountdown } from '../hooks/use-countdown';

const COUNTDOWN_S = 5;

interface SosCountdownProps {
  onEnd: () => void;
  onCancel: () => void;
}

/** An ordinary view: iOS would not show a share sheet over a native modal that is closing. */
export function SosCountdown({ onEnd, onCancel }: SosCountdownProps) {
  useAnnouncement(`Your SOS message opens in ${COUNTDOWN_S} seconds, unless you cancel.`);
  const secondsLeft = useCountdown(COUNTDOWN_S, onEnd);
  const { danger } = usePalette();

  return (
    <>
      <View accessible role="timer" style={styles.countdown}>
        <Body>Your SOS message opens in</Body>
        <Figure size={160} color={danger} allowFontScaling={false}>
          {secondsLeft}
        </Figure>
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
