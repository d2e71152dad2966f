import { pressureAltitudeM } from '@/features/altimeter';
import { createRandom } from '../random';
import { simulate } from '../simulate';
import { rootMeanSquare } from '../statistics';

const SKY = { wanderM: 10, straysPerHour: 0, strayM: 0, accuracyM: 5, heightAccuracyM: 4 };

function climb({ seed = 'seed', seaLevelC = 15, minutes = 5, sky = SKY } = {}) {
  const stages = [{ minutes, toM: 1000, speedMps: 1, sky }];
  const trip = { fromM: 0, seaLevelC, weatherHpaPerHour: 0, hasBarometer: true, stages };
  return simulate(trip, createRandom(seed));
}

test('the same seed gives the same trip', () => {
  expect(climb({ seed: 'one' })).toEqual(climb({ seed: 'one' }));
});

test('another seed gives another trip', () => {
  expect(climb({ seed: 'one' })).not.toEqual(climb({ seed: 'two' }));
});

test('air that is 15 °C warmer hides a twentieth of a climb from the barometer', () => {
  const topM = (seaLevelC) => pressureAltitudeM(climb({ seaLevelC }).at(-1).pressureHpa);

  expect(topM(15) - topM(30)).toBeNear(50, 2);
});

test('GPS wanders as much as its sky says', () => {
  const errorsM = climb({ minutes: 300 }).map(({ gpsAltM, trueM }) => gpsAltM - trueM);

  expect(rootMeanSquare(errorsM)).toBeNear(SKY.wanderM, 1.5);
});
