import type { SunTimes } from 'suncalc';
import type { Hindrance } from './score';
import type { Sight, Viewing } from './viewing';

const LIKELY_PCT = 60;
const POSSIBLE_PCT = 30;

const SUBJECTS: Record<Sight, string> = {
  seaOfClouds: 'A sea of clouds',
  sunrise: 'A colourful sunrise',
  sunset: 'A colourful sunset',
};

const PROMISES: Record<Sight, string> = {
  seaOfClouds: 'cloud should fill the valleys while you stand above it in clear air',
  sunrise: 'there should be high cloud for the rising sun to light up',
  sunset: 'there should be high cloud for the setting sun to light up',
};

const HINDRANCES: Record<Hindrance, string> = {
  lowViewpoint: 'this place is too low to look down on cloud',
  rain: 'rain or snow may hide the view',
  fog: 'you may be standing inside the cloud',
  clearValleys: 'little cloud is expected in the valleys',
  noInversion: 'there is little warm air above the cloud to hold it down',
  wind: 'wind may break the cloud up',
  emptySky: 'there is little high cloud for the sun to light up',
  overcast: 'thick cloud may shut the sunlight out',
  lowCloud: 'low cloud may hide the sky',
  haze: 'haze may dull the colours',
};

/** One sentence for a beginner: about the day's best sight, or why it has none. */
export function summarise(best: Viewing | null, sun: SunTimes): string {
  if (best && best.pct >= LIKELY_PCT) {
    return `${SUBJECTS[best.sight]} is likely, because ${PROMISES[best.sight]}.`;
  }
  if (best && best.pct >= POSSIBLE_PCT) {
    return `${SUBJECTS[best.sight]} is possible, but ${HINDRANCES[best.hindrance]}.`;
  }
  if (sun.alwaysUp) return 'The sun stays up all night, so there is no sunrise or sunset.';
  if (sun.alwaysDown) return 'The sun stays below the horizon, so there is no sunrise or sunset.';
  if (!best) return 'The forecast has too little data to judge this day.';
  return `${SUBJECTS[best.sight]} is unlikely, because ${HINDRANCES[best.hindrance]}.`;
}
