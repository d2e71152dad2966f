import { formatLength, type Units } from '@/features/shared';
import type { RiskLevel } from './risk';

const LATE_ONSET =
  'Symptoms usually start 6 to 12 hours after you arrive, but can take up to 5 days.';
const SLEEP_MATTERS =
  'This level matters most if you sleep this high. A day trip that ends low asks far less of your body.';
const FIRST_DAYS = 'Take your first two days up here gently, and without alcohol.';

export function adviceFor(level: RiskLevel, units: Units): string[] {
  const height = (metres: number) => formatLength(metres, units);
  const sleepLimits = `Coming from low ground, spend the first night below ${height(2750)}. Above ${height(3000)}, sleep at most ${height(500)} higher each night.`;
  const advice = {
    none: ['Some people fall ill even this low, and fitness is no protection.', LATE_ONSET],
    low: [LATE_ONSET, FIRST_DAYS, sleepLimits],
    moderate: [
      SLEEP_MATTERS,
      sleepLimits,
      'Every 3 or 4 days, spend a second night at one height.',
      LATE_ONSET,
    ],
    high: [
      SLEEP_MATTERS,
      sleepLimits,
      FIRST_DAYS,
      `Stay together and watch each other. ${LATE_ONSET}`,
    ],
  };
  return advice[level];
}

export const MILD_SIGNS = {
  title: 'Go no higher if you have',
  signs: ['A headache, nausea, dizziness or unusual tiredness'],
  action:
    'Rest where you are. Go down if it is severe, gets worse, or is no better after a night. Never go down alone.',
};

export const emergencySigns = (units: Units) => ({
  title: 'Descend now if anyone is',
  signs: [
    'Unsteady, clumsy, confused or hard to keep awake',
    'More and more breathless on effort, or breathless at rest',
    'Coughing and very weak, blue at the lips, or spitting froth or blood',
  ],
  action: `These can kill within hours, whatever the level shown here. Call for help. Go down together until they clear, often ${formatLength(300, units)} to ${formatLength(1000, units)}, and spare the ill person all effort. Then see a doctor.`,
});
