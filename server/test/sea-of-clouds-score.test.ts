import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreSeaOfClouds } from '../src/glow/sea-of-clouds-score';
import { sky, valleyAir } from './support/weather';

const SUMMIT = { viewpointM: 1800, valleyM: 400 };
const scoreAir = (air) => scoreSeaOfClouds(sky(), valleyAir(air), SUMMIT);

test('is at its best over calm valley fog under an inversion', () => {
  assert.equal(scoreAir({ cloudTopM: 1000, lidC: 6, groundWindMps: 1 }).pct, 95);
});

test('is 0 when the cloud swallows the viewpoint', () => {
  assert.deepEqual(scoreAir({ cloudTopM: 2000 }), { pct: 0, hindrance: 'fog' });
});

test('is 0 over a dry valley', () => {
  assert.deepEqual(scoreAir({ cloudTopM: 0 }), { pct: 0, hindrance: 'clearValleys' });
});

test('drops without an inversion', () => {
  assert.deepEqual(scoreAir({ lidC: 0.5 }), { pct: 37, hindrance: 'noInversion' });
});

test('drops in a strong wind', () => {
  assert.deepEqual(scoreAir({ groundWindMps: 9 }), { pct: 10, hindrance: 'wind' });
});

test('is 0 in rain', () => {
  const score = scoreSeaOfClouds(sky({ precipMm: 2 }), valleyAir(), SUMMIT);

  assert.deepEqual(score, { pct: 0, hindrance: 'rain' });
});

test('is 0 less than 300 m above the valley', () => {
  const score = scoreSeaOfClouds(sky(), valleyAir(), { viewpointM: 699, valleyM: 400 });

  assert.deepEqual(score, { pct: 0, hindrance: 'lowViewpoint' });
});

test("is unknown without the viewpoint's height", () => {
  assert.equal(scoreSeaOfClouds(sky(), valleyAir(), { viewpointM: null, valleyM: 400 }), null);
});

for (const [missing, air] of [
  ['wind', { groundWindMps: null }],
  ['low cloud cover', { lowCloudPct: null }],
  [
    'air below the viewpoint',
    { layers: valleyAir().layers.filter((layer) => layer.heightM > 1800) },
  ],
  [
    'air above the viewpoint',
    { layers: valleyAir().layers.filter((layer) => layer.heightM < 1800) },
  ],
]) {
  test(`is unknown without the ${missing}`, () => {
    assert.equal(scoreAir(air), null);
  });
}
