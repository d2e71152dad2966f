import type { RootState } from '@/app/store-types';
import type { AlertRule, Finding } from '@/features/alerts';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { isRecent, selectNow } from '@/features/shared';
import { selectHike, selectTrail } from './hiking-slice';
import type { Hike } from './utils/hike';
import { findLongStop, findOffPace, findSlowdown } from './utils/pace';
import { PACE_WINDOW_MS, type Trail } from './utils/trail';

/** The pace is judged as of the last fix, which may be late, until that is too old to be news. */
const paceRule =
  (find: (trail: Trail, hike: Hike, state: RootState) => Finding | null): AlertRule =>
  (state) => {
    const hike = selectHike(state);
    const trail = selectTrail(state);
    if (!hike || !trail) return 'clear';
    if (!isRecent(trail.lastFix.ts, selectNow(state), PACE_WINDOW_MS)) return 'unknown';
    return find(trail, hike, state) ?? 'clear';
  };

export const longStopRule = paceRule(findLongStop);

export const slowdownRule = paceRule((trail, hike, state) =>
  findSlowdown(trail, hike, selectUnits(state)),
);

export const offPaceRule = paceRule((trail, { activity }, state) =>
  selectIsPro(state) ? findOffPace(trail, activity, selectUnits(state)) : null,
);
