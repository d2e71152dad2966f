import { uncalibratedErrorM } from './air-model';
import { type Height, type Reading, shownAltitudeM } from './reading';

/** No weather puts the altitude this far from the pressure altitude. */
const DISAGREEMENT_M = 1000;

export const doSensorsDisagree = (height: Height) =>
  height.baroAltM !== null && Math.abs(shownAltitudeM(height) - height.baroAltM) > DISAGREEMENT_M;

/**
 * The height of the air being breathed. In a cabin only a barometer can tell it. Where the sensors
 * disagree, the higher is the safer guess.
 */
export function breathedHeight(height: Height & { isInCabin: boolean }): Height | null {
  const { ts, baroAltM, isInCabin } = height;
  if (baroAltM === null) return isInCabin ? null : height;

  const isPressureHigher = doSensorsDisagree(height) && baroAltM > shownAltitudeM(height);
  if (!isInCabin && !isPressureHigher) return height;

  const errorM = uncalibratedErrorM(baroAltM);
  return { ts, autoAltM: baroAltM, errorM, source: 'uncalibrated', altOffsetM: 0, baroAltM };
}

export const breathedHeights = (readings: Reading[]) =>
  readings.map(breathedHeight).filter((height) => height !== null);
