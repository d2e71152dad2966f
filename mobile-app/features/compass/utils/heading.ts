import { cross, lengthOf, toDegrees, type Vector } from '@/features/shared';

// The Earth's field lies between these everywhere, in microtesla.
const WEAKEST_UT = 22;
const STRONGEST_UT = 67;

/** With its top raised over 70°, the phone is held like a camera and points with its back. */
const UPRIGHT_SINE = 0.94;

export const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const DEG_PER_POINT = 360 / POINTS.length;

const wrapDeg = (degrees: number) => ((degrees % 360) + 360) % 360;

/** From −180 to 180. */
export const shortestTurnDeg = (fromDeg: number, toDeg: number) =>
  wrapDeg(toDeg - fromDeg + 180) - 180;

/** East and north are found level with the ground, so tilting the phone does not move them. */
export function magneticHeadingDeg(field: Vector, up: Vector): number {
  const gravity = lengthOf(up);
  const east = cross(field, up);
  // The second product makes north longer than east by the factor `gravity`.
  const north = cross(up, east);

  const isUpright = up.y / gravity > UPRIGHT_SINE;
  const ahead = (direction: Vector) => (isUpright ? -direction.z : direction.y);
  return wrapDeg(toDegrees(Math.atan2(ahead(east), ahead(north) / gravity)));
}

export const isDisturbed = (strengthUt: number) =>
  strengthUt < WEAKEST_UT || strengthUt > STRONGEST_UT;

export function formatHeading(degrees: number): string {
  const wholeDeg = wrapDeg(Math.round(degrees));
  const pointIndex = Math.round(wholeDeg / DEG_PER_POINT) % POINTS.length;
  return `${wholeDeg}° ${POINTS[pointIndex] ?? ''}`;
}
