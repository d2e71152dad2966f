import { z } from 'zod';
import { heightSchema, type Reading, riseBetweenM } from '@/features/altimeter';
import { isRecent } from '@/features/shared';
import { LONGEST_GAP_MS } from './trail';

export const climbSchema = z.object({
  last: heightSchema,
  /** While rising, the height below the top so far. Otherwise, the height above the bottom. */
  pendingM: z.number(),
  isRising: z.boolean(),
});

type Climb = z.infer<typeof climbSchema>;

// A change of direction counts once it is larger than noise and weather could make it.
const CLEAR_TURN_M = 6;
const DOUBTFUL_TURN_M = 30;

/** Under trees, GPS alone wanders by more than that, and its ± says so. */
const GPS_TURN_TIMES_ERROR = 3;

/** Neither weather nor legs move the altitude this far between two samples. */
const IMPOSSIBLE_JUMP_M = 100;

function leastTurnM({ source, errorM }: Reading, isAdvancing: boolean): number {
  if (source === 'gps') return Math.max(DOUBTFUL_TURN_M, GPS_TURN_TIMES_ERROR * errorM);
  return isAdvancing ? CLEAR_TURN_M : DOUBTFUL_TURN_M;
}

function riseSinceM(last: Climb['last'], reading: Reading): number {
  const isOtherSensor = (last.source === 'gps') !== (reading.source === 'gps');
  if (isOtherSensor || !isRecent(last.ts, reading.ts, LONGEST_GAP_MS + 1)) return 0;

  const riseM = riseBetweenM(last, reading);
  return reading.source === 'gps' && Math.abs(riseM) >= IMPOSSIBLE_JUMP_M ? 0 : riseM;
}

export function followClimb(
  climb: Climb | null,
  reading: Reading,
  isAdvancing: boolean,
): { climb: Climb; gainedM: number } {
  if (!climb) return { climb: { last: reading, pendingM: 0, isRising: false }, gainedM: 0 };

  const turnM = leastTurnM(reading, isAdvancing);
  const pendingM = climb.pendingM + riseSinceM(climb.last, reading);

  const isGain = pendingM >= (climb.isRising && isAdvancing ? 0 : turnM);
  if (isGain) return { climb: { last: reading, pendingM: 0, isRising: true }, gainedM: pendingM };

  const isNewBottom = pendingM <= (climb.isRising ? -turnM : 0);
  if (isNewBottom) return { climb: { last: reading, pendingM: 0, isRising: false }, gainedM: 0 };

  return { climb: { ...climb, last: reading, pendingM }, gainedM: 0 };
}
