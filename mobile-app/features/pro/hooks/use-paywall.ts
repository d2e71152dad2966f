import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '@/app/store-types';
import type { Plan } from '@/features/shared';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import {
  type BillingProblem,
  loadOffer,
  type Offer,
  purchasePlan,
  restorePurchase,
} from '../services/billing-service';

export function usePaywall() {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [isBusy, setIsBusy] = useState(true);
  const [problem, setProblem] = useState<BillingProblem | null>(null);

  const showOffer = useCallback((offer: Offer) => {
    setPlans(offer.plans);
    setProblem(offer.problem);
    setIsBusy(false);
  }, []);

  useEffect(() => {
    void dispatch(loadOffer()).then(showOffer);
  }, [dispatch, showOffer]);

  function startWaiting() {
    setProblem(null);
    setIsBusy(true);
  }

  async function reloadPlans() {
    startWaiting();
    showOffer(await dispatch(loadOffer()));
  }

  async function tryToGetPro(request: AppThunk<Promise<BillingProblem | null>>) {
    startWaiting();
    setProblem(await dispatch(request));
    setIsBusy(false);
  }

  return {
    plans,
    isBusy,
    problem,
    reloadPlans: () => void reloadPlans(),
    subscribe: (planId: string) => void tryToGetPro(purchasePlan(planId)),
    restore: () => void tryToGetPro(restorePurchase()),
  };
}
