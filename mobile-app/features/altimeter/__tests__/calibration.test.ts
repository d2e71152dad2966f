import { runApp } from '@/test/running-app';
import { selectTrustText } from '../altimeter-texts';
import { selectReferenceTile } from '../calibration-selectors';

test.each([
  ['a fix of 15 m calibrates', { accuracyM: 15 }, 'calibrated'],
  ['a worse fix does not calibrate', { accuracyM: 15.1 }, 'uncalibrated'],
  ['a fix with no accuracy does not calibrate', { accuracyM: null }, 'uncalibrated'],
  ['a fix with no height does not calibrate', { altitudeM: null }, 'uncalibrated'],
  [
    'a fix whose height is not rated does not calibrate',
    { altitudeAccuracyM: null },
    'uncalibrated',
  ],
])('%s', async (_title, fix, source) => {
  const app = await runApp();

  await app.pass({ seconds: 1, fix });

  expect(app.shown().source).toBe(source);
});

test('good fixes find the pressure at sea level', async () => {
  const app = await runApp({ altitudeM: 500, seaLevelHpa: 985 });

  await app.pass({ seconds: 5 });

  expect(app.select(selectReferenceTile).value).toBe('985.0');
});

test('a climb in warm air teaches the stretch, which then holds without GPS', async () => {
  const app = await runApp({ altitudeM: 1000, warmerC: 15 });
  await app.pass({ minutes: 30, everyS: 5, upM: 600, speedMps: 1 });

  await app.pass({ minutes: 30, everyS: 5, upM: 600, speedMps: 1, fix: null });

  expect(app.shown().altitudeM).toBeNear(2200, 5);
});

test('falling pressure does not lift a tent', async () => {
  const app = await runApp({ altitudeM: 2000 });

  await app.pass({ minutes: 180, everyS: 10, weatherHpa: -3 });

  expect(app.shown().altitudeM).toBeNear(2000, 3);
});

test('a sharp fix moves the altitude further than a vague one', async () => {
  async function pullOf(accuracyM) {
    const app = await runApp({ altitudeM: 1000 });
    await app.pass({ minutes: 5, everyS: 5 });
    await app.pass({ seconds: 40, fix: { altitudeM: 1005, accuracyM } });
    return app.shown().altitudeM - 1000;
  }

  expect(await pullOf(3)).toBeGreaterThan(3 * (await pullOf(15)));
});

describe('GPS that is 200 m off', () => {
  test.each([
    {
      title: 'is held off for about as long as it had agreed',
      agreedMin: 5,
      disagreedMin: 4.5,
      shownM: 1000,
    },
    {
      title: 'wins once it has disagreed for longer',
      agreedMin: 5,
      disagreedMin: 5.5,
      shownM: 1200,
    },
    {
      title: 'is held off for 14 minutes after a long agreement',
      agreedMin: 60,
      disagreedMin: 14,
      shownM: 1000,
    },
    { title: 'wins after 15 minutes at most', agreedMin: 60, disagreedMin: 15, shownM: 1200 },
  ])('$title', async ({ agreedMin, disagreedMin, shownM }) => {
    const app = await runApp({ altitudeM: 1000 });
    await app.pass({ minutes: agreedMin, everyS: 5 });

    await app.pass({ minutes: disagreedMin, everyS: 5, fix: { altitudeM: 1200 } });

    expect(app.shown().altitudeM).toBeNear(shownM, 2);
  });
});

describe('the ±', () => {
  async function runSettled(air) {
    const app = await runApp({ altitudeM: 2000, ...air });
    await app.pass({ minutes: 20, everyS: 5 });
    return app;
  }

  test('is under 10 m once settled', async () => {
    expect((await runSettled()).shown().errorM).toBeLessThan(10);
  });

  test.each([
    ['starts wide, since first fixes can be far off', 1, 53],
    ['narrows within a glance', 20, 18],
  ])('%s', async (_title, seconds, errorM) => {
    const app = await runApp();

    await app.pass({ seconds });

    expect(app.shown().errorM).toBeNear(errorM, 2);
  });

  test('widens towards GPS that keeps disagreeing', async () => {
    const app = await runSettled();

    await app.pass({ minutes: 7, everyS: 5, fix: { altitudeM: 2200 } });

    expect(app.shown().errorM).toBeGreaterThan(100);
  });

  test('widens to cover three hours of weather without GPS', async () => {
    const app = await runSettled();

    await app.pass({ minutes: 180, everyS: 60, weatherHpa: -3, fix: null });

    expect(app.shown().altitudeM).toBeNear(2000, app.shown().errorM);
  });

  test('widens to cover a climb in cold air without GPS', async () => {
    const app = await runSettled({ warmerC: -15 });

    await app.pass({ minutes: 10, everyS: 5, upM: 1000, fix: null });

    expect(app.shown().altitudeM).toBeNear(3000, app.shown().errorM);
  });
});

describe('after a restart without GPS', () => {
  async function restart(hoursLater) {
    const app = await runApp({ altitudeM: 2000, seaLevelHpa: 1030 });
    await app.pass({ seconds: 5 });
    await app.relaunch({ hoursLater });
    await app.pass({ seconds: 1, fix: null });
    return app;
  }

  test('the calibration still applies', async () => {
    expect((await restart(2)).shown().altitudeM).toBeNear(2000, 1);
  });

  test('the calibration shows its age', async () => {
    expect((await restart(2)).select(selectTrustText)).toMatch(/calibrated by GPS 2 h ago$/);
  });

  test('a calibration from three days ago has expired', async () => {
    expect((await restart(72)).shown().source).toBe('uncalibrated');
  });

  test('a calibration dated in the future has expired', async () => {
    expect((await restart(-24)).shown().source).toBe('uncalibrated');
  });
});
