import { runApp } from '@/test/running-app';
import { selectContradictingGpsM } from '../calibration-selectors';
import { returnToAutomatic, setKnownAltitude } from '../services/altimeter-service';

/** GPS says 1,500 m, and the user types 1,524. */
async function runWithKnownAltitude(phone) {
  const app = await runApp({ altitudeM: 1500, ...phone });
  await app.pass({ seconds: 30 });
  await app.dispatch(setKnownAltitude(1524));
  return app;
}

test('it is shown exactly', async () => {
  expect((await runWithKnownAltitude()).shown().altitudeM).toBeCloseTo(1524, 6);
});

test('it survives a kill straight after', async () => {
  const app = await runWithKnownAltitude();

  await app.relaunch();
  await app.pass({ seconds: 5 });

  expect(app.shown().altitudeM).toBeCloseTo(1524, 1);
});

test.each([
  [29, 1524],
  [35, 1500],
])('after %d minutes the altitude is %d m', async (minutes, shownM) => {
  const app = await runWithKnownAltitude();

  await app.pass({ minutes, everyS: 5 });

  expect(app.shown().altitudeM).toBeNear(shownM, 2);
});

test.each([
  [99, 1623],
  [101, 1601],
])('after a climb of %d m the altitude is %d m', async (upM, shownM) => {
  const app = await runWithKnownAltitude();

  await app.pass({ minutes: 5, everyS: 5, upM, speedMps: 1 });
  await app.pass({ minutes: 5, everyS: 5 });

  expect(app.shown().altitudeM).toBeNear(shownM, 2);
});

test('going back to automatic lets GPS decide at once', async () => {
  const app = await runWithKnownAltitude();

  await app.dispatch(returnToAutomatic());
  await app.pass({ seconds: 1 });

  expect(app.shown()).toMatchObject({ altitudeM: 1500, source: 'calibrated' });
});

test.each([
  [11.9, 1524],
  [12, 1500],
])('without a barometer, %d h later the altitude is %d m', async (hoursLater, shownM) => {
  const app = await runWithKnownAltitude({ barometerAccess: 'missing' });

  await app.relaunch({ hoursLater });
  await app.pass({ seconds: 1 });

  expect(app.shown().altitudeM).toBeCloseTo(shownM);
});

test.each([
  [1700, null],
  [1701, 1500],
])('typing %d m is contradicted by a GPS altitude of %p', async (typedM, gpsM) => {
  const app = await runApp({ altitudeM: 1500 });
  await app.pass({ seconds: 1 });

  expect(app.select((state) => selectContradictingGpsM(state, typedM))).toBe(gpsM);
});
