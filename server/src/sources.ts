import type { ForecastSource } from './forecast/forecast-source';
import type { Gazetteer } from './places/gazetteer';

/** Everything that answers are made from. An entry point or a test hands these in. */
export interface Sources {
  forecast: ForecastSource;
  gazetteer: Gazetteer;
  /** Epoch milliseconds. */
  now: () => number;
}
