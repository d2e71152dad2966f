import type { AlertRules } from '@/features/alerts';
import { longStopRule, offPaceRule, slowdownRule } from '@/features/hiking';
import { pressureJumpRule, trendRule } from '@/features/pressure';
import { altitudeRiskRule } from '@/features/sickness-risk';
import { humidityRule, uvRule, windRule } from '@/features/weather';
import { selectIsRestoring } from './restoring-slice';

/** Every sample is put to these, and the alert strip takes its words from them. */
export const ALERT_RULES: AlertRules = {
  // Half of the stored nights would give a false limit.
  altitudeRisk: (state) => (selectIsRestoring(state) ? 'unknown' : altitudeRiskRule(state)),
  pressureJump: pressureJumpRule,
  trend: trendRule,
  longStop: longStopRule,
  slowdown: slowdownRule,
  offPace: offPaceRule,
  wind: windRule,
  uv: uvRule,
  humidity: humidityRule,
};
