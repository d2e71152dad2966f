import { millisecondsInHour } from 'date-fns/constants';
import type { AirColumn, Hourly, Sky } from '../forecast/forecast-source';
import type { Position } from '../position';
import { scoreGlow } from './glow-score';
import type { Score } from './score';
import { type Heights, scoreSeaOfClouds } from './sea-of-clouds-score';

/** A viewpoint and the forecast around it. */
export interface Scene extends Position, Heights {
  timeZone: string;
  skies: Hourly<Sky>;
  valleyAir: Hourly<AirColumn>;
}

export type Sight = 'seaOfClouds' | 'sunrise' | 'sunset';

/** The chance of one sight at one time. */
export interface Viewing extends Score {
  sight: Sight;
  timeMs: number;
}

/** After these hours the sun has usually warmed the valley and lifted its cloud. */
const SEA_HOURS_AFTER_SUNRISE = [0, 1, 2, 3];

export function viewSeaOfClouds(scene: Scene, sunriseMs: number): Viewing | null {
  return bestOf(
    SEA_HOURS_AFTER_SUNRISE.map((hours) => {
      const timeMs = sunriseMs + hours * millisecondsInHour;
      const score = scoreSeaOfClouds(skyAt(scene, timeMs), airAt(scene, timeMs), scene);
      return score && { ...score, sight: 'seaOfClouds', timeMs };
    }),
  );
}

export function viewGlow(scene: Scene, sight: Sight, timeMs: number): Viewing | null {
  const score = scoreGlow(skyAt(scene, timeMs), airAt(scene, timeMs), scene.viewpointM);
  return score && { ...score, sight, timeMs };
}

/** The first wins a tie. */
export function bestOf(viewings: (Viewing | null)[]): Viewing | null {
  const scored = viewings.filter((viewing) => viewing !== null);
  const [best] = scored.sort((a, b) => b.pct - a.pct);
  return best ?? null;
}

/** Cloud is that of the nearest hour. Precipitation is that of the hour which the time lies in. */
function skyAt({ skies }: Scene, timeMs: number): Sky | undefined {
  const nearest = skies.get(toFullHourMs(timeMs, Math.round));
  const next = skies.get(toFullHourMs(timeMs, Math.ceil));
  return nearest && { ...nearest, precipMm: next?.precipMm ?? null };
}

function airAt({ valleyAir }: Scene, timeMs: number): AirColumn | undefined {
  return valleyAir.get(toFullHourMs(timeMs, Math.round));
}

function toFullHourMs(timeMs: number, round: (hours: number) => number): number {
  return round(timeMs / millisecondsInHour) * millisecondsInHour;
}
