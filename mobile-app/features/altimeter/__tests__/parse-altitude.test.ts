import { assert, constantFrom, integer, property, string } from 'fast-check';
import { formatLength, METRIC } from '@/features/shared';
import { parseAltitude } from '../utils/parse-altitude';

const FEET = { ...METRIC, length: 'ft' };

test.each([
  '1524',
  '1,524',
  '1 524',
  "1'524",
  '1’524',
  '1\u202f524',
  '1524 m',
  ' 1524M ',
  '1524 metres',
  '+1524',
  '1524.',
  '１５２４',
  '١٥٢٤',
  '१५२४',
])('reads %j as 1,524 m', (typed) => {
  expect(parseAltitude(typed, METRIC)).toEqual({ value: 1524 });
});

test.each(['1524,5', '1524.5', '1,524.5', '1.524,5', '1 524,5'])(
  'reads %j as 1,524.5 m',
  (typed) => {
    expect(parseAltitude(typed, METRIC)).toEqual({ value: 1524.5 });
  },
);

test.each(['-430', '−430', '– 430 m'])('reads %j as below sea level', (typed) => {
  expect(parseAltitude(typed, METRIC)).toEqual({ value: -430 });
});

test.each(['5000 ft', '5,000 feet', "5000'"])('reads %j in feet on a metric phone', (typed) => {
  expect(parseAltitude(typed, METRIC)).toEqual({ value: 1524 });
});

test('reads a bare number in the chosen unit', () => {
  expect(parseAltitude('5000', FEET)).toEqual({ value: 1524 });
});

test('lets typed metres outrank a setting of feet', () => {
  expect(parseAltitude('1524 m', FEET)).toEqual({ value: 1524 });
});

test('does not guess what the point in 1.524 means', () => {
  expect(parseAltitude('1.524', METRIC).problem).toMatch(/thousands or decimals/);
});

test.each(['', 'abc', '15 24', '1,5,24', '1e3', '2 km', '--5'])(
  'asks for a number instead of %j',
  (typed) => {
    expect(parseAltitude(typed, METRIC).problem).toMatch(/^Type a number/);
  },
);

test.each([-500, 9000])('accepts the limit of %d m', (limit) => {
  expect(parseAltitude(String(limit), METRIC)).toEqual({ value: limit });
});

test.each(['-501', '9001'])('names the limits for %s m', (typed) => {
  expect(parseAltitude(typed, METRIC).problem).toBe(
    'The altitude must be between −500 m and 9,000 m.',
  );
});

test('reads back any altitude that the app writes', () => {
  assert(
    property(integer({ min: -499, max: 8999 }), constantFrom(METRIC, FEET), (metres, units) => {
      expect(parseAltitude(formatLength(metres, units), METRIC).value).toBeNear(metres, 0.16);
    }),
    { seed: 1 },
  );
});

test('gives any text a number or a problem', () => {
  assert(
    property(string({ unit: constantFrom(..."0159.,' -mft") }), (typed) => {
      const { value, problem } = parseAltitude(typed, METRIC);
      expect(Number.isFinite(value)).toBe(problem === undefined);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
