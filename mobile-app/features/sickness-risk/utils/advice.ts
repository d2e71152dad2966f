import { formatRoundLength, type Units } from '@/features/shared';
import { ALWAYS_ALLOWED_M, NIGHTLY_STEP_M } from './limit';
import type { Situation } from './situation';

export const LAST_NIGHT_QUESTION = 'Where did you sleep last night?';

export const describeLimit = (limitM: number, units: Units) =>
  `Come back below ${formatRoundLength(limitM, units)} to sleep.`;

export const describeGuessedLimit = (limitM: number, units: Units) =>
  `Unless you slept high last night, come back below ${formatRoundLength(limitM, units)} to sleep.`;

/** The one sentence that leads the risk card and Altitude Safety. Low ground needs none. */
export function sentenceFor(situation: Situation, limitM: number, units: Units): string | null {
  const limit = formatRoundLength(limitM, units);
  const sentences: Record<Situation, string | null> = {
    lowGround: null,
    farAboveLimit: describeLimit(limitM, units),
    aboveLimit: describeLimit(limitM, units),
    aboveLimitLate: `${describeLimit(limitM, units)} If you cannot, make tomorrow a rest day.`,
    lastNightUnsure: LAST_NIGHT_QUESTION,
    goingDown: 'You are well below last night. Going down helps.',
    cameUpFast: 'You came up fast. Sleep no higher than last night, and lower if you can.',
    mayHaveComeUpFast:
      'If you are new to this height, sleep no higher than last night, and lower if you can.',
    settled: 'You have slept at this height for a week.',
    restDue: `Time for a rest day. Tonight, sleep no higher than ${limit}.`,
    atLimit: 'You are at tonight’s limit. Sleep no higher than this.',
    withinLimit: `Tonight, sleep no higher than ${limit}.`,
  };
  return sentences[situation];
}

const LATE_ONSET = 'Symptoms mostly start 6 to 12 hours after you arrive, but can take 5 days.';
const FIRST_DAYS = 'Take your first two days at a new height gently, and without alcohol.';
const DAY_TRIP = 'A few hours this high ask far less of your body than a night does.';
const ANY_SYMPTOM = 'With any symptom, sleep no higher until it has gone.';
const WATCH_EACH_OTHER = 'Stay together, and check symptoms at bedtime and on waking.';

/** At most three lines. */
export function adviceFor(situation: Situation, units: Units): string[] {
  const step = `Going on up, sleep at most ${formatRoundLength(NIGHTLY_STEP_M, units)} higher each night.`;
  const advice: Record<Situation, string[]> = {
    lowGround: [
      `Going high? Spend the first night below ${formatRoundLength(ALWAYS_ALLOWED_M, units)}.`,
      'Some people fall ill lower than that, and fitness is no protection.',
    ],
    farAboveLimit: [
      DAY_TRIP,
      'Turn back at the first symptom, and leave time to get down.',
      'If you cannot get down tonight, go no higher and do not sleep alone.',
    ],
    aboveLimit: [
      DAY_TRIP,
      'If you do sleep here, take it gently and make tomorrow a rest day.',
      LATE_ONSET,
    ],
    aboveLimitLate: [FIRST_DAYS, WATCH_EACH_OTHER, LATE_ONSET],
    lastNightUnsure: [
      'The height that you sleep at matters most, so tonight’s limit depends on last night.',
      LATE_ONSET,
    ],
    goingDown: [
      'Symptoms should ease as you lose height. If they do not, get medical help.',
      'Nobody who feels ill should go down alone.',
    ],
    cameUpFast: [FIRST_DAYS, WATCH_EACH_OTHER, LATE_ONSET],
    mayHaveComeUpFast: [
      'Hypso did not see your earlier nights. If you have been high for longer, correct them above.',
      FIRST_DAYS,
      LATE_ONSET,
    ],
    settled: [
      'Most of the body’s adjustment takes 3 to 5 days, and holds only for this height.',
      step,
    ],
    restDue: [
      'You have slept higher three nights running.',
      'A walk higher up is fine, if you feel well and come back down to sleep.',
      LATE_ONSET,
    ],
    atLimit: [ANY_SYMPTOM, WATCH_EACH_OTHER, LATE_ONSET],
    withinLimit: [ANY_SYMPTOM, step, LATE_ONSET],
  };
  return advice[situation];
}
