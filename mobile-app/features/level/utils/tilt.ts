import { toDegrees, type Vector } from '@/features/shared';

/** The bubble touches the rim at this tilt. */
const FULL_SCALE_DEG = 20;

interface Tilt {
  /** How far the right edge is raised. */
  rightDeg: number;
  /** How far the top edge is raised. */
  topDeg: number;
}

export const tiltOf = ({ x, y, z }: Vector): Tilt => ({
  rightDeg: toDegrees(Math.atan2(x, Math.hypot(y, z))),
  topDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
});

/** Where the bubble floats, as shares of its travel. It seeks the high side, and screen y runs down. */
export function bubblePlace({ rightDeg, topDeg }: Tilt) {
  const scaleDeg = Math.max(FULL_SCALE_DEG, Math.hypot(rightDeg, topDeg));
  return { x: rightDeg / scaleDeg, y: -topDeg / scaleDeg };
}
