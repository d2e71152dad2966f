import type { AppThunk } from '@/app/store-types';
import { isRecent, save, selectNow } from '@/features/shared';
import { selectAltimeter, selectAltitude } from '../altimeter-selectors';
import { altimeterChanged, offsetsZeroed } from '../altimeter-slice';
import { selectGpsAltitude } from '../calibration-selectors';
import { zeroOffsetsSince } from '../repositories/reading-repository';
import { type KnownAltitude, UNDO_WITHIN_MS } from '../utils/known-altitude';
import { writeAltimeter } from './altimeter-service';

/** Resolves to whether the change was stored. */
const replaceKnownAltitude =
  (knownAltitude: KnownAltitude | null): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const altimeter = selectAltimeter(getState());
    const now = selectNow(getState());
    dispatch(altimeterChanged({ ...altimeter, knownAltitude, correctedTs: now }));
    const statements = [writeAltimeter(getState())];

    const replaced = altimeter.knownAltitude;
    if (replaced && isRecent(replaced.ts, now, UNDO_WITHIN_MS)) {
      dispatch(offsetsZeroed({ sinceTs: replaced.ts }));
      statements.push(zeroOffsetsSince(replaced.ts));
    }
    return dispatch(save(...statements));
  };

export const setKnownAltitude =
  (altitudeM: number): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const state = getState();
    const baroAltM = selectAltitude(state)?.baroAltM ?? null;
    const gpsAltM = selectGpsAltitude(state)?.altitudeM ?? null;
    return dispatch(
      replaceKnownAltitude({ ts: selectNow(state), altitudeM, baroAltM, gpsAltM, hasEnded: false }),
    );
  };

export const returnToAutomatic = () => replaceKnownAltitude(null);
