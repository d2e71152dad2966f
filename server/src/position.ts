/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A position and, where it is known, its height above sea level. */
export interface Site extends Position {
  elevationM: number | null;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Measured from the Earth's centre, so that the poles and the date line are no special cases. */
export function toCartesianKm({ lat, lon }: Position) {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  return {
    x: EARTH_RADIUS_KM * Math.cos(latRad) * Math.cos(lonRad),
    y: EARTH_RADIUS_KM * Math.cos(latRad) * Math.sin(lonRad),
    z: EARTH_RADIUS_KM * Math.sin(latRad),
  };
}
