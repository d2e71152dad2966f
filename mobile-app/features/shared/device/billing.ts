export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the app store writes it, in the buyer's currency. */
  price: string;
}

/** What the app store says of the subscription right now. */
export interface BillingAnswer {
  pro: boolean;
  expiresAt: number | null;
}

/** The app store. A call rejects when it cannot be reached or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<BillingAnswer>;
  restore(): Promise<BillingAnswer>;
  getEntitlement(): Promise<BillingAnswer>;
}

/** There is no app store to reach, so trying again will not help. */
export class BillingUnavailableError extends Error {}
