import type { AirColumn, Sky } from '../forecast/forecast-source';
import { clearAir, cloudBelow, lowCloudAbove } from './air-profile';
import { combine, PRECIPITATION_MM, type Ramp, rate, type Score } from './score';

// The low sun needs mid and high cloud over 30 to 70% of the sky: some to light, and a way in.
const SPARSE_CLOUD_PCT: Ramp = { worst: 0, best: 30, floor: 0.15 };
const DENSE_CLOUD_PCT: Ramp = { worst: 100, best: 70, floor: 0.1 };

const LOW_CLOUD_PCT: Ramp = { worst: 90, best: 20, floor: 0 };
const VISIBILITY_M: Ramp = { worst: 2000, best: 20_000, floor: 0.2 };

const NO_HINDRANCE = 1;

/**
 * The chance of a colourful sunrise or sunset. Null where cloud cover or precipitation is missing.
 * Many weather models lack visibility or the air column, so those only refine the score.
 */
export function scoreGlow(
  sky: Sky | undefined,
  valleyAir: AirColumn | undefined,
  viewpointM: number | null,
): Score | null {
  if (!sky) return null;
  const { lowCloudPct, midCloudPct, highCloudPct, visibilityM, precipMm } = sky;
  if (lowCloudPct === null || midCloudPct === null || highCloudPct === null) return null;
  if (precipMm === null) return null;

  // The two layers are taken to overlap by chance.
  const upperCloudPct = midCloudPct + highCloudPct - (midCloudPct * highCloudPct) / 100;

  // Low cloud and visibility are forecast for the ground, and mean nothing to someone above both.
  const { clearShare, aboveCloudShare } = judgeViewpoint(valleyAir, viewpointM);
  const lowCloudShare = rate(lowCloudPct, LOW_CLOUD_PCT);
  const hazeShare = visibilityM === null ? NO_HINDRANCE : rate(visibilityM, VISIBILITY_M);

  return combine([
    { hindrance: 'rain', share: rate(precipMm, PRECIPITATION_MM) },
    { hindrance: 'fog', share: clearShare },
    { hindrance: 'lowCloud', share: Math.max(lowCloudShare, aboveCloudShare) },
    { hindrance: 'overcast', share: rate(upperCloudPct, DENSE_CLOUD_PCT) },
    { hindrance: 'emptySky', share: rate(upperCloudPct, SPARSE_CLOUD_PCT) },
    { hindrance: 'haze', share: Math.max(hazeShare, aboveCloudShare) },
  ]);
}

function judgeViewpoint(air: AirColumn | undefined, viewpointM: number | null) {
  // Without a word from the air column, the forecast for the ground stands as it is.
  const onTheGround = { clearShare: NO_HINDRANCE, aboveCloudShare: 0 };
  if (!air || viewpointM === null) return onTheGround;

  const cloudShare = cloudBelow(air.layers, viewpointM);
  const clearShare = clearAir(air.layers, viewpointM);
  if (cloudShare === null || clearShare === null) return onTheGround;

  // With no such layer, the viewpoint is higher than low cloud gets.
  const overheadShare = lowCloudAbove(air.layers, viewpointM) ?? 0;
  return { clearShare, aboveCloudShare: cloudShare * clearShare * (1 - overheadShare) };
}
