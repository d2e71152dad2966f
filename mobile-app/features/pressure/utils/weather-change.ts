import { pressureMovedHpa, type Reading } from '@/features/altimeter';
import { formatPressure, type Units } from '@/features/shared';

/** Two altitudes closer than this count as one height. */
export const LEVEL_WITHIN_M = 20;

export type PressureReading = Reading & { pressureHpa: number };

/** A cabin's pressure says nothing of the weather. */
export const hasOutdoorPressure = (reading: Reading | null): reading is PressureReading =>
  reading !== null && reading.pressureHpa !== null && !reading.isInCabin;

/** The change of pressure that the change of height does not explain. */
export const weatherChangeHpa = (from: PressureReading, to: PressureReading) =>
  to.pressureHpa - pressureMovedHpa(from.pressureHpa, from.autoAltM, to.autoAltM);

export const describeChange = (changeHpa: number, units: Units) =>
  `${changeHpa < 0 ? 'fell' : 'rose'} ${formatPressure(Math.abs(changeHpa), units)}`;
