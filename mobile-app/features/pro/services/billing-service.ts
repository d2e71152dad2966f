import type { AppThunk } from '@/app/store-types';
import {
  type Billing,
  type Plan,
  type BillingAnswer,
  BillingUnavailableError,
} from '@/features/shared';
import { storeAnswered } from '../entitlement-slice';

/** The store's answer always wins. Resolves to whether it said Pro, and rejects without one. */
const askStore =
  (ask: (billing: Billing) => Promise<BillingAnswer>): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { billing, clock }) => {
    const answer = await ask(billing);
    dispatch(storeAnswered({ ...answer, lastVerified: clock.now() }));
    return answer.pro;
  };

export const purchasePlan = (planId: string) => askStore((billing) => billing.purchase(planId));

export const restorePurchase = () => askStore((billing) => billing.restore());

export const loadPlans =
  (): AppThunk<Promise<Plan[]>> =>
  (_dispatch, _getState, { billing }) =>
    billing.getPlans();

/** Without an answer, the cached entitlement stands. */
export const verifyEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { log }) => {
    try {
      await dispatch(askStore((billing) => billing.getEntitlement()));
    } catch (error) {
      if (!(error instanceof BillingUnavailableError)) {
        log.error('Could not reach the store', error);
      }
    }
  };
