import { curveBasisClosed, line } from 'd3-shape';

/** The side of the square that the contours are drawn for. The outer ones run past it. */
export const CONTOUR_SIZE = 400;

const POINTS_PER_RING = 48;

const closedCurve = line().curve(curveBasisClosed).digits(1);

/** One line of a made-up mountain's map. Its ridges twist a little from each ring to the next. */
function contourPath(ring: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, index): [number, number] => {
    const angle = (2 * Math.PI * index) / POINTS_PER_RING;
    const ridges =
      0.13 * Math.sin(2 * angle + 2.6) +
      0.1 * Math.sin(3 * angle + 0.9 + ring * 0.1) +
      0.045 * Math.sin(5 * angle - ring * 0.22);
    const radius = (15 + 18 * ring + 0.35 * ring ** 2) * (1 + ridges);
    const centre = CONTOUR_SIZE / 2;
    return [
      centre - 4 * ring + radius * Math.cos(angle),
      centre + 3.5 * ring + radius * Math.sin(angle),
    ];
  });
  return closedCurve(points) ?? '';
}

/** From the summit outwards. */
export const CONTOUR_PATHS = Array.from({ length: 16 }, (_, ring) => contourPath(ring));
