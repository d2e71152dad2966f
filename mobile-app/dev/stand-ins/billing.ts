import {
  type Billing,
  type Clock,
  DAY_MS,
  type KeyValueStorage,
  type Plan,
} from '@/features/shared';

const PLANS: Plan[] = [
  { id: 'pro.yearly', period: 'year', price: '$19.99' },
  { id: 'pro.monthly', period: 'month', price: '$2.99' },
];

const DAYS_PER_PERIOD = { month: 30, year: 365 };

const EXPIRY_KEY = 'dev.subscriptionExpiresAt';

/** An app store that takes no money. Like a real one, it remembers a purchase after a restart. */
export function createFakeBilling(
  keyValue: KeyValueStorage,
  clock: Clock,
  isReachable: () => boolean,
) {
  const expireAt = (ts: number) => keyValue.setItem(EXPIRY_KEY, String(ts));

  const reach = () =>
    isReachable() ? Promise.resolve() : Promise.reject(new Error('The store did not answer.'));

  async function getEntitlement() {
    await reach();
    const stored = await keyValue.getItem(EXPIRY_KEY);
    const expiresAt = stored === null ? null : Number(stored);
    return { pro: expiresAt !== null && expiresAt > clock.now(), expiresAt };
  }

  const billing: Billing = {
    getPlans: () => reach().then(() => PLANS),
    async purchase(planId) {
      await reach();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`The store has no plan ${planId}.`);
      await expireAt(clock.now() + DAYS_PER_PERIOD[plan.period] * DAY_MS);
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
  };
  return { ...billing, lapse: () => expireAt(clock.now()) };
}
