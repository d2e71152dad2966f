import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { attempt, guard, read, save, selectIsInFront, selectNow } from '@/features/shared';
import {
  activityChosen,
  type OpenHike,
  openHikeChanged,
  selectActivity,
  selectCanRecord,
  selectIsHikeKnown,
  selectIsRecording,
  selectOpenHike,
} from '../hiking-slice';
import {
  endOpenHikes,
  openHike,
  progressCheckpoint,
  upsertHike,
} from '../repositories/hike-repository';
import { type Activity, type Hike, NO_TOTALS, totalsOf } from '../utils/hike';
import { openLedger } from '../utils/ledger';
import { LONGEST_SILENCE_MS, newProgress, skipTo } from '../utils/tally';
import { LONGEST_GAP_MS } from '../utils/trail';
import { countOutage, writeHike } from './counting-service';

/** Keeps the screen on, and GPS running when it is locked, for just as long as a hike runs. */
export const syncRecording =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backgroundGps }) => {
    const state = getState();
    // Slow storage may yet give back a running hike, whose GPS must not be stopped meanwhile.
    if (!selectIsHikeKnown(state)) return;

    const isRecording = selectIsRecording(state);
    // Only an app in front can start either, and one behind must not stop a running hike's.
    if (isRecording && !selectIsInFront(state)) return;

    const needsGps = isRecording && selectCanRecord(state);
    await Promise.all([
      dispatch(attempt('keep the screen on', ({ system }) => system.setScreenKeptOn(isRecording))),
      dispatch(
        guard('backgroundGps', () => (needsGps ? backgroundGps.start() : backgroundGps.stop())),
      ),
    ]);
  };

const switchTo =
  (state: 'running' | 'paused', { hike, ledger }: OpenHike): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const fromNow = openLedger(skipTo(ledger.current, selectNow(getState())));
    dispatch(openHikeChanged({ hike: { ...hike, state }, ledger: fromNow }));
    await Promise.all([dispatch(save(...writeHike(getState()))), dispatch(syncRecording())]);
  };

export const startHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState();
  if (selectOpenHike(state) || !selectCanRecord(state)) return;

  // One that storage failed to give back at launch would otherwise return days later.
  void dispatch(save(endOpenHikes));

  const now = selectNow(state);
  const hike: Hike = {
    id: nanoid(),
    activity: selectActivity(state),
    startTs: now,
    endTs: null,
    state: 'running',
    ...NO_TOTALS,
  };
  const ledger = openLedger({ ...NO_TOTALS, ...newProgress(now) });
  await dispatch(switchTo('running', { hike, ledger }));
};

export const pauseHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const open = selectOpenHike(getState());
  if (open?.hike.state === 'running') await dispatch(switchTo('paused', open));
};

export const resumeHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const open = selectOpenHike(getState());
  if (open?.hike.state === 'paused' && selectCanRecord(getState())) {
    await dispatch(switchTo('running', open));
  }
};

/** Resolves to the saved hike. One that cannot be saved is left paused, so that it is not lost. */
export const stopHike = (): AppThunk<Promise<Hike | null>> => async (dispatch, getState) => {
  const open = selectOpenHike(getState());
  if (!open) return null;

  // It closes before storage answers, so that nothing can resume it or write over it meanwhile.
  dispatch(openHikeChanged(null));
  const ended: Hike = { ...open.hike, state: 'ended', endTs: selectNow(getState()) };
  const [isSaved] = await Promise.all([
    dispatch(save(upsertHike(ended), progressCheckpoint.write(null))),
    dispatch(syncRecording()),
  ]);
  if (isSaved) return ended;

  await dispatch(switchTo('paused', open));
  return null;
};

/** It applies to the hike under way too. */
export const chooseActivity =
  (activity: Activity): AppThunk =>
  (dispatch, getState) => {
    dispatch(activityChosen(activity));
    if (selectOpenHike(getState())) void dispatch(save(...writeHike(getState())));
  };

const readOpenHike = (): AppThunk<Promise<OpenHike | null>> => async (dispatch, getState) => {
  const [hike] = await dispatch(read(openHike));
  if (!hike) return null;

  const [stored] = await dispatch(read(progressCheckpoint.query));
  const progress = stored ?? newProgress(selectNow(getState()));
  return { hike, ledger: openLedger({ ...totalsOf(hike), ...progress }) };
};

export const restoreHike = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const open = await dispatch(readOpenHike());
  // The user has started another while storage was slow to answer.
  if (selectIsHikeKnown(getState())) return;

  dispatch(openHikeChanged(open));

  const silenceMs = open ? selectNow(getState()) - open.ledger.current.countedToTs : 0;
  if (silenceMs > LONGEST_GAP_MS) dispatch(countOutage());
  if (silenceMs > LONGEST_SILENCE_MS) await dispatch(pauseHike());
  await dispatch(syncRecording());
};
