import { assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { loadHikeSummary, startHike, stopHike } from '@/features/hiking';
import { runApp } from '@/test/running-app';
import { selectRecentReadings } from '../altimeter-selectors';
import { returnToAutomatic, setKnownAltitude } from '../services/known-altitude-service';

test('a later calibration rewrites no reading', async () => {
  const app = await runApp({ altitudeM: 1500, seaLevelHpa: 1025 });
  await app.dispatch(startHike());
  await app.pass({ minutes: 10, everyS: 5, fix: { accuracyM: 30 } });
  const before = await app.rows('readings');

  await app.pass({ minutes: 10, everyS: 5 });

  expect((await app.rows('readings')).slice(0, before.length)).toEqual(before);
});

test('a known altitude rewrites no earlier reading', async () => {
  const app = await runApp({ altitudeM: 1500 });
  await app.pass({ minutes: 10, everyS: 5 });
  const before = await app.rows('readings');

  await app.dispatch(setKnownAltitude(1600));

  expect(await app.rows('readings')).toEqual(before);
});

test.each([
  ['withdrawn within 10 minutes is taken out of its readings', 9, returnToAutomatic(), 0],
  ['replaced within 10 minutes is taken out of its readings', 9, setKnownAltitude(1510), 0],
  ['withdrawn later just ends', 11, returnToAutomatic(), 100],
])('a known altitude that is %s', async (_title, minutes, action, offsetM) => {
  const app = await runApp({ altitudeM: 1500 });
  await app.pass({ seconds: 30 });
  await app.dispatch(setKnownAltitude(1600));
  await app.pass({ minutes, everyS: 5 });

  await app.dispatch(action);

  expect((await app.rows('readings')).at(-1).altOffsetM).toBeCloseTo(offsetM);
});

async function hikeWithDetour({ seconds, upM, weatherHpa, barometerAccess, fix }, typedM) {
  const app = await runApp({ altitudeM: 3000, seaLevelHpa: 1022, barometerAccess });
  await app.dispatch(startHike());
  await app.pass({ minutes: 12, everyS: 10 });

  if (typedM !== null) await app.dispatch(setKnownAltitude(typedM));
  await app.pass({ seconds, everyS: 10, upM, speedMps: 1, fix });
  if (typedM !== null) await app.dispatch(returnToAutomatic());

  await app.pass({ minutes: 40, everyS: 20, weatherHpa, fix });
  const { ascentM, altitudeM, hike } = app.shown();
  const { id } = await app.dispatch(stopHike());
  const { altitudes } = await app.dispatch(loadHikeSummary(id));
  const readings = app.select(selectRecentReadings);
  return { ascentM, altitudeM, hike, altitudes, readings, alerts: app.alerts('pressureJump') };
}

test('any known altitude that is withdrawn within 10 minutes leaves no trace', () => {
  const detours = record({
    seconds: integer({ min: 1, max: 59 }).map((tens) => 10 * tens),
    upM: constantFrom(0, 0, -40, 40, 150),
    weatherHpa: constantFrom(0, -3),
    barometerAccess: constantFrom('granted', 'missing'),
    fix: constantFrom(undefined, null),
  });
  const property = asyncProperty(
    detours,
    integer({ min: -500, max: 9000 }),
    async (detour, typedM) => {
      expect(await hikeWithDetour(detour, typedM)).toEqual(await hikeWithDetour(detour, null));
    },
  );

  return assert(property, { seed: 7, numRuns: 20 });
});
