export const clamp = (value: number, lowest: number, highest: number) =>
  Math.min(highest, Math.max(lowest, value));

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

const WHOLE_PART = /^\d+/;

const withThousandsCommas = (digits: string) => digits.replace(/\B(?=(\d{3})+$)/g, ',');

/** As "−1,524.5" in every locale. Hermes's `Intl` varies with the phone, so it is not used. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace(WHOLE_PART, withThousandsCommas);
}
