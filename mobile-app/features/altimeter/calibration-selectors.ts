import type { RootState } from '@/app/store-types';
import { selectLiveFix, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  formatClock,
  formatRoundLength,
  formatMargin,
  formatSpan,
  pressureQuantity,
  selectNow,
  type TileText,
} from '@/features/shared';
import { selectAltimeter, selectAltitude, selectLivePressure } from './altimeter-selectors';
import { selectNoPressureReason } from './altimeter-texts';
import { pressureMovedHpa } from './utils/atmosphere';
import { formatAltitudeFigure } from './utils/format-altitude';
import { isTrackLive, trackedAltitude } from './utils/gps-track';
import { LIFE_WITHOUT_BAROMETER_MS, OUTWEIGHS_GPS_FOR } from './utils/known-altitude';

/** A known altitude this far outside the shown ± may be feet taken for metres. */
const DOUBTFUL_GAP_M = 200;

export function selectGpsAltitude(state: RootState) {
  const { gpsTrack } = selectAltimeter(state);
  return gpsTrack && isTrackLive(gpsTrack, selectNow(state)) ? trackedAltitude(gpsTrack) : null;
}

/** The shown altitude if the typed one is too far from it to take unasked, and otherwise null. */
export function selectContradictingAltitude(state: RootState, typedM: number) {
  const shown = selectAltitude(state);
  if (!shown) return null;
  return Math.abs(typedM - shown.altitudeM) > shown.errorM + DOUBTFUL_GAP_M ? shown : null;
}

/** Why a known altitude cannot be set just now. */
export function selectCalibrationRefusal(state: RootState): string | undefined {
  const altitude = selectAltitude(state);
  if (!altitude?.isLive) return 'There is no live reading to calibrate yet.';
  return altitude.isInCabin ? 'Hypso cannot calibrate in a pressurised cabin.' : undefined;
}

/** When the known altitude that is showing was typed, or null if none is. */
export const selectKnownTs = (state: RootState) => selectAltitude(state)?.knownTs ?? null;

/** How long a known altitude lasts: the one that is showing, or else one typed now. */
export function selectKnownAltitudeLife(state: RootState): string {
  const units = selectUnits(state);
  const knownTs = selectKnownTs(state);
  const howLong = (spanMs: number) =>
    knownTs === null
      ? `for ${formatSpan(spanMs)}`
      : `until ${formatClock(knownTs + spanMs, units)}`;

  if (selectAltitude(state)?.source === 'gps') {
    return `It corrects GPS ${howLong(LIFE_WITHOUT_BAROMETER_MS)}.`;
  }

  const { spanMs, heightM } = OUTWEIGHS_GPS_FOR;
  if (knownTs !== null && selectNow(state) >= knownTs + spanMs) {
    return 'It lasts until the next good GPS fix.';
  }
  return `It outweighs GPS ${howLong(spanMs)}, or until you are ${formatRoundLength(heightM, units)} higher or lower. After that, the next good fix ends it.`;
}

export function selectGpsTile(state: RootState): TileText {
  const label = 'GPS alone';
  const gps = selectGpsAltitude(state);
  if (!gps) {
    const caption = selectLiveFix(state) ? 'It gives no height' : selectNoFixReason(state);
    return { label, value: DASH, caption };
  }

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
