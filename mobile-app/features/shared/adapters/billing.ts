import { type Billing, StoreUnavailableError } from '@/features/shared/device';

const rejectAsUnavailable = () =>
  Promise.reject(new StoreUnavailableError('This build is not connected to an app store'));

/** The app has no billing library, so a build can neither sell nor restore Pro. */
export const billing: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
