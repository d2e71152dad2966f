import type { RootState } from '@/app/store-types';
import { selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import { DASH, formatMargin, pressureQuantity, selectNow, type TileText } from '@/features/shared';
import { selectAltimeter, selectAltitude, selectLivePressure } from './altimeter-selectors';
import { selectNoPressureReason } from './altimeter-texts';
import { activeGpsCorrection } from './utils/altitude';
import { pressureMovedHpa } from './utils/atmosphere';
import { formatAltitudeFigure } from './utils/format-altitude';
import { isTrackLive, trackedAltitude } from './utils/gps-track';

/** A known altitude further than this from GPS may be feet taken for metres. */
const DOUBTFUL_GAP_M = 200;

function selectGpsAltitude(state: RootState) {
  const { gpsTrack } = selectAltimeter(state);
  return gpsTrack && isTrackLive(gpsTrack, selectNow(state)) ? trackedAltitude(gpsTrack) : null;
}

/** GPS's altitude if it is far from this one, and otherwise null. */
export function selectContradictingGpsM(state: RootState, altitudeM: number): number | null {
  const gps = selectGpsAltitude(state);
  return gps && Math.abs(gps.altitudeM - altitudeM) > DOUBTFUL_GAP_M ? gps.altitudeM : null;
}

/** Why a known altitude cannot be set just now. */
export function selectCalibrationRefusal(state: RootState): string | undefined {
  const altitude = selectAltitude(state);
  if (!altitude?.isLive) return 'There is no live reading to calibrate yet.';
  return altitude.isInCabin ? 'Hypso cannot calibrate in a pressurised cabin.' : undefined;
}

export function selectHasKnownAltitude(state: RootState): boolean {
  const altimeter = selectAltimeter(state);
  return (
    altimeter.calibration?.setBy === 'user' ||
    activeGpsCorrection(altimeter, selectNow(state)) !== null
  );
}

export function selectGpsTile(state: RootState): TileText {
  const label = 'GPS alone';
  const gps = selectGpsAltitude(state);
  if (!gps) return { label, value: DASH, caption: selectNoFixReason(state) };

  const units = selectUnits(state);
  return {
    label,
    value: formatAltitudeFigure(gps, units),
    unit: units.length,
    caption: formatMargin(gps.errorM, units),
  };
}

/** The p0 that makes the barometric formula give the altitude shown. */
export function selectReferenceTile(state: RootState): TileText {
  const label = 'Reference';
  const altitude = selectAltitude(state);
  const pressure = selectLivePressure(state);
  if (!altitude || !pressure) return { label, value: DASH, caption: selectNoPressureReason(state) };
  if (altitude.isInCabin) return { label, value: DASH, caption: 'In a pressurised cabin' };

  const seaLevelRefHpa = pressureMovedHpa(pressure.pressureHpa, altitude.altitudeM, 0);
  return {
    label,
    ...pressureQuantity(seaLevelRefHpa, selectUnits(state)),
    caption: 'At sea level',
  };
}
