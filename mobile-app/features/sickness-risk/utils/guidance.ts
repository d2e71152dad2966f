import { formatLength, type Units } from '@/features/shared';
import type { RiskLevel } from './risk';

const LATE_ONSET =
  'Symptoms usually start 6 to 12 hours after you arrive, but can take up to 5 days.';
const SLEEP_MATTERS =
  'This level matters most if you sleep this high. A day trip that ends low asks far less of your body.';
const FIRST_DAYS = 'Take your first two days up here gently, and without alcohol.';

export function adviceFor(level: RiskLevel, units: Units): string[] {
  const nightlyLimit = `Above ${formatLength(3000, units)}, sleep no more than ${formatLength(500, units)} higher than the night before.`;
  const advice = {
    none: ['Some people fall ill even this low, and fitness is no protection.', LATE_ONSET],
    low: [LATE_ONSET, FIRST_DAYS, nightlyLimit],
    moderate: [
      SLEEP_MATTERS,
      nightlyLimit,
      'Every 3 or 4 days, spend a second night at one height.',
    ],
    high: [SLEEP_MATTERS, nightlyLimit, 'Stay together, and check each other for the signs below.'],
  };
  return advice[level];
}

export const MILD_SIGNS = {
  title: 'Go no higher if you have',
  signs: ['A headache, nausea, dizziness or unusual tiredness'],
  action: 'Rest where you are. Go down if it gets worse, or is no better after a night.',
};

export const EMERGENCY_SIGNS = {
  title: 'Descend now if anyone is',
  signs: [
    'Unsteady, clumsy, confused or hard to keep awake',
    'Short of breath at rest, or coughing and very weak',
    'Blue at the lips, or spitting froth or blood',
  ],
  action:
    'These can kill within hours, whatever the level shown here. Call for help, and go down together until they clear. Then see a doctor.',
};
