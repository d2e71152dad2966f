import { usePalette } from '@/features/shared/hooks/use-palette';
import type { RiskLevel } from '../utils/risk';

/** None is not green, because it is not an all-clear. */
export function useRiskColor(level: RiskLevel | null): string {
  const { mutedText, primary, caution, danger } = usePalette();
  return { none: mutedText, low: primary, moderate: caution, high: danger }[level ?? 'none'];
}
