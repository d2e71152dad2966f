import { useWindowDimensions } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Figure } from '@/features/shared/components/figure';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAltitudeTexts } from '../altimeter-texts';

// The font's widths, as shares of its size.
const DIGIT_WIDTH = 0.52;
const COMMA_WIDTH = 0.24;
const UNIT_WIDTH = 0.34;
const UNIT_SCALE = 0.34;

interface AltitudeFigureProps {
  largestSize: number;
}

/** The altitude, as large as fits across the screen. */
export function AltitudeFigure({ largestSize }: AltitudeFigureProps) {
  const { figure, unit = '' } = useAppSelector(selectAltitudeTexts);
  const roomWidth = useWindowDimensions().width - 2 * SPACE.l;

  const digits = figure.replaceAll(',', '').length;
  const textWidth = digits * DIGIT_WIDTH + (figure.length - digits) * COMMA_WIDTH + UNIT_WIDTH;
  const size = Math.floor(Math.min(largestSize, roomWidth / textWidth));

  return (
    <Figure size={size} allowFontScaling={false} aria-label={`Altitude ${figure} ${unit}`}>
      {figure}
      <Figure size={size * UNIT_SCALE} allowFontScaling={false}>{` ${unit}`}</Figure>
    </Figure>
  );
}
