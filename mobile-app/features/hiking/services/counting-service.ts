import type { AppThunk, RootState } from '@/app/store-types';
import {
  type Reading,
  recordReading,
  selectHeight,
  selectRecentReadings,
} from '@/features/altimeter';
import { readingsByGps } from '@/features/altimeter/utils/gps-readings';
import {
  type Fix,
  MINUTE_MS,
  save,
  selectIsInFront,
  selectNow,
  type Statement,
} from '@/features/shared';
import { openHikeChanged, selectOpenHike, selectRunningHike } from '../hiking-slice';
import { progressCheckpoint, upsertHike } from '../repositories/hike-repository';
import { type Hike, totalsOf } from '../utils/hike';
import { advanceLedger, uncountedFixes } from '../utils/ledger';
import type { HikeSample } from '../utils/tally';

/** The statements that store all that has been counted. */
export function writeHike(state: RootState) {
  const open = selectOpenHike(state);
  return open ? [upsertHike(open.hike), progressCheckpoint.write(open.ledger.current)] : [];
}

const count =
  (samples: HikeSample[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const running = selectRunningHike(state);
    if (!running) return;

    // GPS is started in front, and may open with an old fix from somewhere else. Behind, a fix that
    // seems older than the hike only shows that the phone's clock is fast.
    const ofThisHike = selectIsInFront(state)
      ? samples.filter(({ ts }) => ts >= running.ledger.sinceTs)
      : samples;

    const ledger = advanceLedger(running.ledger, ofThisHike, selectNow(state));
    dispatch(openHikeChanged({ hike: { ...running.hike, ...totalsOf(ledger.current) }, ledger }));
  };

export const countTime = () => count([]);

export const countOutage = (): AppThunk => (dispatch, getState) =>
  dispatch(count([{ ts: selectNow(getState()), endsOutage: true }]));

/** Counts a pressure or a fix that the altimeter has just measured, with the height that it gave. */
export const countMeasured =
  (sample: Pick<HikeSample, 'ts' | 'fix'>): AppThunk =>
  (dispatch, getState) => {
    const height = selectHeight(getState());
    dispatch(count([height?.ts === sample.ts ? { ...sample, height } : sample]));
  };

function hasReadingNear(state: RootState, ts: number): boolean {
  const latest = selectRecentReadings(state).findLast((reading) => reading.ts < ts + MINUTE_MS);
  return latest !== undefined && latest.ts > ts - MINUTE_MS;
}

/** Where nothing else was recording, the record takes one of these readings a minute. */
const fillRecord =
  (readings: Reading[], hike: Hike): AppThunk<Statement[]> =>
  (dispatch, getState) => {
    const statements = [];
    for (const reading of readings) {
      const isMissing = reading.ts >= hike.startTs && !hasReadingNear(getState(), reading.ts);
      if (isMissing) statements.push(dispatch(recordReading(reading, hike.id)));
    }
    return statements;
  };

/** Counts fixes that came too late for the altimeter, each at its own time. */
export const countLateFixes =
  (lateFixes: Fix[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const running = selectRunningHike(getState());
    if (!running) return;

    const fixes = uncountedFixes(running.ledger, lateFixes);
    if (fixes.length === 0) return;

    const readings = readingsByGps(fixes);
    const heights = new Map(readings.map((reading) => [reading.ts, reading]));
    dispatch(count(fixes.map((fix) => ({ ts: fix.ts, fix, height: heights.get(fix.ts) }))));

    const inserts = dispatch(fillRecord(readings, running.hike));
    await dispatch(save(...writeHike(getState()), ...inserts));
  };
