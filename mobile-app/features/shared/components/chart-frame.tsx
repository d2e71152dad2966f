import { scaleLinear, scaleTime } from 'd3-scale';
import { format } from 'date-fns/format';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';
import { FIGURE_FONT } from '@/constants/typography';
import { usePalette } from '../hooks/use-palette';
import { useAppSelector } from '../hooks/use-store';
import { selectLocale } from '../runtime-slice';
import { DAY_MS, formatClock } from '../utils/time';
import { type Units, unitsOfLocale } from '../utils/units';

const HEIGHT = 200;
const MARGIN = { top: 10, right: 20, bottom: 24, left: 48 };
const VALUE_TICKS = 4;
const TIME_LABEL_WIDTH = 64;

/** Where a time and a value lie in the picture. */
export interface ChartScales {
  x: (ts: number) => number;
  y: (value: number) => number;
}

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  description: string;
  fromTs: number;
  toTs: number;
  lowest: number;
  highest: number;
  children: (scales: ChartScales) => ReactNode;
}

function formatTick(tick: Date, spanMs: number, units: Units): string {
  if (spanMs > 7 * DAY_MS) return format(tick, 'd MMM');

  const isStartOfDay = spanMs > DAY_MS / 2 && tick.getHours() === 0;
  return isStartOfDay ? format(tick, 'EEE') : formatClock(tick.getTime(), units);
}

/** The axes of a chart over time, as wide as its parent. */
export function ChartFrame({
  description,
  fromTs,
  toTs,
  lowest,
  highest,
  children,
}: ChartFrameProps) {
  const { border, mutedText } = usePalette();
  const units = unitsOfLocale(useAppSelector(selectLocale));
  const [width, setWidth] = useState(0);

  const x = scaleTime([fromTs, toTs], [MARGIN.left, width - MARGIN.right]);
  const y = scaleLinear([lowest, highest], [HEIGHT - MARGIN.bottom, MARGIN.top]).nice(VALUE_TICKS);
  const formatValue = y.tickFormat(VALUE_TICKS);

  // The count is only a hint to d3, so any labels that would not fit are skipped.
  const labelsThatFit = Math.max(1, Math.floor((width - MARGIN.left) / TIME_LABEL_WIDTH));
  const times = x.ticks(labelsThatFit);
  const labelEvery = Math.ceil(times.length / labelsThatFit);
  const labelledTimes = times.filter((_time, index) => index % labelEvery === 0);

  const lettering = { fill: mutedText, fontFamily: FIGURE_FONT, fontSize: 14 };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {y.ticks(VALUE_TICKS).map((value) => (
          <Fragment key={value}>
            <Line x1={MARGIN.left} x2={width} y1={y(value)} y2={y(value)} stroke={border} />
            <Text {...lettering} dx={MARGIN.left - 8} dy={y(value) + 5} textAnchor="end">
              {formatValue(value)}
            </Text>
          </Fragment>
        ))}
        {labelledTimes.map((time) => (
          <Text
            key={time.getTime()}
            {...lettering}
            dx={Math.min(x(time), width - TIME_LABEL_WIDTH / 2 + 4)}
            dy={HEIGHT - 4}
            textAnchor="middle"
          >
            {formatTick(time, toTs - fromTs, units)}
          </Text>
        ))}
        {children({ x, y })}
      </Svg>
    </View>
  );
}
