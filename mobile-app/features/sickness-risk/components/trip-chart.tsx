import { line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { SPACE } from '@/constants/layout';
import { selectUnits } from '@/features/settings';
import { formatRoundLength, inLengthUnit } from '@/features/shared';
import { ChartFrame, type ChartScales } from '@/features/shared/components/chart-frame';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { useTripChart } from '../hooks/use-trip-chart';
import { wasTooHigh } from '../utils/limit';
import { isSure } from '../utils/night';
import { IN_KEY, Key, LimitMark, NightMark, SymptomMark } from './trip-marks';

/** Keeps an arrowhead on the highest night inside the picture. */
const HEADROOM_M = 100;

interface TripProps {
  trip: ReturnType<typeof useTripChart>;
}

/** `y` takes metres. */
function TripDrawing({ trip, x, y }: TripProps & ChartScales) {
  const { mutedText, text, surface } = usePalette();
  const { nights, readings, checks, limitM, fromTs, toTs } = trip;
  const here = readings.at(-1);

  const nightEnds = nights.flatMap(({ fromTs: start, toTs: end, altitudeM }) => [
    { ts: start, altitudeM },
    { ts: end, altitudeM },
  ]);
  const route = [...readings, ...nightEnds].sort((a, b) => a.ts - b.ts);
  const routePath = line()(route.map(({ ts, altitudeM }) => [x(ts), y(altitudeM)]));
  // A tiny stroke with round ends is a dot, so one path draws all the readings.
  const dotsPath = readings.map(({ ts, altitudeM }) => `M${x(ts)} ${y(altitudeM)} h0.1`).join('');

  return (
    <>
      {limitM !== null && <LimitMark left={x(fromTs)} right={x(toTs)} y={y(limitM)} />}
      <Path d={routePath ?? ''} fill="none" stroke={mutedText} strokeLinejoin="round" />
      <Path d={dotsPath} stroke={mutedText} strokeWidth={4} strokeLinecap="round" />
      {nights.map((night) => (
        <NightMark
          key={night.day}
          left={x(night.fromTs)}
          right={x(night.toTs)}
          y={y(night.altitudeM)}
          isAssumed={!isSure(night)}
          isTooHigh={wasTooHigh(night)}
        />
      ))}
      {here && (
        <Circle
          cx={x(here.ts)}
          cy={y(here.altitudeM)}
          r={6}
          fill={text}
          stroke={surface}
          strokeWidth={2}
        />
      )}
      {checks.map(({ ts, altitudeM }) => (
        <SymptomMark key={ts} x={x(ts)} y={y(altitudeM)} />
      ))}
    </>
  );
}

function Legend({ trip: { nights, checks, limitM } }: TripProps) {
  const units = useAppSelector(selectUnits);
  return (
    <View style={styles.legend}>
      <Key label="Night">
        <NightMark {...IN_KEY} />
      </Key>
      {!nights.every(isSure) && (
        <Key label="Assumed">
          <NightMark isAssumed {...IN_KEY} />
        </Key>
      )}
      {nights.some(wasTooHigh) && (
        <Key label="Too high">
          <NightMark isTooHigh {...IN_KEY} />
        </Key>
      )}
      {checks.length > 0 && (
        <Key label="Symptoms">
          <SymptomMark {...IN_KEY} />
        </Key>
      )}
      {limitM !== null && (
        <Key label={`Tonight’s limit, ${formatRoundLength(limitM, units)}`}>
          <LimitMark {...IN_KEY} />
        </Key>
      )}
    </View>
  );
}

export function TripChart() {
  const units = useAppSelector(selectUnits);
  const trip = useTripChart();

  const altitudesM = [...trip.nights, ...trip.readings].map(({ altitudeM }) => altitudeM);
  if (trip.limitM !== null) altitudesM.push(trip.limitM);

  return (
    <View>
      <ChartFrame
        description="A chart of your nights and days. The nights are listed below it."
        fromTs={trip.fromTs}
        toTs={trip.toTs}
        lowest={inLengthUnit(Math.min(...altitudesM), units)}
        highest={inLengthUnit(Math.max(...altitudesM) + HEADROOM_M, units)}
      >
        {({ x, y }) => (
          <TripDrawing trip={trip} x={x} y={(metres) => y(inLengthUnit(metres, units))} />
        )}
      </ChartFrame>
      <Legend trip={trip} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l, marginTop: SPACE.s },
});
