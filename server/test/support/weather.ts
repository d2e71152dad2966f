const HOUR_MS = 3_600_000;

export const CONDITIONS = { tempC: 2, feelsC: -4, humidity: 61, windMs: 9, uvi: 7, precipMm: 0 };

/** A sky that is perfect for a glow. */
export function sky(overrides = {}) {
  const clouds = { lowCloudPct: 0, midCloudPct: 0, highCloudPct: 50 };
  return { ...clouds, visibilityM: 30_000, precipMm: 0, ...overrides };
}

/** Calm air over a valley at 400 m: saturated up to `cloudTopM`, and `lidC` warmer above. */
export function valleyAir({ cloudTopM = 1000, lidC = 6, ...overrides } = {}) {
  const layers = [400, 800, 1000, 1500, 2000, 3000].map((heightM) => ({
    heightM,
    tempC: 10 - heightM * 0.0065 + (heightM > cloudTopM ? lidC : 0),
    humidityPct: heightM > cloudTopM ? 40 : 100,
  }));
  return { layers, lowCloudPct: 90, groundWindMps: 1, ...overrides };
}

/** Ten days of hours around `nowMs`. */
export function hourly(nowMs, valueAt) {
  const firstMs = Math.floor(nowMs / HOUR_MS - 48) * HOUR_MS;
  const timesMs = Array.from({ length: 240 }, (_, hour) => firstMs + hour * HOUR_MS);
  return new Map(timesMs.map((timeMs) => [timeMs, valueAt(new Date(timeMs))]));
}

export function allNull(values) {
  return Object.fromEntries(Object.keys(values).map((name) => [name, null]));
}
