import { HOUR_MS, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import { predictAir, typicalAir } from './air-model';
import type { Altitude } from './altitude';
import { CALIBRATION_LIFE_MS, type Spot } from './calibration';
import { marginM } from './gps-error';

/**
 * An altitude that the user typed, and what each sensor read at that moment. From then on the app
 * shows it plus the sensor's own change. The automatic altitude goes on beneath, untouched.
 */
export interface KnownAltitude {
  ts: number;
  altitudeM: number;
  baroAltM: number | null;
  gpsAltM: number | null;
  /** Whether a good fix has ended it. It can still be undone after that. */
  hasEnded: boolean;
}

export const OUTWEIGHS_GPS_FOR = { spanMs: 30 * MINUTE_MS, heightM: 100 };

export const LIFE_WITHOUT_BAROMETER_MS = 12 * HOUR_MS;

/** One that is withdrawn or replaced this soon was a mistake, and leaves no trace. */
export const UNDO_WITHIN_MS = 10 * MINUTE_MS;

/** A signpost is right to about a metre. */
const AIR_WHEN_TYPED = typicalAir(1);

function outweighsGps(known: KnownAltitude, spot: Spot): boolean {
  if (known.baroAltM === null) return false;

  const isNear = Math.abs(spot.baroAltM - known.baroAltM) < OUTWEIGHS_GPS_FOR.heightM;
  return isNear && isRecent(known.ts, spot.ts, OUTWEIGHS_GPS_FOR.spanMs);
}

export const afterGoodFix = (known: KnownAltitude, spot: Spot): KnownAltitude =>
  outweighsGps(known, spot) ? known : { ...known, hasEnded: true };

function overGps(known: KnownAltitude, automatic: Altitude): Altitude {
  if (
    known.gpsAltM === null ||
    !isRecent(known.ts, automatic.sensedTs, LIFE_WITHOUT_BAROMETER_MS)
  ) {
    return automatic;
  }

  const climbedM = automatic.altitudeM - known.gpsAltM;
  return { ...automatic, altitudeM: known.altitudeM + climbedM, knownTs: known.ts };
}

function overBarometer(known: KnownAltitude, automatic: Altitude, stretch: number): Altitude {
  const { baroAltM, sensedTs } = automatic;
  if (baroAltM === null || known.baroAltM === null) return automatic;
  if (!isRecent(known.ts, sensedTs, CALIBRATION_LIFE_MS)) return automatic;

  const climbedM = baroAltM - known.baroAltM;
  const seconds = Math.max(0, sensedTs - known.ts) / SECOND_MS;
  const { covariance } = predictAir(AIR_WHEN_TYPED, seconds, climbedM);
  return {
    ...automatic,
    altitudeM: known.altitudeM + climbedM * (1 + stretch),
    errorM: marginM(covariance.offsetM.offsetM),
    source: 'calibrated',
    knownTs: known.ts,
  };
}

/** The altitude to show. `stretch` is what the calibration has learned of the air's warmth. */
export function overlayKnownAltitude(
  automatic: Altitude,
  known: KnownAltitude | null,
  stretch: number,
): Altitude {
  if (!known || known.hasEnded || automatic.isInCabin) return automatic;
  return automatic.source === 'gps'
    ? overGps(known, automatic)
    : overBarometer(known, automatic, stretch);
}
