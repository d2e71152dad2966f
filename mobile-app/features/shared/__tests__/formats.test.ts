import { formatNumber } from '../utils/numbers';
import { DAY_MS, formatAge, formatSpan, HOUR_MS, isRecent, MINUTE_MS } from '../utils/time';
import {
  formatDistance,
  formatLength,
  formatPressure,
  formatSpeed,
  formatTemperature,
  METRIC,
} from '../utils/units';

const IMPERIAL = { length: 'ft', temperature: 'F', pressure: 'inHg' };

test.each([
  ['a number’s thousands are set off by a comma', 8848, '8,848'],
  ['a number is rounded before it is grouped', 999.6, '1,000'],
  ['a negative number has a true minus sign', -430, '−430'],
  ['zero has no sign', -0.2, '0'],
])('%s', (_title, value, text) => {
  expect(formatNumber(value)).toBe(text);
});

test.each([
  ['8,848 m', '29,029 ft', formatLength, 8848],
  ['5.00 km', '3.11 mi', formatDistance, 5000],
  ['4.3 km/h', '2.7 mph', formatSpeed, 1.2],
  ['−4 °C', '25 °F', formatTemperature, -4],
  ['700.0 hPa', '20.67 inHg', formatPressure, 700],
])('%s is %s', (metric, imperial, format, value) => {
  expect([format(value, METRIC), format(value, IMPERIAL)]).toEqual([metric, imperial]);
});

test.each([
  ['a span under a minute is in seconds', 59_000, '59 s'],
  ['a span under an hour is in minutes', MINUTE_MS, '1 min'],
  ['whole hours have no minutes', HOUR_MS, '1 h'],
  ['other hours have their minutes', 185 * MINUTE_MS, '3 h 5 min'],
  ['a span from two days on is in days', 2 * DAY_MS, '2 days'],
])('%s', (_title, spanMs, text) => {
  expect(formatSpan(spanMs)).toBe(text);
});

test('a time that a changed clock left in the future has expired', () => {
  expect(isRecent(HOUR_MS, 0, DAY_MS)).toBe(false);
});

test('a clock nudged back by seconds expires nothing', () => {
  expect(isRecent(5000, 0, DAY_MS)).toBe(true);
});

test('a time in the future is not called "just now"', () => {
  expect(formatAge(HOUR_MS, 0)).toBe('before the clock changed');
});
