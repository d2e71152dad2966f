import type { Fix } from '@/features/shared';
import { followCabin } from './cabin';
import { hasAltitude } from './gps-error';
import { followFix, type GpsTrack, trackedAltitude } from './gps-track';
import type { Reading } from './reading';

function readingOf(track: GpsTrack): Reading {
  const { fix } = track;
  const { altitudeM, errorM } = trackedAltitude(track);
  return {
    ts: fix.ts,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    gpsAltM: fix.altitudeM,
    speedMs: fix.speedMps,
    autoAltM: altitudeM,
    errorM,
    source: 'gps',
    altOffsetM: 0,
    pressureHpa: null,
    baroAltM: null,
    hasGoodFix: false,
    isInCabin: followCabin(null, fix) !== null,
  };
}

/** What GPS alone would have read at each of these fixes that has a height. */
export function readingsByGps(fixes: Fix[]): Reading[] {
  const readings = [];
  let track: GpsTrack | null = null;
  for (const fix of fixes.filter(hasAltitude)) {
    track = followFix(track, fix);
    readings.push(readingOf(track));
  }
  return readings;
}
