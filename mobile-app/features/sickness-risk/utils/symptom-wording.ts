import { formatRoundLength, type Units } from '@/features/shared';
import {
  type Answers,
  type RedFlag,
  type Score,
  type Symptom,
  totalOf,
  type Verdict,
} from './symptoms';

export const RED_FLAG_TEXTS: Record<RedFlag, string> = {
  isUnsteady: 'Unsteady or stumbling',
  isConfused: 'Confused or drowsy',
  isBreathless: 'Breathless at rest, or far more than companions',
  hasWetCough: 'A wet cough or blue lips',
};

export const SYMPTOM_TEXTS: Record<Symptom, string> = {
  headache: 'Headache',
  stomach: 'Poor appetite, nausea or vomiting',
  tiredness: 'Tiredness or weakness',
  dizziness: 'Dizziness',
};

export const SCORE_NAMES: Record<Score, string> = {
  0: 'None',
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
};

export const VERDICT_SENTENCES: Record<Verdict, string> = {
  goDown: 'Go down now, with someone, and call for help.',
  worseAtRest: 'It has got worse at rest. Go down, with someone.',
  goNoHigher: 'Go no higher. Go down if it gets worse.',
  sleepNoHigher: 'Sleep no higher until your symptoms have gone.',
  noneYet: 'No symptoms now, but they can still start.',
};

export const AFTER_EMERGENCY =
  'After danger signs, get down and see a doctor before you go up again.';

const SEE_A_DOCTOR = 'Do not go up again before you have seen a doctor.';

export function stepsFor(verdict: Verdict, units: Units): string[] {
  const howFar = `${formatRoundLength(300, units)} to ${formatRoundLength(1000, units)}`;
  const steps: Record<Verdict, string[]> = {
    goDown: [
      `Keep going down until it clears, often ${howFar}. Do not wait for morning.`,
      'Spare the ill person all effort, and never leave them alone.',
      SEE_A_DOCTOR,
    ],
    worseAtRest: [
      `Go down until it clears, often ${howFar}.`,
      'Call for help if any danger sign appears.',
    ],
    goNoHigher: [
      'Rest, and tell your companions.',
      `If it got worse at rest, or is no better in a day, go down ${howFar} with someone.`,
    ],
    sleepNoHigher: [
      'Rest, and tell your companions.',
      'Go down if it gets worse or lasts two nights.',
    ],
    noneYet: [
      'They can begin up to 5 days after you arrive at a new height.',
      'Check again at bedtime and on waking.',
    ],
  };
  return steps[verdict];
}

/** What rescuers will ask about, or null without a red flag. */
export function describeRedFlags(answers: Answers): string | null {
  const conditions = [];
  if (answers.isUnsteady || answers.isConfused) conditions.push('HACE (swelling of the brain)');
  if (answers.isBreathless || answers.hasWetCough) conditions.push('HAPE (fluid in the lungs)');
  if (conditions.length === 0) return null;
  return `Tell rescuers that there are possible signs of ${conditions.join(' and ')}.`;
}

export function summariseCheck(answers: Answers): string {
  if (describeRedFlags(answers) !== null) return 'Danger signs';
  const total = totalOf(answers);
  return total === 0 ? 'No symptoms' : `Symptoms: ${total} of 12`;
}
