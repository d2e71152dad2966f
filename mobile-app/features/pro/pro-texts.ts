import { format } from 'date-fns/format';
import type { RootState } from '@/app/store-types';
import { selectNow } from '@/features/shared';

const formatDate = (ts: number) => format(ts, 'd MMM yyyy');

/** For a user with Pro. Billing does not say whether the plan has been cancelled. */
export function selectPlanEndText(state: RootState): string {
  const { expiresAt } = state.entitlement;
  if (expiresAt === null) return 'Until you cancel it';
  if (expiresAt > selectNow(state)) return `Renews or ends on ${formatDate(expiresAt)}`;
  return `Was due to renew on ${formatDate(expiresAt)}`;
}

/** For a user without Pro: why it has ended, or null if they never had it. */
export function selectLapseText(state: RootState): string | null {
  const { pro, expiresAt, lastVerified } = state.entitlement;
  if (pro) {
    return `Your plan was last confirmed on ${formatDate(lastVerified)}. If it is still active, Pro returns with your next connection.`;
  }
  if (expiresAt === null) return null;
  return 'Your plan has ended. What you saved with Pro is kept.';
}
