import type { RootState } from '@/app/store-types';
import { selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  type BarometerAccess,
  DASH,
  formatAge,
  formatMargin,
  formatNumber,
  formatQuiet,
  formatRoundLength,
  pressureQuantity,
  selectNow,
  type TileText,
} from '@/features/shared';
import {
  selectAltimeter,
  selectAltitude,
  selectBarometerAccess,
  selectLivePressure,
  selectOxygen,
  selectPressure,
  selectReading,
  selectRecentReadings,
} from './altimeter-selectors';
import type { Altitude } from './utils/altitude';
import { SEA_LEVEL_OXYGEN_PCT } from './utils/atmosphere';
import type { Calibration } from './utils/calibration';
import { climbRateMps } from './utils/climb-rate';
import { formatAltitudeFigure } from './utils/format-altitude';

const NO_PRESSURE_REASONS: Record<BarometerAccess, string> = {
  missing: 'No barometer',
  notAsked: 'Barometer not allowed',
  refused: 'Barometer not allowed',
  granted: 'Waiting for the barometer',
};

export const selectNoPressureReason = (state: RootState) =>
  NO_PRESSURE_REASONS[selectBarometerAccess(state) ?? 'granted'];

export const selectNoAltitudeReason = (state: RootState) =>
  selectBarometerAccess(state) === 'granted'
    ? selectNoPressureReason(state)
    : selectNoFixReason(state);

export function selectAltitudeTexts(state: RootState) {
  const altitude = selectAltitude(state);
  const units = selectUnits(state);
  return altitude
    ? { figure: formatAltitudeFigure(altitude, units), unit: units.length }
    : { figure: DASH, unit: undefined };
}

/** Null while the altitude is live. */
export function selectAltitudeAge(state: RootState): string | null {
  const altitude = selectAltitude(state);
  return !altitude || altitude.isLive ? null : formatQuiet(altitude.sensedTs, selectNow(state));
}

function describeSource(altitude: Altitude, calibration: Calibration | null, now: number): string {
  if (altitude.isInCabin) {
    return altitude.source === 'gps' ? 'GPS, in a pressurised cabin' : 'cabin pressure';
  }
  if (altitude.source === 'gps') {
    return altitude.knownTs === null ? 'GPS alone' : 'GPS, corrected by you';
  }
  if (altitude.knownTs !== null) return `calibrated by you ${formatAge(altitude.knownTs, now)}`;
  if (altitude.source === 'uncalibrated' || !calibration) return 'not calibrated';
  return `calibrated by GPS ${formatAge(calibration.ts, now)}`;
}

/** How far to trust the altitude, as "±4 m · calibrated by GPS 2 min ago". */
export function selectTrustText(state: RootState): string {
  const altitude = selectAltitude(state);
  if (!altitude) return selectNoAltitudeReason(state);

  const source = describeSource(altitude, selectAltimeter(state).calibration, selectNow(state));
  return `${formatMargin(altitude.errorM, selectUnits(state))} · ${selectAltitudeAge(state) ?? source}`;
}

/** As "Climbing 320 m/h", or null while the user is not. */
export function selectClimbRateText(state: RootState): string | null {
  const here = selectReading(state);
  const rateMps = here && climbRateMps(selectRecentReadings(state), here);
  return rateMps === null
    ? null
    : `Climbing ${formatRoundLength(3600 * rateMps, selectUnits(state))}/h`;
}

export function selectAltitudeTile(state: RootState): TileText {
  const { figure, unit } = selectAltitudeTexts(state);
  return {
    label: 'Altitude now',
    value: figure,
    unit,
    caption: selectTrustText(state),
  };
}

export function selectPressureTile(state: RootState): TileText {
  const label = 'Pressure';
  const pressure = selectPressure(state);
  if (!pressure) return { label, value: DASH, caption: selectNoPressureReason(state) };

  const isStale = !selectLivePressure(state);
  const caption = isStale ? formatQuiet(pressure.ts, selectNow(state)) : 'On the spot';
  return {
    label,
    ...pressureQuantity(pressure.pressureHpa, selectUnits(state)),
    caption,
    isStale,
  };
}

export function selectOxygenTile(state: RootState): TileText {
  const label = 'Equiv. oxygen';
  const oxygen = selectOxygen(state);
  if (!oxygen) return { label, value: DASH, caption: selectNoPressureReason(state) };

  const age = selectAltitudeAge(state);
  const share = `${formatNumber((100 * oxygen.pct) / SEA_LEVEL_OXYGEN_PCT)}% of sea level`;
  const caption = [share, oxygen.isEstimate && 'estimated', age].filter(Boolean).join(', ');
  return { label, value: `${formatNumber(oxygen.pct, 1)}%`, caption, isStale: age !== null };
}
