import type { AppThunk } from '@/app/store-types';
import { load, MINUTE_MS, save } from '@/features/shared';
import {
  endedHikes,
  eraseHike,
  highestPoint,
  hikeAltitudes,
  hikeById,
} from '../repositories/hike-repository';
import type { Hike } from '../utils/hike';

const MOST_CHART_STEPS = 240;

interface HikeSummary {
  hike: Hike;
  /** One for each `stepMs` that has a reading. */
  altitudes: { ts: number; altitudeM: number }[];
  stepMs: number;
  highest: { altitudeM: number; errorM: number } | null;
}

export const loadPastHikes = () => load(endedHikes);

export const deleteHike = (id: string) => save(...eraseHike(id));

export const loadHikeSummary =
  (id: string): AppThunk<Promise<HikeSummary | null>> =>
  async (dispatch) => {
    const [hike] = await dispatch(load(hikeById(id)));
    if (!hike) return null;

    const stepMinutes = Math.ceil(hike.elapsedMs / MINUTE_MS / MOST_CHART_STEPS);
    const stepMs = Math.max(1, stepMinutes) * MINUTE_MS;
    // A changed clock can date readings long after the hike, or its end before its start.
    const untilTs = Math.max(hike.endTs ?? 0, hike.startTs + hike.elapsedMs);

    const altitudes = await dispatch(load(hikeAltitudes(id, untilTs, stepMs)));
    const [highest = null] = await dispatch(load(highestPoint(id)));
    return { hike, altitudes, stepMs, highest };
  };
