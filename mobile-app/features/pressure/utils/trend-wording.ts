import { formatLength, type Units } from '@/features/shared';
import { COMPARABLE_WITHIN_M, type Trend } from './trend';
import { describeChange } from './weather-change';

const NOISE_HPA = 0.5;

export const TREND_NAMES = {
  deteriorating: 'Deteriorating',
  steady: 'Steady',
  improving: 'Improving',
  unknown: 'Not known',
};

const OUTLOOKS = {
  deteriorating: 'Wind, cloud and rain or snow are more likely.',
  steady: 'That points to no big change, though a local storm can come without one.',
  improving: 'Clearer weather is more likely, and it may be windy at first.',
};

export function describeTrend(trend: Trend, units: Units): string {
  if (trend.label === 'unknown') {
    const reasons = {
      barometer: 'The barometer is giving no outdoor pressure.',
      record:
        'It takes a reading with a good GPS fix from 3 to 12 h ago. Open Hypso outdoors now and then.',
      fix: 'It takes a few minutes of good GPS to tell the weather from a change of height.',
      sameHeight: `Your height has changed by over ${formatLength(COMPARABLE_WITHIN_M, units)}, which hides the weather’s share.`,
    };
    return reasons[trend.lacks];
  }
  const change =
    Math.abs(trend.changeHpa) < NOISE_HPA ? 'hardly moved' : describeChange(trend.changeHpa, units);
  return `Pressure ${change} in 3 h. ${OUTLOOKS[trend.label]}`;
}
