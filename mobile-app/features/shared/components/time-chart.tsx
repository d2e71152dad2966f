import { line } from 'd3-shape';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../hooks/use-palette';
import { formatNumber } from '../utils/numbers';
import { MINUTE_MS } from '../utils/time';
import { ChartFrame, type ChartScales } from './chart-frame';
import { Label } from './text';

const SHORTEST_SPAN_MS = 10 * MINUTE_MS;

interface ChartPoint {
  ts: number;
  value: number;
}

interface SeriesProps {
  /** Oldest first, and at least one. */
  points: ChartPoint[];
  /** Points further apart are joined by a dashed line, since nothing is known between them. */
  longestGapMs: number;
}

function unbrokenRuns(points: ChartPoint[], longestGapMs: number): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  let lastTs = -Infinity;
  for (const point of points) {
    if (point.ts - lastTs > longestGapMs) runs.push([]);
    runs.at(-1)?.push(point);
    lastTs = point.ts;
  }
  return runs;
}

function Series({ points, longestGapMs, x, y }: SeriesProps & ChartScales) {
  const { primary } = usePalette();
  const pathOf = line<ChartPoint>(
    ({ ts }) => x(ts),
    ({ value }) => y(value),
  );
  const runs = unbrokenRuns(points, longestGapMs);
  const runEnds = runs.flatMap((run) => run.slice(-1));

  return (
    <>
      <Path
        d={pathOf(points) ?? ''}
        fill="none"
        stroke={primary}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <Path
        d={runs.map(pathOf).join('')}
        fill="none"
        stroke={primary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {runEnds.map(({ ts, value }) => (
        <Circle key={ts} cx={x(ts)} cy={y(value)} r={4} fill={primary} />
      ))}
    </>
  );
}

interface TimeChartProps extends SeriesProps {
  name: string;
  /** The least range of values to show, so that noise does not look like a mountain. */
  leastRange: number;
}

export function TimeChart({ name, points, leastRange, longestGapMs }: TimeChartProps) {
  const values = points.map(({ value }) => value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = Math.max(0, leastRange - (highest - lowest)) / 2;
  const spoken = (value: number) => formatNumber(value, leastRange < 1 ? 2 : 0);

  const toTs = points.at(-1)?.ts ?? 0;
  const fromTs = Math.min(points[0]?.ts ?? 0, toTs - SHORTEST_SPAN_MS);

  return (
    <View>
      <Label>{name}</Label>
      <ChartFrame
        description={`${name}, between ${spoken(lowest)} and ${spoken(highest)}`}
        fromTs={fromTs}
        toTs={toTs}
        lowest={lowest - padding}
        highest={highest + padding}
      >
        {(scales) => <Series points={points} longestGapMs={longestGapMs} {...scales} />}
      </ChartFrame>
    </View>
  );
}
