import { scaleLinear, scaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import { format } from 'date-fns/format';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FIGURE_FONT } from '@/constants/typography';
import { usePalette } from '../hooks/use-palette';
import { DAY_MS, MINUTE_MS } from '../utils/time';
import { Label } from './text';

const HEIGHT = 180;
const MARGIN = { top: 10, right: 18, bottom: 24, left: 48 };
const SHORTEST_SPAN_MS = 10 * MINUTE_MS;

export interface ChartPoint {
  ts: number;
  value: number;
}

interface TimeChartProps {
  name: string;
  /** Oldest first, and at least one. */
  points: ChartPoint[];
  /** The least range of values to show, so that noise does not look like a mountain. */
  leastRange: number;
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

export function TimeChart({ name, points, leastRange, longestGapMs }: TimeChartProps) {
  const { primary, border, mutedText } = usePalette();
  const [width, setWidth] = useState(0);

  const values = points.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, leastRange - (highest - lowest)) / 2;
  const y = scaleLinear(
    [lowest - padding, highest + padding],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(4);
  const formatValue = y.tickFormat(4);

  const toTs = points.at(-1)?.ts ?? 0;
  const fromTs = Math.min(points[0]?.ts ?? 0, toTs - SHORTEST_SPAN_MS);
  const x = scaleTime([fromTs, toTs], [MARGIN.left, width - MARGIN.right]);
  const ticks = x.ticks(4);
  const isByDay = toTs - fromTs > DAY_MS / 2;

  const pathOf = line<ChartPoint>(
    ({ ts }) => x(ts),
    ({ value }) => y(value),
  );
  const runs = unbrokenRuns(points, longestGapMs);
  const lettering = { fill: mutedText, fontFamily: FIGURE_FONT, fontSize: 14 };

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, between ${formatValue(lowest)} and ${formatValue(highest)}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Label>{name}</Label>
      <Svg width={width} height={HEIGHT}>
        {y.ticks(4).map((tick) => (
          <Fragment key={tick}>
            <Line x1={MARGIN.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={border} />
            <Text {...lettering} dx={MARGIN.left - 8} dy={y(tick) + 5} textAnchor="end">
              {formatValue(tick)}
            </Text>
          </Fragment>
        ))}
        {ticks.map((tick) => (
          <Text
            key={tick.getTime()}
            {...lettering}
            dx={x(tick)}
            dy={HEIGHT - 4}
            textAnchor="middle"
          >
            {format(tick, isByDay && tick.getHours() === 0 ? 'EEE' : 'HH:mm')}
          </Text>
        ))}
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
        {runs
          .flatMap((run) => run.slice(-1))
          .map(({ ts, value }) => (
            <Circle key={ts} cx={x(ts)} cy={y(value)} r={4} fill={primary} />
          ))}
      </Svg>
    </View>
  );
}
