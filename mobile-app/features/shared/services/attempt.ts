import type { AppThunk } from '@/app/store-types';
import type { Adapters } from '../device';
import { type Fault, faultCleared, faultFound } from '../runtime-slice';

export const reportFault =
  (fault: Fault, cause: unknown): AppThunk =>
  (dispatch, _getState, { log }) => {
    log.error(`Fault in ${fault}`, cause);
    dispatch(faultFound(fault));
  };

/** Resolves to whether the work succeeded. The user sees the fault until it next does. */
export const guard =
  (fault: Fault, work: () => Promise<unknown>): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await work();
      dispatch(faultCleared(fault));
      return true;
    } catch (error) {
      dispatch(reportFault(fault, error));
      return false;
    }
  };

/** Resolves to whether the work succeeded. It is for the caller to tell the user. */
export const attempt =
  (what: string, work: (adapters: Adapters) => Promise<unknown>): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, adapters) => {
    try {
      await work(adapters);
      return true;
    } catch (error) {
      adapters.log.error(`Could not ${what}`, error);
      return false;
    }
  };
