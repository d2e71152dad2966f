import { runApp } from '@/test/running-app';
import { selectContradictingAltitude, selectKnownAltitudeLife } from '../calibration-selectors';
import { returnToAutomatic, setKnownAltitude } from '../services/known-altitude-service';

/** GPS says 1,500 m, and the user types 1,524. */
async function runWithKnownAltitude(phone) {
  const app = await runApp({ altitudeM: 1500, ...phone });
  await app.pass({ seconds: 30 });
  await app.dispatch(setKnownAltitude(1524));
  return app;
}

test('it is shown exactly', async () => {
  expect((await runWithKnownAltitude()).shown().altitudeM).toBe(1524);
});

test('it survives a kill straight after', async () => {
  const app = await runWithKnownAltitude();

  await app.relaunch();
  await app.pass({ seconds: 5 });

  expect(app.shown().altitudeM).toBe(1524);
});

test('it holds still while GPS first calibrates beneath it', async () => {
  const app = await runApp({ altitudeM: 2000, seaLevelHpa: 1028 });
  await app.pass({ seconds: 5, fix: null });
  await app.dispatch(setKnownAltitude(2000));

  await app.pass({ seconds: 60 });

  expect(app.shown().altitudeM).toBe(2000);
});

test.each([
  ['it outweighs GPS for half an hour', { minutes: 29 }, 1524],
  ['a good fix ends it after half an hour', { minutes: 31 }, 1500],
  ['it lasts longer while no good fix comes', { minutes: 120, fix: null }, 1524],
  ['it outweighs GPS for 100 m of height', { minutes: 5, upM: 99, speedMps: 1 }, 1623],
  ['a good fix ends it after 100 m of height', { minutes: 5, upM: 101, speedMps: 1 }, 1601],
])('%s', async (_title, stage, shownM) => {
  const app = await runWithKnownAltitude();

  await app.pass({ everyS: 5, ...stage });

  expect(app.shown().altitudeM).toBeNear(shownM, 1);
});

test('going back to automatic brings back what GPS had taught, even without a signal', async () => {
  const app = await runApp({ altitudeM: 2000, seaLevelHpa: 1028 });
  await app.pass({ minutes: 5, everyS: 5 });
  await app.pass({ minutes: 1, fix: null });
  await app.dispatch(setKnownAltitude(200));

  await app.dispatch(returnToAutomatic());

  expect(app.shown()).toMatchObject({ altitudeM: expect.closeTo(2000, 0), source: 'calibrated' });
});

test.each([
  ['without a barometer it corrects GPS for 12 h', 11.9, 1524],
  ['without a barometer it ends after 12 h', 12, 1500],
])('%s', async (_title, hoursLater, shownM) => {
  const app = await runWithKnownAltitude({ barometerAccess: 'missing' });

  await app.relaunch({ hoursLater });
  await app.pass({ seconds: 1 });

  expect(app.shown().altitudeM).toBeCloseTo(shownM);
});

test('the screen says when it stops outweighing GPS', async () => {
  const app = await runWithKnownAltitude();

  expect(app.select(selectKnownAltitudeLife)).toMatch(/^It outweighs GPS until 15:02/);
});

test.each([
  ['one within 200 m of the ± is taken unasked', 2430, false],
  ['feet typed for metres are asked about', 6726, true],
])('at 2,000 ±233 m with no GPS, %s', async (_title, typedM, isAsked) => {
  const app = await runApp({ altitudeM: 2000 });
  await app.pass({ seconds: 1, fix: null });

  expect(app.select((state) => selectContradictingAltitude(state, typedM) !== null)).toBe(isAsked);
});
