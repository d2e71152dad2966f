import type { AirLayer } from '../forecast/forecast-source';
import { type Ramp, rate } from './score';

// What a column of air, ordered from the ground up, says about a viewpoint. Null: it cannot tell.

/** A layer closer under the viewpoint than this is not looked down on. */
const MIN_DROP_M = 100;
const CLOUDY_HUMIDITY_PCT: Ramp = { worst: 75, best: 95, floor: 0 };

/** From 0 (the air below is dry) to 1 (some layer below is saturated). */
export function cloudBelow(layers: AirLayer[], viewpointM: number): number | null {
  return cloudiness(layers.filter(({ heightM }) => heightM <= viewpointM - MIN_DROP_M));
}

/** Low cloud reaches 3 km. The margin takes in the 700 hPa level, which lies near that height. */
const LOW_CLOUD_TOP_M = 3300;

/** The same for the layers above the viewpoint in which cloud counts as low. */
export function lowCloudAbove(layers: AirLayer[], viewpointM: number): number | null {
  return cloudiness(
    layers.filter(({ heightM }) => heightM > viewpointM && heightM <= LOW_CLOUD_TOP_M),
  );
}

function cloudiness(layers: AirLayer[]): number | null {
  if (layers.length === 0) return null;
  return rate(Math.max(...layers.map((layer) => layer.humidityPct)), CLOUDY_HUMIDITY_PCT);
}

/** Cloud this close overhead may as well be on the viewpoint. */
const HEADROOM_M = 300;
const CLEAR_HUMIDITY_PCT: Ramp = { worst: 97, best: 80, floor: 0 };

/** From 0 (the viewpoint is in cloud) to 1 (the air at it and just above it is dry). */
export function clearAir(layers: AirLayer[], viewpointM: number): number | null {
  const aroundPct = humidityPctAt(layers, viewpointM);
  const overheadPct = humidityPctAt(layers, viewpointM + HEADROOM_M);
  if (aroundPct === null || overheadPct === null) return null;
  return rate(Math.max(aroundPct, overheadPct), CLEAR_HUMIDITY_PCT);
}

const USUAL_COOLING_C_PER_M = 0.0065;

/**
 * The strongest lid that starts below the viewpoint: how much warmer a layer is than the usual
 * cooling from the one under it would make it. Degrees, not a gradient, so that a trifle between
 * two layers a few metres apart does not count as an inversion.
 */
export function inversionC(layers: AirLayer[], viewpointM: number): number | null {
  const excessesC = adjacentPairs(layers)
    .filter(({ lower }) => lower.heightM < viewpointM)
    .map(({ lower, upper }) => {
      const usualC = lower.tempC - (upper.heightM - lower.heightM) * USUAL_COOLING_C_PER_M;
      return upper.tempC - usualC;
    });
  return excessesC.length === 0 ? null : Math.max(...excessesC);
}

/** Neighbouring pressure levels are never this far apart, so a wider gap is missing data. */
const MAX_GAP_M = 2500;

function humidityPctAt(layers: AirLayer[], heightM: number): number | null {
  const pair = adjacentPairs(layers).find(
    ({ lower, upper }) => lower.heightM <= heightM && heightM < upper.heightM,
  );
  if (!pair) return null;

  const { lower, upper } = pair;
  const gapM = upper.heightM - lower.heightM;
  if (gapM > MAX_GAP_M) return null;
  const progress = (heightM - lower.heightM) / gapM;
  return lower.humidityPct + (upper.humidityPct - lower.humidityPct) * progress;
}

function adjacentPairs(layers: AirLayer[]) {
  return layers.flatMap((lower, index) => {
    const upper = layers[index + 1];
    return upper ? [{ lower, upper }] : [];
  });
}
