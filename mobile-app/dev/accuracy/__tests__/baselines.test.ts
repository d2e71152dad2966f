import { standardPressureHpa } from '@/features/altimeter';
import { createPeer } from '../peer';
import { createPlainGps } from '../plain-gps';
import { rowsOf } from './rows';

const shownLast = (createBaseline, rows) => rows.map(createBaseline()).at(-1);

const endingWith = (change) => rowsOf(10, (t) => (t === 9 ? change : {}));

test('plain GPS shows the height of the last good fix', () => {
  expect(shownLast(createPlainGps, endingWith({ gpsAltM: 1080 }))).toBeCloseTo(1080);
});

test('plain GPS passes over a poor fix', () => {
  const rows = endingWith({ gpsAltM: 1080, accuracyM: 40 });

  expect(shownLast(createPlainGps, rows)).toBeCloseTo(1000);
});

test.each([
  ['plain GPS', createPlainGps],
  ['the peer', createPeer],
])('%s follows the barometer while there is no fix', (_name, createBaseline) => {
  const rows = [...rowsOf(10), { t: 50, pressureHpa: standardPressureHpa(1030) }];

  expect(shownLast(createBaseline, rows)).toBeCloseTo(1030);
});

test('the peer shows nothing before its fourth fix', () => {
  expect(rowsOf(4).map(createPeer())).toEqual([null, null, null, expect.closeTo(1000)]);
});

test('a fix pulls the peer only part of the way to the mean of four', () => {
  const meanAboveM = 100;
  const pullAtTwoMetresOfError = 0.064;
  const rows = endingWith({ gpsAltM: 1000 + 4 * meanAboveM });

  expect(shownLast(createPeer, rows)).toBeNear(1000 + pullAtTwoMetresOfError * meanAboveM, 0.1);
});

test('the peer starts afresh from GPS after two hours', () => {
  const later = rowsOf(4, (t) => ({ t: t + 3 * 3600, gpsAltM: 1050 }));

  expect(shownLast(createPeer, [...rowsOf(10), ...later])).toBeCloseTo(1050);
});
