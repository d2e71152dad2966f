import { z } from 'zod';
import { sqlBoolean } from '@/features/shared';
import { timeOn } from './day';
import type { Night } from './night';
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

export type Verdict = 'goDown' | 'goNoHigher' | 'sleepNoHigher' | 'noneYet';

export const totalOf = (answers: Answers) =>
  SYMPTOMS.reduce((sum, symptom) => sum + answers[symptom], 0);

export function verdictOn(check: Answers, checkBefore: Answers | undefined): Verdict {
  const total = totalOf(check);
  const hasRedFlag = RED_FLAGS.some((flag) => check[flag]);
  const hasSevereSymptom = SYMPTOMS.some((symptom) => check[symptom] === SEVERE);
  if (hasRedFlag || hasSevereSymptom || total >= TOTAL_FROM.severe) return 'goDown';

  const isWorse = checkBefore !== undefined && total > totalOf(checkBefore);
  if (total >= TOTAL_FROM.moderate || (total >= TOTAL_FROM.mild && isWorse)) return 'goNoHigher';
  return total > 0 ? 'sleepNoHigher' : 'noneYet';
}

export interface JudgedCheck extends SymptomCheck {
  verdict: Verdict;
}

/** The checks are oldest first. */
export const judgeChecks = (checks: SymptomCheck[]): JudgedCheck[] =>
  checks.map((check, index) => ({ ...check, verdict: verdictOn(check, checks[index - 1]) }));

/** The latest check, for as long as its symptoms stand: until a night on low ground. */
export function standingCheck(checks: JudgedCheck[], nights: Night[]): JudgedCheck | null {
  const latest = checks.at(-1);
  if (!latest || latest.verdict === 'noneYet') return null;

  const nightsSince = nights.filter(({ day }) => timeOn(day + 1, 0) > latest.ts);
  const hasSleptLow = nightsSince.some(
    ({ basis, altitudeM }) => basis !== 'unrecorded' && altitudeM < LOW_FROM_M,
  );
  return hasSleptLow ? null : latest;
}
