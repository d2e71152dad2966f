import type { RootState } from '@/app/store-types';
import type { AlertRule, Finding } from '@/features/alerts';
import { selectIsPro } from '@/features/pro';
import { selectUnits } from '@/features/settings';
import { isRecent, MINUTE_MS, selectNow } from '@/features/shared';
import { selectOpenHike } from './hiking-slice';
import { findLongStop, findOffPace, findSlowdown } from './utils/pace';
import type { Session } from './utils/session';
import type { Trail } from './utils/trail';

const paceRule =
  (find: (trail: Trail, session: Session, state: RootState) => Finding | null): AlertRule =>
  (state) => {
    const hike = selectOpenHike(state);
    const trail = hike?.progress.trail;
    if (!trail) return 'clear';
    if (!isRecent(trail.lastFix.ts, selectNow(state), MINUTE_MS)) return 'unknown';
    return find(trail, hike.session, state) ?? 'clear';
  };

export const longStopRule = paceRule(findLongStop);

export const slowdownRule = paceRule((trail, session, state) =>
  findSlowdown(trail, session, selectUnits(state)),
);

export const offPaceRule = paceRule((trail, { activity }, state) =>
  selectIsPro(state) ? findOffPace(trail, activity, selectUnits(state)) : null,
);
