import { z } from 'zod';
import { formatNumber } from './numbers';

export const unitsSchema = z.object({
  length: z.enum(['m', 'ft']),
  temperature: z.enum(['C', 'F']),
  pressure: z.enum(['hPa', 'inHg']),
});

export type Units = z.infer<typeof unitsSchema>;

export const METRIC: Units = { length: 'm', temperature: 'C', pressure: 'hPa' };

export const METRES_PER = { m: 1, ft: 0.3048, km: 1000, mi: 1609.344 };
const HPA_PER = { hPa: 1, inHg: 33.8639 };

export const inLengthUnit = (metres: number, units: Units) => metres / METRES_PER[units.length];

export const inPressureUnit = (hpa: number, units: Units) => hpa / HPA_PER[units.pressure];

export const formatLength = (metres: number, units: Units) =>
  `${formatNumber(inLengthUnit(metres, units))} ${units.length}`;

export const formatMargin = (metres: number, units: Units) =>
  `±${formatLength(Math.max(1, metres), units)}`;

export function formatDistance(metres: number, units: Units, decimals = 2): string {
  const unit = units.length === 'm' ? 'km' : 'mi';
  return `${formatNumber(metres / METRES_PER[unit], decimals)} ${unit}`;
}

export function formatSpeed(speedMps: number, units: Units): string {
  const metresPerHour = speedMps * 3600;
  return units.length === 'm'
    ? `${formatNumber(metresPerHour / METRES_PER.km, 1)} km/h`
    : `${formatNumber(metresPerHour / METRES_PER.mi, 1)} mph`;
}

export const formatTemperature = (celsius: number, units: Units) =>
  `${formatNumber(units.temperature === 'C' ? celsius : celsius * 1.8 + 32)} °${units.temperature}`;

export const formatPressure = (hpa: number, units: Units) =>
  `${inPressureUnit(hpa, units).toFixed(units.pressure === 'hPa' ? 1 : 2)} ${units.pressure}`;
