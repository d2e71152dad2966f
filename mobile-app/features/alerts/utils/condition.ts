/** What a rule reports while its condition holds. */
export interface Finding {
  value: number;
  /** As of now, in the user's present units. */
  message: string;
  /**
   * For a rule that decides by itself when to notify. `fresh` notifies even after a dismissal, and
   * `old` only shows in the strip. Without it, the alert repeats in the usual way.
   */
  news?: 'fresh' | 'old';
}

/** While a condition is `unknown`, as in a tunnel, its alert neither fires nor ends. */
export type Condition = Finding | 'clear' | 'unknown';

export const holds = (condition: Condition): condition is Finding =>
  condition !== 'clear' && condition !== 'unknown';
