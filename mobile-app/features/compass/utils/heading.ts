import { cross, lengthOf, toDegrees, type Vector } from '@/features/shared';

// The Earth's field lies between these everywhere.
const WEAKEST_UT = 22;
const STRONGEST_UT = 67;

/** With its top raised over 70°, the phone is held like a camera and points with its back. */
const UPRIGHT_SINE = 0.94;

export const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const wrapDeg = (degrees: number) => ((degrees % 360) + 360) % 360;

/** From −180 to 180. */
export const shortestTurnDeg = (fromDeg: number, toDeg: number) =>
  wrapDeg(toDeg - fromDeg + 180) - 180;

/** East and north are found level with the ground, so tilting the phone does not move them. */
export function magneticHeadingDeg(field: Vector, up: Vector): number {
  const east = cross(field, up);
  const north = cross(up, east);
  const gravity = lengthOf(up);

  const isUpright = up.y / gravity > UPRIGHT_SINE;
  const [eastward, northward] = isUpright ? [-east.z, -north.z] : [east.y, north.y];
  return wrapDeg(toDegrees(Math.atan2(eastward, northward / gravity)));
}

export const isDisturbed = (field: Vector) =>
  lengthOf(field) < WEAKEST_UT || lengthOf(field) > STRONGEST_UT;

export const formatHeading = (degrees: number) =>
  `${wrapDeg(Math.round(degrees))}° ${POINTS[Math.round(wrapDeg(degrees) / 45) % 8] ?? ''}`;
