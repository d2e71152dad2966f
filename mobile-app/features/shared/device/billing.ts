export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/** What the store says of the subscription right now. */
export interface StoreAnswer {
  pro: boolean;
  expiresAt: number | null;
}

/** The app store. A call rejects when the store cannot be reached or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
  getEntitlement(): Promise<StoreAnswer>;
}

/** There is no store to reach, so trying again will not help. */
export class StoreUnavailableError extends Error {}
