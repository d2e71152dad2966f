import type { RootState } from '@/app/store-types';
import { selectAltitude, selectAltitudeAge, selectNoAltitudeReason } from '@/features/altimeter';
import { selectCoordinateTexts, selectFix, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import { formatDateTime, selectNow } from '@/features/shared';

/** Beyond this ±, four decimals would claim far more than the phone knows. */
const ROUGH_POSITION_M = 100;

/** Null while the altitude is live. */
export const selectAltitudeNote = (state: RootState) =>
  selectAltitude(state) ? selectAltitudeAge(state) : selectNoAltitudeReason(state);

/** The note is null while the position is sharp and live. */
export function selectPositionLines(state: RootState) {
  const coordinates = selectCoordinateTexts(state);
  if (!coordinates) {
    return { headline: 'No position', detail: selectNoFixReason(state), note: null };
  }

  const isRough = (selectFix(state)?.accuracyM ?? 0) > ROUGH_POSITION_M;
  const doubts = [isRough && coordinates.margin, coordinates.age].filter(Boolean);
  return {
    headline: coordinates.decimal,
    detail: coordinates.dms,
    note: doubts.length > 0 ? `Position ${doubts.join(', ')}` : null,
  };
}

export const selectTimestamp = (state: RootState) =>
  formatDateTime(selectNow(state), selectUnits(state));
