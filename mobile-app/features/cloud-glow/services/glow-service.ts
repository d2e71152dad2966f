import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { attempt } from '@/features/shared';
import {
  searchAnswered,
  searchFailed,
  searchStarted,
  selectLastGlow,
  selectSearch,
} from '../glow-slice';
import { getGlowForecast } from '../repositories/glow-api';

export const searchGlow =
  (typed: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const query = typed.trim();
    if (!query) return;

    const id = nanoid();
    dispatch(searchStarted({ id, query }));
    const isAnswered = await dispatch(
      attempt('get the glow forecast', async ({ backend }) => {
        dispatch(searchAnswered({ id, forecast: await getGlowForecast(backend, query) }));
      }),
    );
    if (!isAnswered) dispatch(searchFailed(id));
  };

/** Brings the last result up to date, unless the user is waiting for another. */
export const refreshGlow = (): AppThunk => (dispatch, getState) => {
  const last = selectLastGlow(getState());
  if (last && selectSearch(getState())?.status !== 'searching') {
    void dispatch(searchGlow(last.query));
  }
};
