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

/** Asks again for what the user asked for last, unless that is still under way. */
export const refreshGlow = (): AppThunk => (dispatch, getState) => {
  const search = selectSearch(getState());
  if (search?.isPending) return;

  const query = search?.query ?? selectLastGlow(getState())?.query;
  if (query !== undefined) void dispatch(searchGlow(query));
};
