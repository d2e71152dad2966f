import type { SkinType } from '@/features/settings';
import { formatSpan, MINUTE_MS } from '@/features/shared';

const SKIN_FACTORS: Record<SkinType, number> = { 1: 0.5, 2: 0.8, 3: 1, 4: 1.3, 5: 2, 6: 3 };

export const minutesToBurn = (uvi: number, skinType: SkinType) =>
  uvi < 1 ? null : (200 * SKIN_FACTORS[skinType]) / uvi;

export function uvCategory(uvi: number): string {
  const index = Math.round(uvi);
  if (index >= 11) return 'Extreme';
  if (index >= 8) return 'Very high';
  if (index >= 6) return 'High';
  return index >= 3 ? 'Moderate' : 'Low';
}

function protection(uvi: number): string {
  const index = Math.round(uvi);
  if (index >= 8) {
    return 'Avoid the midday sun. You need long sleeves, a hat, sunglasses and sunscreen.';
  }
  if (index >= 3) {
    return 'Wear a shirt, a hat, sunglasses and sunscreen, and find shade around midday.';
  }
  return 'Away from snow, you are unlikely to need protection.';
}

export function uvTips(uvi: number, skinType: SkinType): string[] {
  const minutes = minutesToBurn(uvi, skinType);
  const tips = [
    protection(uvi),
    'Snow nearly doubles the dose, so protect your eyes and skin on it.',
  ];
  if (minutes === null) return tips;

  const burnTime = formatSpan(minutes * MINUTE_MS);
  return [
    `Bare skin like yours may burn in about ${burnTime}. That is a rough estimate, not a safe time.`,
    ...tips,
  ];
}
