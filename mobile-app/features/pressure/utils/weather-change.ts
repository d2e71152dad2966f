import { pressureMovedHpa, type Reading } from '@/features/altimeter';
import { distanceBetweenM } from '@/features/position';

/** Two altitudes closer than this count as one height. */
export const LEVEL_WITHIN_M = 20;

const SAME_POSITION_WITHIN_M = 30;

export type PressureReading = Reading & { pressureHpa: number };

/** A reading whose position and height a good fix gave. */
export type PlacedReading = PressureReading & {
  lat: number;
  lon: number;
  accuracyM: number;
  gpsAltM: number;
};

/** A cabin's pressure says nothing of the weather. */
export const hasOutdoorPressure = (reading: Reading | null): reading is PressureReading =>
  reading !== null && reading.pressureHpa !== null && !reading.isInCabin;

export const isPlaced = (reading: PressureReading): reading is PlacedReading =>
  reading.hasGoodFix &&
  ![reading.lat, reading.lon, reading.accuracyM, reading.gpsAltM].includes(null);

export const isSamePosition = (from: PlacedReading, to: PlacedReading) =>
  distanceBetweenM(from, to) <= SAME_POSITION_WITHIN_M;

/** It goes by the fixes' own heights, because the altimeter takes part of the weather for a climb. */
export const isSameSpot = (from: PressureReading, to: PressureReading) =>
  isPlaced(from) &&
  isPlaced(to) &&
  Math.abs(to.gpsAltM - from.gpsAltM) < LEVEL_WITHIN_M &&
  isSamePosition(from, to);

/** A change is judged as it is shown, so that one which reads "3 hPa" has reached 3 hPa. */
export const roundToTenth = (hpa: number) => Math.round(hpa * 10) / 10;

export const wholeChangeHpa = (from: PressureReading, to: PressureReading) =>
  roundToTenth(to.pressureHpa - from.pressureHpa);

/** What a rise from this reading does to the pressure. */
export const heightShareHpa = ({ pressureHpa, autoAltM }: PressureReading, riseM: number) =>
  pressureMovedHpa(pressureHpa, autoAltM, autoAltM + riseM) - pressureHpa;

/** The change of pressure that the rise between two readings does not explain. */
export const weatherChangeHpa = (from: PressureReading, to: PressureReading, riseM: number) =>
  roundToTenth(to.pressureHpa - from.pressureHpa - heightShareHpa(from, riseM));
