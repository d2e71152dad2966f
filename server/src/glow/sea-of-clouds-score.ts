import type { AirColumn, Sky } from '../forecast/forecast-source';
import { clearAir, cloudBelow, inversionC } from './air-profile';
import { combine, PRECIPITATION_MM, type Ramp, rate, type Score } from './score';

export interface Heights {
  viewpointM: number | null;
  valleyM: number | null;
}

/** Less than this above the valley floor leaves no room for a layer of cloud to look down on. */
const MIN_RISE_M = 300;

/** Damp air alone leaves a chance, because weather models often miss valley fog. */
const VALLEY_CLOUD_PCT: Ramp = { worst: 0, best: 60, floor: 0.4 };
const INVERSION_C: Ramp = { worst: 0, best: 4, floor: 0.3 };
const GROUND_WIND_MPS: Ramp = { worst: 8, best: 3, floor: 0.1 };

/** The chance of looking down on cloud from clear air. Null where an input is missing. */
export function scoreSeaOfClouds(
  sky: Sky | undefined,
  valleyAir: AirColumn | undefined,
  { viewpointM, valleyM }: Heights,
): Score | null {
  if (viewpointM === null || valleyM === null) return null;
  if (viewpointM - valleyM < MIN_RISE_M) return { pct: 0, hindrance: 'lowViewpoint' };
  if (!sky || !valleyAir) return null;

  const { layers, lowCloudPct, groundWindMps } = valleyAir;
  if (sky.precipMm === null || lowCloudPct === null || groundWindMps === null) return null;

  const cloudShare = cloudBelow(layers, viewpointM);
  const clearShare = clearAir(layers, viewpointM);
  const lidC = inversionC(layers, viewpointM);
  if (cloudShare === null || clearShare === null || lidC === null) return null;

  return combine([
    { hindrance: 'rain', share: rate(sky.precipMm, PRECIPITATION_MM) },
    { hindrance: 'fog', share: clearShare },
    { hindrance: 'clearValleys', share: cloudShare * rate(lowCloudPct, VALLEY_CLOUD_PCT) },
    { hindrance: 'wind', share: rate(groundWindMps, GROUND_WIND_MPS) },
    { hindrance: 'noInversion', share: rate(lidC, INVERSION_C) },
  ]);
}
