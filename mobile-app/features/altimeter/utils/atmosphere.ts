const STANDARD_PRESSURE_HPA = 1013.25;
export const SEA_LEVEL_OXYGEN_PCT = 20.9;

// The standard atmosphere: h = 44330 · (1 − (p / p0) ^ 0.1903).
const TOP_M = 44_330;
const EXPONENT = 0.1903;

export const pressureAltitudeM = (pressureHpa: number) =>
  TOP_M * (1 - (pressureHpa / STANDARD_PRESSURE_HPA) ** EXPONENT);

export const standardPressureHpa = (altitudeM: number) =>
  STANDARD_PRESSURE_HPA * (1 - altitudeM / TOP_M) ** (1 / EXPONENT);

/** What the barometer would read at `toM`, in the air that gives `pressureHpa` at `fromM`. */
export const pressureMovedHpa = (pressureHpa: number, fromM: number, toM: number) =>
  pressureHpa * (standardPressureHpa(toM) / standardPressureHpa(fromM));

/** The share of oxygen that would make sea-level air as thin to breathe. */
export const equivalentOxygenPct = (pressureHpa: number) =>
  (SEA_LEVEL_OXYGEN_PCT * pressureHpa) / STANDARD_PRESSURE_HPA;
