/** Stands for a value that is missing. The caption beside it says why. */
export const DASH = '–';

export interface TileText {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  isStale?: boolean;
}
