import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { formatLength, inPressureUnit, MINUTE_MS } from '@/features/shared';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Body, Caption, Label } from '@/features/shared/components/text';
import { TimeChart } from '@/features/shared/components/time-chart';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectDayOfPressure, selectTrend } from '../pressure-selectors';
import { COMPARABLE_WITHIN_M, describeTrend, TREND_NAMES } from '../utils/trend';

const LEAST_RANGE_HPA = 6;
const LONGEST_GAP_MS = 10 * MINUTE_MS;

function selectTexts(state: RootState) {
  const trend = selectTrend(state);
  return { name: TREND_NAMES[trend.label], description: describeTrend(trend, selectUnits(state)) };
}

export function TrendOutlook() {
  const { name, description } = useAppSelector(selectTexts);
  return (
    <Panel accessible>
      <Label>Outlook</Label>
      <Figure>{name}</Figure>
      <Body>{description}</Body>
    </Panel>
  );
}

export function PressureChart() {
  const units = useAppSelector(selectUnits);
  const points = useAppSelector(selectDayOfPressure).map(({ ts, pressureHpa }) => ({
    ts,
    value: inPressureUnit(pressureHpa, units),
  }));
  return (
    <Panel title="The last 24 h">
      {points.length > 0 && (
        <TimeChart
          name={`Pressure in ${units.pressure}`}
          points={points}
          leastRange={inPressureUnit(LEAST_RANGE_HPA, units)}
          longestGapMs={LONGEST_GAP_MS}
        />
      )}
      <Caption>
        Pressure is recorded while Hypso is open with a good GPS fix. Only readings within{' '}
        {formatLength(COMPARABLE_WITHIN_M, units)} of your height are shown, so that a climb does
        not look like a storm.
      </Caption>
    </Panel>
  );
}
