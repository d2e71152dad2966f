import { StyleSheet, Text, type TextProps } from 'react-native';
import { FIGURE_FONT, FIGURE_SIZE } from '@/constants/typography';
import { usePalette } from '../hooks/use-palette';

interface FigureProps extends TextProps {
  size?: number;
  color?: string;
}

/** A reading. It is large already, so it grows less than other text with the phone's text size. */
export function Figure({ size = FIGURE_SIZE.medium, color, style, ...props }: FigureProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={1.4}
      {...props}
      style={[styles.figure, { fontSize: size, color: color ?? palette.text }, style]}
    />
  );
}

const UNIT_SCALE = 0.6;

interface FigureWithUnitProps {
  value: string;
  unit?: string;
  size: number;
  color?: string;
}

export function FigureWithUnit({ value, unit, size, color }: FigureWithUnitProps) {
  const { mutedText } = usePalette();
  return (
    <Figure size={size} color={color}>
      {value}
      {unit !== undefined && (
        <Figure size={size * UNIT_SCALE} color={mutedText}>{` ${unit}`}</Figure>
      )}
    </Figure>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FIGURE_FONT, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
