import type { Site } from '../position';

// Throughout, null means that the forecast lacks the value. It never stands for 0.

export interface Conditions {
  tempC: number | null;
  feelsC: number | null;
  /** Relative, in percent. */
  humidity: number | null;
  /** Metres a second, under the name that the API serves it by. */
  windMs: number | null;
  uvi: number | null;
  /** Per hour. */
  precipMm: number | null;
}

export interface Sky {
  lowCloudPct: number | null;
  midCloudPct: number | null;
  highCloudPct: number | null;
  visibilityM: number | null;
  /** Over the hour before. */
  precipMm: number | null;
}

export interface AirLayer {
  /** Above sea level. */
  heightM: number;
  tempC: number;
  humidityPct: number;
}

export interface AirColumn {
  /** From the weather model's ground upwards, without the layers that lack a value. */
  layers: AirLayer[];
  lowCloudPct: number | null;
  groundWindMps: number | null;
}

/** By the epoch milliseconds of each full UTC hour. */
export type Hourly<Value> = Map<number, Value>;

export interface AirForecast {
  /** The height of the ground in the weather model, which smooths peaks and valleys away. */
  groundM: number | null;
  columns: Hourly<AirColumn>;
}

export interface ForecastSource {
  conditions(site: Site): Promise<Conditions>;
  /** Covers today and the next six days, in any time zone. So does `air`. */
  sky(site: Site): Promise<Hourly<Sky>>;
  air(site: Site): Promise<AirForecast>;
}
