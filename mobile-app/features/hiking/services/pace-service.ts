import type { AppThunk } from '@/app/store-types';
import { reportCondition } from '@/features/alerts';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { isRecent, MINUTE_MS, selectNow } from '@/features/shared';
import { selectOpenHike } from '../hiking-slice';
import { findLongStop, findOffPace, findSlowdown } from '../utils/pace';

export const watchPace = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const hike = selectOpenHike(state);
  const trail = hike?.progress.trail;
  if (!trail) {
    dispatch(reportCondition('longStop', null));
    dispatch(reportCondition('slowdown', null));
    return;
  }
  // In a tunnel nothing is known, so an alert neither repeats nor clears.
  if (!isRecent(trail.lastFix.ts, selectNow(state), MINUTE_MS)) return;

  const units = selectUnits(state);
  const offPace = selectIsPro(state) ? findOffPace(trail, hike.session.activity, units) : null;
  dispatch(reportCondition('longStop', findLongStop(trail)));
  dispatch(reportCondition('slowdown', findSlowdown(trail, hike.session, units) ?? offPace));
};
