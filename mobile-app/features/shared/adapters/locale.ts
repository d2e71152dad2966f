import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '@/features/shared/device';

export function getLocale(): Locale {
  const [{ regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    region: regionCode,
    // Britain has miles on its roads, but metres on its maps.
    usesFeet: measurementSystem === 'us',
    usesFahrenheit: temperatureUnit === 'fahrenheit',
    uses24HourClock: uses24hourClock ?? true,
    timeZone,
  };
}
