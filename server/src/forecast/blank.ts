import type { AirForecast, Conditions, Hourly, Sky } from './forecast-source';

// A forecast server that is still fetching its models answers with nulls alone. That soon
// changes, so such an answer is not cached.

export function isBlank(values: Conditions | Sky): boolean {
  return Object.values(values).every((value) => value === null);
}

export function isWeekBlank(skies: Hourly<Sky>, air: AirForecast): boolean {
  const hasNoSky = [...skies.values()].every(isBlank);
  const hasNoAir = [...air.columns.values()].every(({ layers }) => layers.length === 0);
  return hasNoSky || hasNoAir;
}
