import type { Locale } from '../device';
import { formatNumber } from './numbers';

/** How figures and times are written. */
export interface Units {
  length: 'm' | 'ft';
  temperature: 'C' | 'F';
  pressure: 'hPa' | 'inHg';
  clock: '24h' | '12h';
}

export const METRIC: Units = { length: 'm', temperature: 'C', pressure: 'hPa', clock: '24h' };

export const unitsOfLocale = ({ usesFeet, usesFahrenheit, uses24HourClock }: Locale): Units => ({
  length: usesFeet ? 'ft' : 'm',
  temperature: usesFahrenheit ? 'F' : 'C',
  pressure: usesFeet ? 'inHg' : 'hPa',
  clock: uses24HourClock ? '24h' : '12h',
});

export const METRES_PER = { m: 1, ft: 0.3048, km: 1000, mi: 1609.344 };
const HPA_PER = { hPa: 1, inHg: 33.8639 };

export const inLengthUnit = (metres: number, units: Units) => metres / METRES_PER[units.length];

export const inPressureUnit = (hpa: number, units: Units) => hpa / HPA_PER[units.pressure];

/** A figure and its unit, kept apart so that a tile can set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export const lengthQuantity = (metres: number, units: Units): Quantity => ({
  value: formatNumber(inLengthUnit(metres, units)),
  unit: units.length,
});

export function distanceQuantity(metres: number, units: Units, decimals = 2): Quantity {
  const unit = units.length === 'm' ? 'km' : 'mi';
  return { value: formatNumber(metres / METRES_PER[unit], decimals), unit };
}

export function speedQuantity(speedMps: number, units: Units): Quantity {
  const metresPerHour = speedMps * 3600;
  return units.length === 'm'
    ? { value: formatNumber(metresPerHour / METRES_PER.km, 1), unit: 'km/h' }
    : { value: formatNumber(metresPerHour / METRES_PER.mi, 1), unit: 'mph' };
}

export const temperatureQuantity = (celsius: number, units: Units): Quantity => ({
  value: formatNumber(units.temperature === 'C' ? celsius : celsius * 1.8 + 32),
  unit: `°${units.temperature}`,
});

export const pressureQuantity = (hpa: number, units: Units): Quantity => ({
  value: inPressureUnit(hpa, units).toFixed(units.pressure === 'hPa' ? 1 : 2),
  unit: units.pressure,
});

const inWords = ({ value, unit }: Quantity) => `${value} ${unit}`;

export const formatLength = (metres: number, units: Units) =>
  inWords(lengthQuantity(metres, units));

const ROUND_TO = { m: 10, ft: 100 };

/** For advice, where "9,186 ft" would claim a precision that "2,800 m" never had. */
export function formatRoundLength(metres: number, units: Units): string {
  const step = ROUND_TO[units.length];
  const rounded = Math.round(inLengthUnit(metres, units) / step) * step;
  return `${formatNumber(rounded)} ${units.length}`;
}

export const formatMargin = (metres: number, units: Units) =>
  `±${formatLength(Math.max(1, metres), units)}`;

export const formatDistance = (metres: number, units: Units, decimals?: number) =>
  inWords(distanceQuantity(metres, units, decimals));

export const formatSpeed = (speedMps: number, units: Units) =>
  inWords(speedQuantity(speedMps, units));

export const formatTemperature = (celsius: number, units: Units) =>
  inWords(temperatureQuantity(celsius, units));

export const formatPressure = (hpa: number, units: Units) => inWords(pressureQuantity(hpa, units));
