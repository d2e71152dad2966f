import { Contours } from '@/features/shared/components/contours';
import { usePalette } from '@/features/shared/hooks/use-palette';

export function DashboardBackdrop() {
  return <Contours color={usePalette().contour} reach={0.3} />;
}
