import { type Billing, BillingUnavailableError } from '@/features/shared/device';

const rejectAsUnavailable = () =>
  Promise.reject(new BillingUnavailableError('This build is not connected to an app store'));

/** The app has no billing library, so a build can neither sell nor restore Pro. */
export const billing: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
