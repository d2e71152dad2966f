import type { AppThunk, RootState } from '@/app/store-types';
import { raiseAlert, reportCondition } from '@/features/alerts';
import { selectAltitude } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import { DAY_MS, isRecent, load, save, selectNow } from '@/features/shared';
import { alertedCheckpoint } from '../repositories/alerted-checkpoint';
import { alertedLevelReached, selectAssessment, yesterdayAnswered } from '../risk-slice';
import { rankOf } from '../utils/risk';
import { describeAlert } from '../utils/wording';

/** Whoever is this far below the day's highest point is already going down. */
const DESCENDING_M = 100;

/** A null altitude means "here". */
export const answerYesterday =
  (altitudeM: number | null): AppThunk =>
  (dispatch, getState) => {
    dispatch(yesterdayAnswered({ altitudeM, ts: selectNow(getState()) }));
  };

export const writeAlertedLevel = (state: RootState) => alertedCheckpoint.write(state.risk.alerted);

/** Alerts once for each step up to Moderate or High. */
export const watchRisk = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const assessment = selectAssessment(state);
  if (!assessment || !selectAltitude(state)?.isLive) return;

  const now = selectNow(state);
  const { sureLevel, descentM } = assessment;
  const alerted = isRecent(state.risk.alerted?.reachedTs, now, DAY_MS) ? state.risk.alerted : null;
  const stepsUp = rankOf(sureLevel) - rankOf(alerted?.level ?? 'low');

  if (stepsUp < 0) dispatch(reportCondition('altitudeRisk', null));
  if (stepsUp >= 0 && alerted) dispatch(alertedLevelReached({ ...alerted, reachedTs: now }));
  if (stepsUp <= 0 || descentM > DESCENDING_M) return;

  const finding = {
    value: rankOf(sureLevel),
    message: describeAlert(assessment, selectUnits(state)),
  };
  if (dispatch(raiseAlert('altitudeRisk', finding))) {
    dispatch(alertedLevelReached({ level: sureLevel, reachedTs: now }));
    void dispatch(save(writeAlertedLevel(getState())));
  }
};

export const restoreAlertedLevel = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [alerted] = await dispatch(load(alertedCheckpoint.query));
  if (alerted) dispatch(alertedLevelReached(alerted));
};
