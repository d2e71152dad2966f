export interface Coordinates {
  lat: number;
  lon: number;
}

/** A GPS fix whose altitude is above sea level. Null is what the phone did not know. */
export interface Fix extends Coordinates {
  ts: number;
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  speedMps: number | null;
}

export type Datum = 'seaLevel' | 'ellipsoid';

/** A fix as the phone gives it, with its altitude above `datum`. */
export interface DeviceFix extends Fix {
  datum: Datum;
}

interface ReportedLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy?: number | null;
    altitude?: number | null;
    altitudeAccuracy?: number | null;
    speed?: number | null;
  };
}

/** Android reports an unknown value as 0, and iOS as a negative number. Both become null. */
export function toDeviceFix({ timestamp, coords }: ReportedLocation, datum: Datum): DeviceFix {
  const { accuracy = null, altitude = null, altitudeAccuracy = null, speed = null } = coords;
  // A missing altitude is marked by its accuracy or, in a fix that has none, by being exactly 0.
  const hasAltitude = altitudeAccuracy === null ? altitude !== 0 : altitudeAccuracy > 0;

  return {
    ts: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    altitudeM: hasAltitude ? altitude : null,
    altitudeAccuracyM: hasAltitude ? altitudeAccuracy : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    datum,
  };
}
