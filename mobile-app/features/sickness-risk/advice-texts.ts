import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { DAY_MS, isRecent, selectNow } from '@/features/shared';
import { selectTrip } from './night-selectors';
import {
  selectAssessment,
  selectChecks,
  selectSituation,
  selectStandingCheck,
} from './risk-selectors';
import { adviceFor, describeLimit, sentenceFor } from './utils/advice';
import { isAboveLimit } from './utils/assessment';
import { WEEK_DAYS } from './utils/day';
import { isUnrecorded } from './utils/night';
import { AFTER_EMERGENCY, stepsFor, VERDICT_SENTENCES } from './utils/symptom-wording';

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
  const isLastNightKnown = !isUnrecorded(selectTrip(state).lastNight);
  if (assessment && isLastNightKnown && isAboveLimit(assessment)) {
    return `With symptoms, go no higher. ${describeLimit(assessment.limitM, selectUnits(state))}`;
  }
  return VERDICT_SENTENCES[verdict];
}

function selectSituationSentence(state: RootState): string | null {
  const assessment = selectAssessment(state);
  const situation = selectSituation(state);
  return assessment && situation && sentenceFor(situation, assessment.limitM, selectUnits(state));
}

/** The one sentence that matters now. Symptoms outrank everything else. */
export const selectSentence = (state: RootState) =>
  selectSymptomSentence(state) ?? selectSituationSentence(state);

export function selectAdvice(state: RootState): string[] {
  const check = selectStandingCheck(state);
  const isAfterEmergency = check?.verdict !== 'goDown' && selectHadEmergency(state);
  if (isAfterEmergency) return adviceFor('goingDown', selectUnits(state));
  if (check) return stepsFor(check.verdict, selectUnits(state));

  const situation = selectSituation(state);
  return situation ? adviceFor(situation, selectUnits(state)) : [];
}
