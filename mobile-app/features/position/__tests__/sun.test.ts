import { runApp } from '@/test/running-app';
import { selectSunTexts } from '../position-texts';
import { sunDay } from '../utils/sun';

const TROMSO = { lat: 69.6492, lon: 18.9553 };

// The expected times were computed with PyEphem.
test.each([
  [
    'the Alps',
    46.5582,
    7.9811,
    '2027-06-21T00:00+02:00',
    '2027-06-21T03:34:52Z',
    '2027-06-21T19:24:49Z',
  ],
  [
    'the day the clocks change',
    46.5582,
    7.9811,
    '2027-03-28T00:00+01:00',
    '2027-03-28T05:16:10Z',
    '2027-03-28T17:51:06Z',
  ],
  [
    'the date line',
    1.8721,
    -157.4278,
    '2027-01-01T00:00+14:00',
    '2026-12-31T16:32:19Z',
    '2027-01-01T04:33:27Z',
  ],
  [
    'a sunset after midnight',
    64.1466,
    -21.9426,
    '2027-06-21T00:00Z',
    '2027-06-21T02:55:18Z',
    '2027-06-21T00:03:34Z',
  ],
])(
  'sunrise and sunset are right to a minute for %s',
  (_name, lat, lon, dayStart, sunrise, sunset) => {
    const { sunrises, sunsets } = sunDay({ lat, lon }, Date.parse(dayStart));

    expect(sunrises[0]).toBeNear(Date.parse(sunrise), 60_000);
    expect(sunsets[0]).toBeNear(Date.parse(sunset), 60_000);
  },
);

test.each([
  ['2027-06-21T12:00+02:00', 'The sun stays up all day', TROMSO],
  ['2027-12-21T12:00+01:00', 'The sun stays down all day', TROMSO],
  ['2027-06-21T20:00+02:00', 'Sunset in 1 h 24 min', {}],
  ['2027-06-20T23:00+02:00', 'Sunrise in 6 h 34 min', {}],
])('at %s the dashboard says "%s"', async (time, caption, place) => {
  const app = await runApp({ now: Date.parse(time), ...place });

  await app.pass({ seconds: 1 });

  expect(app.select(selectSunTexts).caption).toBe(caption);
});
