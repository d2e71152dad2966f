import type { Sources } from '../src/sources';
import { createSampleGazetteer } from './sample-gazetteer';
import { createStandInForecast } from './stand-in-forecast';

export function createStandInSources(now: () => number): Sources {
  return { forecast: createStandInForecast(now), gazetteer: createSampleGazetteer(), now };
}
