import type { RootState } from '@/app/store-types';
import { selectAltitude, selectAltitudeAge, selectNoAltitudeReason } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import { DASH, formatLength, type TileText } from '@/features/shared';
import { selectAssessment } from './risk-slice';
import { describeReason, LEVEL_NAMES } from './utils/wording';

const selectNoRiskReason = (state: RootState) =>
  selectAltitude(state) ? 'Cabin pressure is not known' : selectNoAltitudeReason(state);

export function selectRiskTexts(state: RootState) {
  const assessment = selectAssessment(state);
  if (!assessment) {
    return { level: null, name: DASH, reason: selectNoRiskReason(state), restsOnAssumption: false };
  }

  const { level, restsOnAssumption } = assessment;
  const reason = [describeReason(assessment, selectUnits(state)), selectAltitudeAge(state)]
    .filter(Boolean)
    .join(', ');
  return { level, name: LEVEL_NAMES[level], reason, restsOnAssumption };
}

export function selectAscentTile(state: RootState): TileText {
  const label = 'Ascent in 24 h';
  const assessment = selectAssessment(state);
  if (!assessment) return { label, value: DASH, caption: selectNoRiskReason(state) };

  const { ascentM, isAssumed } = assessment;
  return {
    label,
    value: formatLength(ascentM, selectUnits(state)),
    caption: isAssumed ? 'Assumed' : 'From the low point',
  };
}
