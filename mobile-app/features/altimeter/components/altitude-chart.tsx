import { selectUnits } from '@/features/settings';
import { inLengthUnit } from '@/features/shared';
import { TimeChart } from '@/features/shared/components/time-chart';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const LEAST_RANGE_M = 100;

interface AltitudeChartProps {
  altitudes: { ts: number; altitudeM: number }[];
  longestGapMs: number;
}

export function AltitudeChart({ altitudes, longestGapMs }: AltitudeChartProps) {
  const units = useAppSelector(selectUnits);
  return (
    <TimeChart
      name={`Altitude in ${units.length}`}
      points={altitudes.map(({ ts, altitudeM }) => ({ ts, value: inLengthUnit(altitudeM, units) }))}
      leastRange={inLengthUnit(LEAST_RANGE_M, units)}
      longestGapMs={longestGapMs}
    />
  );
}
