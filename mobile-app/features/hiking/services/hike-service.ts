import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store-types';
import { selectReading } from '@/features/altimeter';
import { selectLocationAccess } from '@/features/position';
import {
  attempt,
  type Fix,
  guard,
  load,
  save,
  selectIsInFront,
  selectNow,
} from '@/features/shared';
import {
  activityChosen,
  hikeChanged,
  selectActivity,
  selectOpenHike,
  selectIsRecording,
  selectHike,
} from '../hiking-slice';
import { openSession, progressCheckpoint, writeSession } from '../repositories/session-repository';
import { advanceHike, freshProgress } from '../utils/hike';
import type { Activity, Session } from '../utils/session';

export function writeHike(state: RootState) {
  const hike = selectOpenHike(state);
  return hike ? [writeSession(hike.session), progressCheckpoint.write(hike.progress)] : [];
}

/** Keeps the screen on, and GPS running when it is locked, for just as long as a hike runs. */
export const syncRecording =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backgroundGps }) => {
    const state = getState();
    const isRecording = selectIsRecording(state);
    // Only an app in front can start either, and one behind must not stop a running hike's.
    if (isRecording && !selectIsInFront(state)) return;

    const needsGps = isRecording && selectLocationAccess(state) === 'granted';
    await Promise.all([
      dispatch(attempt('keep the screen on', ({ system }) => system.setScreenKeptOn(isRecording))),
      dispatch(
        guard('backgroundGps', () => (needsGps ? backgroundGps.start() : backgroundGps.stop())),
      ),
    ]);
  };

const switchTo =
  (session: Session): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(hikeChanged({ session, progress: freshProgress(selectNow(getState())) }));
    await Promise.all([dispatch(save(...writeHike(getState()))), dispatch(syncRecording())]);
  };

export const startHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState();
  if (selectHike(state) || selectLocationAccess(state) !== 'granted') return;

  await dispatch(
    switchTo({
      id: nanoid(),
      activity: selectActivity(state),
      startTs: selectNow(state),
      endTs: null,
      state: 'running',
      distanceM: 0,
      gainM: 0,
      elapsedMs: 0,
      untrackedMs: 0,
    }),
  );
};

const changeState =
  (state: 'running' | 'paused'): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectHike(getState());
    if (session && session.state !== state) await dispatch(switchTo({ ...session, state }));
  };

export const pauseHike = () => changeState('paused');

export const resumeHike = () => changeState('running');

/** Resolves to the saved session. One that cannot be saved stays paused, so that it is not lost. */
export const stopHike = (): AppThunk<Promise<Session | null>> => async (dispatch, getState) => {
  await dispatch(pauseHike());
  const paused = selectOpenHike(getState());
  if (!paused) return null;

  const ended: Session = { ...paused.session, state: 'ended', endTs: selectNow(getState()) };
  // Cleared first, or a reading stored meanwhile would write the paused session over this one.
  dispatch(hikeChanged(null));
  if (await dispatch(save(writeSession(ended)))) return ended;

  dispatch(hikeChanged(paused));
  return null;
};

/** It applies to the hike under way too. */
export const chooseActivity =
  (activity: Activity): AppThunk =>
  (dispatch, getState) => {
    dispatch(activityChosen(activity));
    if (selectOpenHike(getState())) void dispatch(save(...writeHike(getState())));
  };

export const countIntoHike =
  (fix: Fix | null): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const hike = selectOpenHike(state);
    if (hike?.session.state !== 'running') return;
    dispatch(hikeChanged(advanceHike(hike, selectNow(state), selectReading(state), fix)));
  };

export const restoreHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [session] = await dispatch(load(openSession));
  if (!session) return;

  const [progress = freshProgress(selectNow(getState()))] = await dispatch(
    load(progressCheckpoint.query),
  );
  dispatch(hikeChanged({ session, progress }));
};
