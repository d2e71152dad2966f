import type { AppThunk } from '@/app/store-types';
import {
  type Billing,
  type BillingAnswer,
  BillingUnavailableError,
  type Log,
  type Plan,
} from '@/features/shared';
import { billingAnswered } from '../entitlement-slice';

export type BillingProblem = 'unavailable' | 'failed' | 'notSubscribed';

/** The plans on sale, or the reason why there are none. */
export interface Offer {
  plans: Plan[];
  problem: BillingProblem | null;
}

function reportProblem(error: unknown, log: Log): BillingProblem {
  if (error instanceof BillingUnavailableError) return 'unavailable';
  log.error('A call to billing failed', error);
  return 'failed';
}

/**
 * Billing's answer always wins, and without one the cached entitlement stands. Resolves to null if
 * the answer was Pro.
 */
const askBilling =
  (ask: (billing: Billing) => Promise<BillingAnswer>): AppThunk<Promise<BillingProblem | null>> =>
  async (dispatch, _getState, { billing, clock, log }) => {
    try {
      const answer = await ask(billing);
      dispatch(billingAnswered({ ...answer, lastVerified: clock.now() }));
      return answer.pro ? null : 'notSubscribed';
    } catch (error) {
      return reportProblem(error, log);
    }
  };

export const purchasePlan = (planId: string) => askBilling((billing) => billing.purchase(planId));

export const restorePurchase = () => askBilling((billing) => billing.restore());

export const verifyEntitlement = () => askBilling((billing) => billing.getEntitlement());

export const loadOffer =
  (): AppThunk<Promise<Offer>> =>
  async (_dispatch, _getState, { billing, log }) => {
    try {
      return { plans: await billing.getPlans(), problem: null };
    } catch (error) {
      return { plans: [], problem: reportProblem(error, log) };
    }
  };
