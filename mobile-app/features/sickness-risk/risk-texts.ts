import type { RootState } from '@/app/store-types';
import { selectAltitude, selectAltitudeAge, selectNoAltitudeReason } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  formatAge,
  formatRoundLength,
  HOUR_MS,
  isRecent,
  lengthQuantity,
  selectNow,
  type TileText,
} from '@/features/shared';
import { selectSentence } from './advice-texts';
import { selectTrip } from './night-selectors';
import { selectAssessment, selectStandingCheck } from './risk-selectors';
import { isAboveLimit } from './utils/assessment';
import { isAssumed, isSure, isUnrecorded } from './utils/night';
import { isLowGround } from './utils/risk';
import { describeAssumption, describeReason, LEVEL_NAMES } from './utils/wording';

const CHECK_AGAIN_AFTER_MS = 12 * HOUR_MS;

/** Less than this above or below last night is within a glance's error. */
const LEVEL_WITHIN_M = 30;

const selectNoRiskReason = (state: RootState) =>
  selectAltitude(state) ? 'Cabin pressure is not known' : selectNoAltitudeReason(state);

function selectReason(state: RootState): string {
  const assessment = selectAssessment(state);
  if (!assessment) return selectNoRiskReason(state);
  return [describeReason(assessment, selectUnits(state)), selectAltitudeAge(state)]
    .filter(Boolean)
    .join(', ');
}

function selectReminder(state: RootState): string | null {
  const check = selectStandingCheck(state);
  const now = selectNow(state);
  if (!check || isRecent(check.ts, now, CHECK_AGAIN_AFTER_MS)) return null;
  return `Check your symptoms again. The last check was ${formatAge(check.ts, now)}.`;
}

/** Names the guess behind the level or, failing that, behind a limit that the sentence gives. */
function selectAssumption(state: RootState): string | null {
  const assessment = selectAssessment(state);
  if (!assessment) return null;

  const { lastNight } = selectTrip(state);
  const isLimitAssumed = isAssumed(lastNight) && isAboveLimit(assessment);
  const night = assessment.assumedNight ?? (isLimitAssumed ? lastNight : null);
  return night && describeAssumption(night, selectUnits(state));
}

export function selectRiskTexts(state: RootState) {
  const assessment = selectAssessment(state);
  return {
    level: assessment?.level ?? null,
    name: assessment ? LEVEL_NAMES[assessment.level] : DASH,
    reason: selectReason(state),
    sentence: selectSentence(state),
    isEmergency: selectStandingCheck(state)?.verdict === 'goDown',
    assumption: selectAssumption(state),
    reminder: selectReminder(state),
  };
}

/** The card has room for one line under its sentence. */
export function selectRiskCardTexts(state: RootState) {
  const { level, name, reason, sentence, isEmergency, assumption, reminder } =
    selectRiskTexts(state);
  const note = sentence === null ? reason : (selectAltitudeAge(state) ?? reminder ?? assumption);
  return { level, name, sentence, isEmergency, note };
}

/** The night that the app wants to hear about: an unsure last one, or else one that raises the level. */
export function selectDayToAskAbout(state: RootState): number | null {
  const assessment = selectAssessment(state);
  if (!assessment || isLowGround(assessment.altitudeM)) return null;

  const { lastNight } = selectTrip(state);
  return isSure(lastNight) ? (assessment.assumedNight?.day ?? null) : lastNight.day;
}

export function selectAscentTile(state: RootState): TileText {
  const label = 'Up in 24 h';
  const assessment = selectAssessment(state);
  return assessment
    ? { label, ...lengthQuantity(assessment.ascentM, selectUnits(state)) }
    : { label, value: DASH };
}

/** As "830 m above last night", or null if nothing is known of last night. */
export function selectDaySoFarText(state: RootState): string | null {
  const assessment = selectAssessment(state);
  const { lastNight } = selectTrip(state);
  if (!assessment || isUnrecorded(lastNight) || selectAltitude(state)?.isInCabin) {
    return null;
  }

  const night = isSure(lastNight) ? 'last night' : 'last night (assumed)';
  const gapM = Math.abs(assessment.aboveLastNightM);
  if (gapM < LEVEL_WITHIN_M) return `Level with ${night}`;

  const direction = assessment.aboveLastNightM > 0 ? 'above' : 'below';
  return `${formatRoundLength(gapM, selectUnits(state))} ${direction} ${night}`;
}
