import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUNLIGHT } from '@/constants/colors';
import { selectAltitudeTexts } from '@/features/altimeter';
import { AltitudeFigure } from '@/features/altimeter/components/altitude-figure';
import { PICTURE_SIZE } from '@/features/shared';
import { Contours } from '@/features/shared/components/contours';
import { Figure } from '@/features/shared/components/figure';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAltitudeNote, selectPositionLines, selectTimestamp } from '../check-in-texts';
import { HypsoMark } from './hypso-mark';

interface LineProps {
  text: string | null;
  size: number;
}

function Line({ text, size }: LineProps) {
  if (text === null) return null;
  return (
    <Figure size={size} allowFontScaling={false}>
      {text}
    </Figure>
  );
}

interface SummitPictureProps {
  ref: Ref<View>;
  width: number;
}

/**
 * What Capture saves. Every size is a share of its width and every word is in the app's own font,
 * so it is the same on every phone. A capture needs the view to be solid and not collapsed.
 */
export function SummitPicture({ ref, width }: SummitPictureProps) {
  const { figure } = useAppSelector(selectAltitudeTexts);
  const altitudeNote = useAppSelector(selectAltitudeNote);
  const position = useAppSelector(selectPositionLines);
  const timestamp = useAppSelector(selectTimestamp);

  // A longer figure is set smaller, so that it fills nine tenths of the width.
  const altitudeSize = Math.min(0.36, 1.7 / figure.length) * width;
  const smallSize = 0.052 * width;

  return (
    <View ref={ref} collapsable={false} testID="summit-picture" style={[styles.picture, { width }]}>
      <Contours color={SUNLIGHT.contour} reach={0.4} />
      <View style={styles.readings}>
        <AltitudeFigure largestSize={altitudeSize} />
        <Line text={altitudeNote} size={smallSize} />
        <View style={styles.rule} />
        <Line text={position.headline} size={0.1 * width} />
        <Line text={position.detail} size={0.06 * width} />
        <Line text={position.note} size={smallSize} />
      </View>
      <View style={styles.footer}>
        <Line text={timestamp} size={smallSize} />
        <HypsoMark textSize={smallSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: PICTURE_SIZE.width / PICTURE_SIZE.height,
    backgroundColor: SUNLIGHT.background,
  },
  readings: { flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: '18%' },
  rule: {
    width: '14%',
    aspectRatio: 14,
    marginTop: '2%',
    marginBottom: '6%',
    backgroundColor: SUNLIGHT.text,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: '6%',
    marginBottom: '5%',
  },
});
