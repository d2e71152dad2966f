import type { Vector } from '../device';

export const lengthOf = ({ x, y, z }: Vector) => Math.hypot(x, y, z);

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const blend = (from: Vector, to: Vector, share: number): Vector => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
  z: from.z + share * (to.z - from.z),
});
