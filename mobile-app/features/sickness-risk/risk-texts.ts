import type { RootState } from '@/app/store-types';
import { selectAltitude, selectAltitudeAge, selectNoAltitudeReason } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  DAY_MS,
  formatAge,
  formatRoundLength,
  HOUR_MS,
  isRecent,
  lengthQuantity,
  selectNow,
  type TileText,
} from '@/features/shared';
import { selectTrip } from './night-selectors';
import {
  selectAssessment,
  selectChecks,
  selectSituation,
  selectStandingCheck,
} from './risk-selectors';
import { adviceFor, describeLimit, sentenceFor } from './utils/advice';
import { WEEK_DAYS } from './utils/day';
import { isAssumed, isOver, isSure } from './utils/night';
import { LOW_FROM_M } from './utils/risk';
import { AFTER_EMERGENCY, stepsFor, VERDICT_SENTENCES } from './utils/symptom-wording';
import { describeAssumption, describeReason, LEVEL_NAMES } from './utils/wording';

const CHECK_AGAIN_AFTER_MS = 12 * HOUR_MS;

/** Less than this above or below last night is within a glance's error. */
const LEVEL_WITHIN_M = 30;

const selectNoRiskReason = (state: RootState) =>
  selectAltitude(state) ? 'Cabin pressure is not known' : selectNoAltitudeReason(state);

/** Danger signs clear on the way down, and that is no leave to climb again. */
const selectHadEmergency = (state: RootState) =>
  selectChecks(state).some(
    ({ verdict, ts }) => verdict === 'goDown' && isRecent(ts, selectNow(state), WEEK_DAYS * DAY_MS),
  );

function selectSymptomSentence(state: RootState): string | null {
  const verdict = selectStandingCheck(state)?.verdict;
  if (verdict === 'goDown' || verdict === 'worseAtRest') return VERDICT_SENTENCES[verdict];
  if (selectHadEmergency(state)) return AFTER_EMERGENCY;
  if (!verdict) return null;

  // Above the limit, "sleep no higher" would read as leave to sleep here.
  const assessment = selectAssessment(state);
  const isLastNightKnown = selectTrip(state).lastNight.basis !== 'unrecorded';
  if (assessment && isLastNightKnown && isOver(assessment.altitudeM, assessment.limitM)) {
    return `With symptoms, go no higher. ${describeLimit(assessment.limitM, selectUnits(state))}`;
  }
  return VERDICT_SENTENCES[verdict];
}

function selectSituationSentence(state: RootState): string | null {
  const assessment = selectAssessment(state);
  const situation = selectSituation(state);
  return assessment && situation && sentenceFor(situation, assessment.limitM, selectUnits(state));
}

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
  const isLimitAssumed = isAssumed(lastNight) && isOver(assessment.altitudeM, assessment.limitM);
  const night = assessment.assumedNight ?? (isLimitAssumed ? lastNight : null);
  return night && describeAssumption(night, selectUnits(state));
}

export function selectRiskTexts(state: RootState) {
  const assessment = selectAssessment(state);
  return {
    level: assessment?.level ?? null,
    name: assessment ? LEVEL_NAMES[assessment.level] : DASH,
    reason: selectReason(state),
    sentence: selectSymptomSentence(state) ?? selectSituationSentence(state),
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

export function selectAdvice(state: RootState): string[] {
  const check = selectStandingCheck(state);
  const isAfterEmergency = check?.verdict !== 'goDown' && selectHadEmergency(state);
  if (isAfterEmergency) return adviceFor('goingDown', selectUnits(state));
  if (check) return stepsFor(check.verdict, selectUnits(state));

  const situation = selectSituation(state);
  return situation ? adviceFor(situation, selectUnits(state)) : [];
}

/** The night that the app wants to hear about: an unsure last one, or else one that raises the level. */
export function selectDayToAskAbout(state: RootState): number | null {
  const assessment = selectAssessment(state);
  if (!assessment || Math.round(assessment.altitudeM) < LOW_FROM_M) return null;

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
  if (!assessment || lastNight.basis === 'unrecorded' || selectAltitude(state)?.isInCabin) {
    return null;
  }

  const night = isSure(lastNight) ? 'last night' : 'last night (assumed)';
  const gapM = Math.abs(assessment.aboveLastNightM);
  if (gapM < LEVEL_WITHIN_M) return `Level with ${night}`;

  const direction = assessment.aboveLastNightM > 0 ? 'above' : 'below';
  return `${formatRoundLength(gapM, selectUnits(state))} ${direction} ${night}`;
}
