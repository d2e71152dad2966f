import type { AppThunk } from '@/app/store-types';
import { reportCondition } from '@/features/alerts';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { selectPressureJump, selectTrend } from '../pressure-selectors';
import { describeJump } from '../utils/pressure-jump';
import { describeTrend } from '../utils/trend-wording';

export const watchPressureJump = (): AppThunk => (dispatch, getState) => {
  const jump = selectPressureJump(getState());
  if (jump === undefined) return;

  const finding = jump && {
    value: jump.changeHpa,
    message: describeJump(jump, selectUnits(getState())),
  };
  dispatch(reportCondition('pressureJump', finding));
};

export const watchTrend = (): AppThunk => (dispatch, getState) => {
  const trend = selectIsPro(getState()) ? selectTrend(getState()) : null;
  if (trend?.label === 'unknown') return;

  const isShifting = trend !== null && trend.label !== 'steady';
  const finding = isShifting
    ? { value: trend.changeHpa, message: describeTrend(trend, selectUnits(getState())) }
    : null;
  dispatch(reportCondition('trend', finding));
};
