import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '@/app/store-types';
import { logError, type Plan, BillingUnavailableError } from '@/features/shared';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { loadPlans, purchasePlan, restorePurchase } from '../services/billing-service';

export type PaywallProblem = 'noStore' | 'storeFailed' | 'notSubscribed';

export function usePaywall() {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [isBusy, setIsBusy] = useState(true);
  const [problem, setProblem] = useState<PaywallProblem | null>(null);

  const finish = useCallback(
    (call: Promise<unknown>) =>
      void call
        .catch((error: unknown) => {
          dispatch(logError('A call to the store failed', error));
          setProblem(error instanceof BillingUnavailableError ? 'noStore' : 'storeFailed');
        })
        .finally(() => setIsBusy(false)),
    [dispatch],
  );

  const fetchPlans = useCallback(() => dispatch(loadPlans()).then(setPlans), [dispatch]);
  useEffect(() => finish(fetchPlans()), [finish, fetchPlans]);

  function begin(call: Promise<unknown>) {
    setIsBusy(true);
    setProblem(null);
    finish(call);
  }

  const ask = (thunk: AppThunk<Promise<boolean>>) =>
    begin(dispatch(thunk).then((isPro) => setProblem(isPro ? null : 'notSubscribed')));

  return {
    plans,
    isBusy,
    problem,
    reloadPlans: () => begin(fetchPlans()),
    subscribe: (planId: string) => ask(purchasePlan(planId)),
    restore: () => ask(restorePurchase()),
  };
}
