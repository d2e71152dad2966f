import { type Height, type Reading, riseBetweenM, shownAltitudeM } from '@/features/altimeter';
import type { RecordedNight } from './night';

/** Further off than this, today's calibration says little about a night's altitude. */
const NEARBY_M = 1000;

const isUncalibrated = ({ source, altOffsetM }: Height) =>
  source === 'uncalibrated' && altOffsetM === 0;

/**
 * A night in a hut that GPS never reached can be 300 m off. Once the altitude is calibrated, such a
 * night is placed by its pressure instead. The stored night stays as it is.
 */
export function withLatestCalibration(
  nights: RecordedNight[],
  readings: Reading[],
): RecordedNight[] {
  const calibrated = readings.findLast(
    (reading) => reading.baroAltM !== null && !reading.isInCabin && !isUncalibrated(reading),
  );
  if (!calibrated) return nights;

  return nights.map((night) => {
    const riseM = riseBetweenM(night.height, calibrated);
    if (!isUncalibrated(night.height) || Math.abs(riseM) > NEARBY_M) return night;

    const altitudeM = shownAltitudeM(calibrated) - riseM;
    return { ...night, height: { ...night.height, altOffsetM: altitudeM - night.height.autoAltM } };
  });
}
