import { type Belief, believe, blur, carry, coast, fade, type Guess } from './belief';
import { marginM } from './gps-error';

/**
 * How today's air differs from the standard atmosphere.
 * - `offsetM`: the true altitude minus the pressure altitude, here and now.
 * - `stretch`: the offset's change for each metre climbed. Air 15 °C too warm gives 0.05.
 * - `driftMs`: the offset's change each second, as the weather moves the pressure.
 */
export const AIR_QUANTITIES = ['offsetM', 'stretch', 'driftMs'] as const;

export type Air = Belief<(typeof AIR_QUANTITIES)[number]>;

/** Air is typically 12 °C off standard. */
const STRETCH_SPREAD = 0.04;
/** The air keeps its warmth for about a day. */
const STRETCH_MEMORY_S = 24 * 3600;

/** Weather typically moves the offset by 7 m an hour, and keeps a trend for two hours. */
const WEATHER = { level: 'offsetM', rate: 'driftMs', spread: 7 / 3600, memoryS: 2 * 3600 } as const;

// What no trend explains: gusts and passing fronts over time, and uneven layers over height.
const VARIANCE_PER_SECOND = 0.008;
const VARIANCE_PER_METRE = 0.01;

/** Sea-level pressure is typically 10 hPa off standard. */
const UNCALIBRATED_SPREAD_M = 85;

export const unknownAir = (offset: Guess): Air =>
  believe({
    offsetM: offset,
    stretch: { value: 0, variance: STRETCH_SPREAD ** 2 },
    driftMs: { value: 0, variance: WEATHER.spread ** 2 },
  });

/** The air to expect after some time and some climbing, with nothing to check it by. */
export function airAfter(air: Air, seconds: number, climbedM: number): Air {
  const higher = carry(air, 'stretch', 'offsetM', climbedM);
  const later = coast(higher, WEATHER, seconds);
  const unexplained = VARIANCE_PER_SECOND * seconds + VARIANCE_PER_METRE * Math.abs(climbedM);
  const blurred = blur(later, 'offsetM', unexplained);
  return fade(blurred, 'stretch', Math.exp(-seconds / STRETCH_MEMORY_S), STRETCH_SPREAD);
}

export const uncalibratedErrorM = (baroAltM: number) =>
  marginM(UNCALIBRATED_SPREAD_M ** 2 + (STRETCH_SPREAD * baroAltM) ** 2);
