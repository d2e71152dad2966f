import { z } from 'zod';
import { DAY_MS, sqlBoolean } from '@/features/shared';
import { timeOn } from './day';
import { isOver, isSure, type Night } from './night';
import { LOW_FROM_M } from './risk';

/** None, mild, moderate or severe. */
export const SCORES = [0, 1, 2, 3] as const;
const SEVERE = 3;

const score = z.literal(SCORES);

export const symptomCheckSchema = z.object({
  id: z.string(),
  ts: z.number(),
  altitudeM: z.number().nullable(),
  isUnsteady: sqlBoolean,
  isConfused: sqlBoolean,
  isBreathless: sqlBoolean,
  hasWetCough: sqlBoolean,
  headache: score,
  stomach: score,
  tiredness: score,
  dizziness: score,
});

export type SymptomCheck = z.infer<typeof symptomCheckSchema>;
export type Answers = Omit<SymptomCheck, 'id' | 'ts' | 'altitudeM'>;
export type Score = z.infer<typeof score>;

export const RED_FLAGS = ['isUnsteady', 'isConfused', 'isBreathless', 'hasWetCough'] as const;

/** The four questions of the 2018 Lake Louise score. */
export const SYMPTOMS = ['headache', 'stomach', 'tiredness', 'dizziness'] as const;

export type RedFlag = (typeof RED_FLAGS)[number];
export type Symptom = (typeof SYMPTOMS)[number];

export const NO_SYMPTOMS: Answers = {
  isUnsteady: false,
  isConfused: false,
  isBreathless: false,
  hasWetCough: false,
  headache: 0,
  stomach: 0,
  tiredness: 0,
  dizziness: 0,
};

const TOTAL_FROM = { mild: 3, moderate: 6, severe: 10 };

export type Verdict = 'goDown' | 'worseAtRest' | 'goNoHigher' | 'sleepNoHigher' | 'noneYet';

export const totalOf = (answers: Answers) =>
  SYMPTOMS.reduce((sum, symptom) => sum + answers[symptom], 0);

export interface JudgedCheck extends SymptomCheck {
  verdict: Verdict;
}

/** Checks further apart than this are not of one illness. */
const ONE_ILLNESS_MS = 2 * DAY_MS;

function hasRestedIll(before: SymptomCheck, check: SymptomCheck): boolean {
  if (before.altitudeM === null || check.altitudeM === null) return false;

  const wasIll = totalOf(before) > 0 && check.ts - before.ts <= ONE_ILLNESS_MS;
  return wasIll && !isOver(check.altitudeM, before.altitudeM);
}

function verdictOn(check: SymptomCheck, before: JudgedCheck | undefined): Verdict {
  const total = totalOf(check);
  const hasRedFlag = RED_FLAGS.some((flag) => check[flag]);
  const hasSevereSymptom = SYMPTOMS.some((symptom) => check[symptom] === SEVERE);
  if (hasRedFlag || hasSevereSymptom || total >= TOTAL_FROM.severe) return 'goDown';

  if (before && total >= TOTAL_FROM.mild) {
    if (total > totalOf(before)) return hasRestedIll(before, check) ? 'worseAtRest' : 'goNoHigher';
    // Being no better is no reason for milder advice.
    if (total === totalOf(before) && before.verdict !== 'goDown') return before.verdict;
  }
  if (total >= TOTAL_FROM.moderate) return 'goNoHigher';
  return total > 0 ? 'sleepNoHigher' : 'noneYet';
}

/** The checks are in the order in which they were made. */
export function judgeChecks(checks: SymptomCheck[]): JudgedCheck[] {
  const judged: JudgedCheck[] = [];
  for (const check of checks) judged.push({ ...check, verdict: verdictOn(check, judged.at(-1)) });
  return judged;
}

function endsCheck(night: Night, check: JudgedCheck): boolean {
  const isAfterCheck = timeOn(night.day + 1, 0) > check.ts;
  // A night that is assumed from a reading before the check does not show that anyone came down.
  const isShown = isSure(night) || (night.height !== null && night.height.ts > check.ts);
  if (!isAfterCheck || !isShown || night.altitudeM >= LOW_FROM_M) return false;

  const hasGoneDown = check.altitudeM === null || isOver(check.altitudeM, night.altitudeM);
  return check.verdict !== 'goDown' || hasGoneDown;
}

/** The latest check, for as long as its symptoms stand: until a night on low ground. */
export function standingCheck(checks: JudgedCheck[], nights: Night[]): JudgedCheck | null {
  const latest = checks.at(-1);
  if (!latest || latest.verdict === 'noneYet') return null;
  return nights.some((night) => endsCheck(night, latest)) ? null : latest;
}
