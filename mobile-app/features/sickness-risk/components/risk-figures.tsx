import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { FIGURE_SIZE } from '@/constants/typography';
import { selectAltitudeTile, selectOxygenTile } from '@/features/altimeter';
import { FigureWithUnit } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Label } from '@/features/shared/components/text';
import type { TileSelector } from '@/features/shared/components/tile';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAscentTile } from '../risk-texts';

interface RiskFigureProps {
  select: TileSelector;
}

function RiskFigure({ select }: RiskFigureProps) {
  const { label, value, unit } = useAppSelector(select);
  const figure = unit === undefined ? value : `${value} ${unit}`;
  return (
    <View accessible aria-label={`${label}, ${figure}`}>
      <Label>{label}</Label>
      <FigureWithUnit size={FIGURE_SIZE.small} value={value} unit={unit} />
    </View>
  );
}

export function RiskFigures() {
  return (
    <Panel padding="tight" style={styles.figures}>
      <RiskFigure select={selectAltitudeTile} />
      <RiskFigure select={selectAscentTile} />
      <RiskFigure select={selectOxygenTile} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
});
