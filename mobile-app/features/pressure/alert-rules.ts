import type { AlertRule } from '@/features/alerts';
import { selectReading } from '@/features/altimeter';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { selectLastHour, selectTrend } from './pressure-selectors';
import { findPressureJump, mayStartJump } from './utils/pressure-jump';
import { isSurelyFast } from './utils/trend';
import { hasOutdoorPressure } from './utils/weather-change';
import { announceJump, announceTrend } from './utils/wording';

export const pressureJumpRule: AlertRule = (state) => {
  const now = selectReading(state);
  if (!hasOutdoorPressure(now)) return 'unknown';

  const lastHour = selectLastHour(state);
  if (!lastHour.some((start) => mayStartJump(start, now))) return 'clear';

  const jump = findPressureJump(lastHour, now);
  if (jump) return { value: jump.changeHpa, message: announceJump(jump, selectUnits(state)) };

  // Each glance begins without a fix, and that must not end an alert that the user has dismissed.
  return now.hasGoodFix ? 'clear' : 'unknown';
};

export const trendRule: AlertRule = (state) => {
  if (!selectIsPro(state)) return 'clear';

  const trend = selectTrend(state);
  if (trend.label === 'unknown') return 'unknown';
  if (!isSurelyFast(trend)) return 'clear';
  return { value: trend.changeHpa, message: announceTrend(trend, selectUnits(state)) };
};
