import { array, assert, asyncProperty, constantFrom, double, oneof, record } from 'fast-check';
import { returnToAutomatic, setKnownAltitude } from '@/features/altimeter';
import { pauseHike, resumeHike, startHike, stopHike } from '@/features/hiking';
import { selectFaults } from '@/features/shared';
import { runApp } from '@/test/running-app';
import { takeBackgroundFixes, takeSample, takeWatchedFix } from '../services/samples';

const mostly = (usual, odd) => oneof({ weight: 6, arbitrary: usual }, odd);
const sensed = (min, max) =>
  mostly(double({ min, max, noNaN: true }), constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e300));

const fix = record({
  lat: sensed(46.5, 46.501),
  lon: sensed(7.9, 7.901),
  accuracyM: sensed(1, 20),
  altitudeM: mostly(sensed(2900, 3100), constantFrom(null, 11_000)),
  altitudeAccuracyM: sensed(1, 30),
  speedMps: sensed(0.1, 90),
  datum: constantFrom('seaLevel', 'ellipsoid'),
});

const step = record({
  afterS: mostly(
    constantFrom(0, 0.001, 1, 5, 10),
    constantFrom(-1, -30, -86_400, 700, 86_400, 3e7),
  ),
  fixAgeS: mostly(constantFrom(0, 1), constantFrom(-3600, 35, 900, 3600, NaN)),
  pressureHpa: mostly(sensed(699, 701), constantFrom(undefined, 250, 1100)),
  fix,
  deliver: constantFrom(takeWatchedFix, (only) => takeBackgroundFixes([only])),
  action: mostly(
    constantFrom(null),
    constantFrom(startHike, pauseHike, resumeHike, stopHike, returnToAutomatic, () =>
      setKnownAltitude(9000),
    ),
  ),
});

async function take(app, { afterS, fixAgeS, pressureHpa, fix, deliver, action }) {
  app.phone.now += afterS * 1000;
  await app.store.dispatch(takeSample({ now: app.phone.now, pressureHpa }));
  await app.store.dispatch(deliver({ ...fix, ts: app.phone.now - fixAgeS * 1000 }));
  if (action) await app.store.dispatch(action());
}

const steps = array(step, { minLength: 40, maxLength: 120 });

test('no stream of samples gives an exception or a reading that is not finite', () =>
  assert(
    asyncProperty(steps, async (stream) => {
      const app = await runApp({ isPro: true });
      for (const next of stream) {
        await take(app, next);
        const { hike, ...shown } = app.shown();
        const numbers = Object.values({ ...shown, ...hike }).filter(
          (value) => typeof value === 'number',
        );

        expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 60 },
  ));

test('whatever a stream of samples stores can be read back', () =>
  assert(
    asyncProperty(steps, async (stream) => {
      const app = await runApp();
      for (const next of stream) await take(app, next);
      const whileSaving = app.select(selectFaults);

      await app.relaunch();

      expect([...whileSaving, ...app.select(selectFaults)]).toEqual([]);
    }),
    { seed: 2, numRuns: 40 },
  ));
