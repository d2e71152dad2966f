import { selectUnits } from '@/features/settings';
import { formatLength, inPressureUnit, MINUTE_MS } from '@/features/shared';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { TimeChart } from '@/features/shared/components/time-chart';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectDayOfPressure } from '../pressure-selectors';
import { COMPARABLE_WITHIN_M } from '../utils/trend';

const LEAST_RANGE_HPA = 6;
const LONGEST_GAP_MS = 10 * MINUTE_MS;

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
