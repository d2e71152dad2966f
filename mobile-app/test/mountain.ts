const METRES_PER_DEGREE = 111_195;

/** A walker heading north, in air that need not be standard. */
export function createMountain({
  altitudeM = 1000,
  lat = 46.5582,
  lon = 7.9811,
  seaLevelHpa = 1013.25,
  warmerC = 0,
}) {
  return {
    altitudeM,
    lat,
    lon,
    weatherHpa: 0,

    pressureHpa() {
      return (
        seaLevelHpa * (1 - (0.0065 * this.altitudeM) / (288.15 + warmerC)) ** 5.255 +
        this.weatherHpa
      );
    },

    fix(ts, speedMps) {
      const place = { lat: this.lat, lon: this.lon, altitudeM: this.altitudeM };
      return { ts, ...place, accuracyM: 8, altitudeAccuracyM: 4, speedMps, datum: 'seaLevel' };
    },

    move({ alongM = 0, upM = 0, weatherHpa = 0 }) {
      this.lat += alongM / METRES_PER_DEGREE;
      this.altitudeM += upM;
      this.weatherHpa += weatherHpa;
    },
  };
}
