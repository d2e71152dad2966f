import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreGlow } from '../src/glow/glow-score';
import { sky, valleyAir } from './support/weather';

const scoreSky = (overrides) => scoreGlow(sky(overrides), undefined, 1800);
const GROUND_FOG = sky({ lowCloudPct: 100, visibilityM: 200 });

test('is at its best with 30 to 70% of high cloud', () => {
  assert.equal(scoreSky({ highCloudPct: 30 }).pct, 95);
  assert.equal(scoreSky({ highCloudPct: 70 }).pct, 95);
});

for (const [when, overrides, score] of [
  ['under a clear sky', { highCloudPct: 0 }, { pct: 14, hindrance: 'emptySky' }],
  ['under an overcast', { midCloudPct: 100 }, { pct: 10, hindrance: 'overcast' }],
  ['under low cloud', { lowCloudPct: 90 }, { pct: 0, hindrance: 'lowCloud' }],
  ['in haze', { visibilityM: 2000 }, { pct: 19, hindrance: 'haze' }],
  ['in rain', { precipMm: 1 }, { pct: 0, hindrance: 'rain' }],
]) {
  test(`is ${score.pct}% ${when}`, () => {
    assert.deepEqual(scoreSky(overrides), score);
  });
}

test('loses nothing to fog that lies below the viewpoint', () => {
  assert.equal(scoreGlow(GROUND_FOG, valleyAir({ cloudTopM: 1000 }), 1800).pct, 95);
});

test('still counts low cloud when a second layer of it lies overhead', () => {
  const air = valleyAir({ cloudTopM: 1000 });
  air.layers.find((layer) => layer.heightM === 3000).humidityPct = 100;

  assert.deepEqual(scoreGlow(GROUND_FOG, air, 1800), { pct: 0, hindrance: 'lowCloud' });
});

test('is 0 on the valley floor under that fog', () => {
  assert.equal(scoreGlow(GROUND_FOG, valleyAir({ cloudTopM: 1000 }), 400).pct, 0);
});

test('is 0 on a summit inside the cloud', () => {
  assert.deepEqual(scoreGlow(sky(), valleyAir({ cloudTopM: 3000 }), 1800), {
    pct: 0,
    hindrance: 'fog',
  });
});

test('does not read missing visibility as none', () => {
  assert.equal(scoreSky({ visibilityM: null }).pct, 95);
});

for (const input of ['lowCloudPct', 'midCloudPct', 'highCloudPct', 'precipMm']) {
  test(`is unknown without ${input}`, () => {
    assert.equal(scoreSky({ [input]: null }), null);
  });
}
