import type { AppThunk } from '@/app/store-types';
import { load, MINUTE_MS, save } from '@/features/shared';
import {
  deleteSession,
  endedSessions,
  sessionAltitudes,
  sessionById,
} from '../repositories/session-repository';
import type { Session } from '../utils/session';

const MOST_CHART_STEPS = 240;

interface HikeSummary {
  session: Session;
  altitudes: { ts: number; altitudeM: number }[];
  stepMs: number;
}

export const loadPastHikes = () => load(endedSessions);

export const deleteHike = (id: string) => save(deleteSession(id));

export const loadHikeSummary =
  (id: string): AppThunk<Promise<HikeSummary | null>> =>
  async (dispatch) => {
    const [session] = await dispatch(load(sessionById(id)));
    if (!session) return null;

    const stepMs =
      MINUTE_MS * Math.max(1, Math.ceil(session.elapsedMs / MINUTE_MS / MOST_CHART_STEPS));
    return { session, stepMs, altitudes: await dispatch(load(sessionAltitudes(id, stepMs))) };
  };
