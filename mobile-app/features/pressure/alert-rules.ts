import type { AlertRule } from '@/features/alerts';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { selectPressureJump, selectTrend } from './pressure-selectors';
import { describeJump } from './utils/pressure-jump';
import { describeTrend } from './utils/trend-wording';

export const pressureJumpRule: AlertRule = (state) => {
  const jump = selectPressureJump(state);
  if (jump === undefined) return 'unknown';
  if (jump === null) return 'clear';
  return { value: jump.changeHpa, message: describeJump(jump, selectUnits(state)) };
};

export const trendRule: AlertRule = (state) => {
  if (!selectIsPro(state)) return 'clear';

  const trend = selectTrend(state);
  if (trend.label === 'unknown') return 'unknown';
  if (trend.label === 'steady') return 'clear';
  return { value: trend.changeHpa, message: describeTrend(trend, selectUnits(state)) };
};
