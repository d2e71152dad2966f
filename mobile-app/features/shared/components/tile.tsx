import { StyleSheet } from 'react-native';
import type { RootState } from '@/app/store-types';
import { FIGURE_SIZE } from '@/constants/typography';
import { usePalette } from '../hooks/use-palette';
import { useAppSelector } from '../hooks/use-store';
import type { TileText } from '../utils/tile-text';
import { FigureWithUnit } from './figure';
import { Panel } from './panel';
import { Caption, Label } from './text';

interface TileProps extends TileText {
  isLarge?: boolean;
}

export function Tile({ label, value, unit, caption, isStale = false, isLarge = false }: TileProps) {
  const { background, text, mutedText } = usePalette();
  const spokenValue = unit === undefined ? value : `${value} ${unit}`;
  const size = isLarge ? FIGURE_SIZE.large : FIGURE_SIZE.medium;
  const color = isStale ? mutedText : text;

  return (
    <Panel
      padding="tight"
      accessible
      aria-label={[label, spokenValue, caption].filter(Boolean).join(', ')}
      style={[
        !isLarge && styles.inRow,
        isStale && [styles.stale, { backgroundColor: background, borderColor: mutedText }],
      ]}
    >
      <Label>{label}</Label>
      <FigureWithUnit value={value} unit={unit} size={size} color={color} />
      {caption !== undefined && <Caption>{caption}</Caption>}
    </Panel>
  );
}

export type TileSelector = (state: RootState) => TileText;

interface LiveTileProps {
  select: TileSelector;
  isLarge?: boolean;
}

/** Follows the store by itself, so a new value renders this tile and nothing around it. */
export function LiveTile({ select, isLarge }: LiveTileProps) {
  const text = useAppSelector(select);
  return <Tile isLarge={isLarge} {...text} />;
}

const styles = StyleSheet.create({
  inRow: { flexGrow: 1 },
  stale: { borderStyle: 'dashed' },
});
