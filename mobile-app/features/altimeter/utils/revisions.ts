import { HOUR_MS, isRecent } from '@/features/shared';
import type { Altimeter } from './altimeter';
import { calibratedAltitude, type Calibration, calibrationAt } from './calibration';
import { IMPOSSIBLE_JUMP_M, type Reading } from './reading';

const SAME_HEIGHT_M = 15;

const raised = (readings: Reading[], byM: number) =>
  readings.map((reading) => ({ ...reading, altitudeM: reading.altitudeM + byM }));

const settledIn = (history: Reading[], { runStartTs }: Calibration) =>
  history.filter(({ settledTs }) => settledTs !== null && settledTs >= runStartTs);

const lastHour = (history: Reading[], now: number) =>
  history.filter(({ ts }) => isRecent(ts, now, HOUR_MS));

/** The last hour's unsettled readings, as the calibration that has just settled would read them. */
function newlySettled(history: Reading[], calibration: Calibration): Reading[] {
  const { ts, settledTs } = calibration;
  if (settledTs !== ts) return [];

  return lastHour(history, ts).flatMap((reading): Reading[] => {
    const { baroAltM, source, isInCabin } = reading;
    const isOpen =
      reading.settledTs === null && source !== 'gps' && !isInCabin && baroAltM !== null;
    const there = isOpen && calibrationAt(calibration, { ts, baroAltM });
    return there
      ? [{ ...reading, ...calibratedAltitude(there), source: 'calibrated', settledTs }]
      : [];
  });
}

/** A squall carries the altitude off faster than it can be learned, and GPS then brings it back. */
const undoesSquall = (history: Reading[], calibration: Calibration) =>
  calibration.setBy === 'gps' &&
  Math.abs(calibration.jumpM) < IMPOSSIBLE_JUMP_M &&
  lastHour(settledIn(history, calibration), calibration.ts).some(
    ({ altitudeM }) =>
      Math.abs(altitudeM - calibratedAltitude(calibration).altitudeM) < SAME_HEIGHT_M,
  );

function revisedByCalibration(
  history: Reading[],
  before: Calibration | null,
  after: Calibration | null,
): Reading[] {
  // A withdrawn calibration no longer vouches for its readings.
  if (before && !after) {
    return settledIn(history, before).map((reading) => ({ ...reading, settledTs: null }));
  }
  if (!after || after === before) return [];

  // Any other jump shows that the calibration had been that far off all along.
  const wasOff = after.jumpM !== 0 && !undoesSquall(history, after);
  const moved = wasOff ? raised(settledIn(history, after), after.jumpM) : [];
  return [...moved, ...newlySettled(history, after)];
}

function revisedByTrack(
  history: Reading[],
  before: Altimeter['gpsTrack'],
  after: Altimeter['gpsTrack'],
): Reading[] {
  if (!after || after === before || Math.abs(after.jumpM) < IMPOSSIBLE_JUMP_M) return [];
  const tracked = history.filter(({ source, ts }) => source === 'gps' && ts >= after.startTs);
  return raised(tracked, after.jumpM);
}

/** The readings to rewrite when the altimeter changes its mind, so that this is not taken for a climb. */
export const revisedReadings = (history: Reading[], before: Altimeter, after: Altimeter) => [
  ...revisedByCalibration(history, before.calibration, after.calibration),
  ...revisedByTrack(history, before.gpsTrack, after.gpsTrack),
];
