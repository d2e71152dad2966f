import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { weekOutlook } from '../src/glow/outlook';
import { hourly, sky, valleyAir } from './support/weather';

const RIGI = { lat: 47.06, lon: 8.49, timeZone: 'Europe/Zurich', viewpointM: 1800, valleyM: 400 };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const CLEAR_SKY = sky({ highCloudPct: 0 });
const DRY_AIR = valleyAir({ cloudTopM: 0 });

function week({ now = '2025-10-21T12:00Z', skyAt = () => sky(), airAt = () => DRY_AIR, ...place }) {
  const nowMs = Date.parse(now);
  const forecast = { skies: hourly(nowMs, skyAt), valleyAir: hourly(nowMs, airAt) };
  return weekOutlook({ ...RIGI, ...place, ...forecast }, nowMs);
}

test("starts on the destination's today, on either side of the date line", () => {
  const now = '2025-10-21T10:30Z';

  const [kiritimati] = week({ now, lat: 1.9, lon: -157.4, timeZone: 'Pacific/Kiritimati' });
  const [pagoPago] = week({ now, lat: -14.3, lon: -170.7, timeZone: 'Pacific/Pago_Pago' });

  assert.deepEqual([kiritimati.date, pagoPago.date], ['2025-10-22', '2025-10-20']);
});

test("follows the destination's clock back by an hour", () => {
  const [saturday, sunday] = week({ now: '2025-10-25T12:00Z' });

  assert.match(saturday.bestTime, /^07:/);
  assert.match(sunday.bestTime, /^06:/);
});

test('picks the sunset when only the evening has high cloud', () => {
  const [today] = week({ skyAt: (time) => (time.getUTCHours() > 12 ? sky() : CLEAR_SKY) });

  assert.deepEqual([today.seaCloudsPct, today.sunriseGlowPct, today.sunsetGlowPct], [0, 14, 95]);
  assert.equal(today.bestTime, '18:27');
  assert.equal(
    today.summary,
    'A colourful sunset is likely, because there should be high cloud for the setting sun to light up.',
  );
});

test("gives each sight its own time, on the destination's clock", () => {
  const [today] = week({});

  const times = today.moments.map(({ sight, at }) => [sight, at.replace(/:\d\d\+/, '+')]);
  assert.deepEqual(times, [
    ['sunrise', '2025-10-21T07:32+02:00'],
    ['sunset', '2025-10-21T18:27+02:00'],
    ['seaOfClouds', '2025-10-21T07:52+02:00'],
  ]);
});

test("explains a sight that is not the day's best", () => {
  const [today] = week({ skyAt: (time) => (time.getUTCHours() < 12 ? sky() : CLEAR_SKY) });

  const sunset = today.moments.find(({ sight }) => sight === 'sunset');
  assert.match(sunset.summary, /^A colourful sunset is unlikely/);
});

test("ends a day at the destination's midnight, also when its clock changes", () => {
  const [saturday, sunday] = week({ now: '2025-10-25T12:00Z' });

  assert.equal(saturday.endsAt, '2025-10-26T00:00:00+02:00');
  assert.equal(sunday.endsAt, '2025-10-27T00:00:00+01:00');
});

test('waits for the hour when the summit comes out of the cloud', () => {
  const airAt = (time) => valleyAir({ cloudTopM: time.getUTCHours() < 8 ? 2000 : 1000 });

  const [today] = week({ skyAt: () => CLEAR_SKY, airAt });

  assert.match(today.bestTime, /^09:5/);
  assert.match(today.summary, /^A sea of clouds is likely/);
});

test('reads the rain at a 16:27 UTC sunset from the sum that ends at 17:00', () => {
  const [today] = week({ skyAt: (time) => sky({ precipMm: time.getUTCHours() === 17 ? 2 : 0 }) });

  assert.equal(today.sunsetGlowPct, 0);
});

test('names no best time on a day of rain, and says why', () => {
  const [today] = week({ skyAt: () => sky({ precipMm: 3 }) });

  assert.equal(today.bestTime, null);
  assert.match(today.summary, /rain or snow/);
});

test('leaves a day without data unscored', () => {
  const [today] = week({ skyAt: () => undefined, airAt: () => undefined });

  assert.deepEqual(
    [today.seaCloudsPct, today.sunriseGlowPct, today.sunsetGlowPct],
    [null, null, null],
  );
  assert.match(today.summary, /too little data/);
});

test('explains the polar night', () => {
  const [today] = week({ ...TROMSO, now: '2025-12-21T12:00Z' });

  assert.equal(today.bestTime, null);
  assert.match(today.summary, /sun stays below the horizon/);
});

test('explains the midnight sun', () => {
  const [today] = week({ ...TROMSO, now: '2025-06-21T12:00Z' });

  assert.equal(today.sunsetGlowPct, null);
  assert.match(today.summary, /sun stays up/);
});

test('still finds a sea of clouds under the midnight sun', () => {
  const [today] = week({ ...TROMSO, now: '2025-06-21T12:00Z', airAt: () => valleyAir() });

  assert.deepEqual([today.seaCloudsPct, today.bestTime], [95, '06:00']);
});

test('gives seven days in a row of whole percentages, for any sky, place and date', () => {
  const pct = fc.option(fc.integer({ min: 0, max: 100 }));
  const anySky = fc.record({ lowCloudPct: pct, midCloudPct: pct, highCloudPct: pct }).map(sky);
  const anyPlace = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
    viewpointM: fc.option(fc.integer({ min: -400, max: 8849 })),
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  });
  const anyDate = fc.date({ min: new Date('2025'), max: new Date('2035'), noInvalidDate: true });

  const property = fc.property(anySky, anyPlace, anyDate, (someSky, place, date) => {
    const days = week({
      ...place,
      now: date.toISOString(),
      skyAt: () => someSky,
      airAt: () => valleyAir(),
    });

    const daysAhead = days.map((day) => (Date.parse(day.date) - Date.parse(days[0].date)) / 864e5);
    assert.deepEqual(daysAhead, [0, 1, 2, 3, 4, 5, 6]);
    for (const score of days.flatMap((day) => [
      day.seaCloudsPct,
      day.sunriseGlowPct,
      day.sunsetGlowPct,
    ])) {
      assert.match(String(score), /^(null|\d\d?)$/);
    }
  });
  fc.assert(property, { seed: 1 });
});
