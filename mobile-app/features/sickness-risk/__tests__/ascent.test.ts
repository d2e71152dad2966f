import { returnToAutomatic, setKnownAltitude } from '@/features/altimeter';
import { runApp } from '@/test/running-app';
import { selectAssessment } from '../risk-slice';
import { answerYesterday } from '../services/risk-service';

async function glance(app, hoursLater, atM) {
  await app.relaunch({ hoursLater, atM });
  await app.pass({ seconds: 10 });
}

async function firstGlance(altitudeM) {
  const app = await runApp({ altitudeM });
  await app.pass({ seconds: 10 });
  return app;
}

const assessed = (ascentM, isAssumed) => ({ ascentM: expect.closeTo(ascentM, -1), isAssumed });

describe('the altitude 24 h ago', () => {
  test('is assumed to be sea level on a fresh install', async () => {
    expect((await firstGlance(3000)).select(selectAssessment)).toMatchObject(assessed(3000, true));
  });

  test('is the earlier record when that is nearer in time', async () => {
    const app = await firstGlance(2000);
    await glance(app, 10, 2600);

    await glance(app, 16, 3000);

    expect(app.select(selectAssessment)).toMatchObject(assessed(1000, false));
  });

  test('is the later record when that is nearer in time', async () => {
    const app = await firstGlance(2000);
    await glance(app, 10, 2600);

    await glance(app, 22, 3000);

    expect(app.select(selectAssessment)).toMatchObject(assessed(400, false));
  });

  test.each([
    [35.9, false],
    [36.1, true],
    [40 * 24, true],
  ])(
    'after a gap of %d h is the last altitude known, and assumed: %p',
    async (hours, isAssumed) => {
      const app = await firstGlance(2000);

      await glance(app, hours, 3000);

      expect(app.select(selectAssessment)).toMatchObject(assessed(1000, isAssumed));
    },
  );

  test('is the user’s answer, also after a restart', async () => {
    const app = await firstGlance(3000);
    await app.dispatch(answerYesterday(2700));

    await glance(app, 23, 3000);

    expect(app.select(selectAssessment)).toMatchObject(assessed(300, false));
  });

  test('is the record rather than the answer, once there is one', async () => {
    const app = await firstGlance(3000);
    await glance(app, 5, 3000);
    await app.dispatch(answerYesterday(1000));

    await glance(app, 20, 3200);

    expect(app.select(selectAssessment)).toMatchObject(assessed(200, false));
  });

  test('ignores records and an answer dated in the future', async () => {
    const app = await firstGlance(2000);
    await app.dispatch(answerYesterday(2000));

    await glance(app, -24, 3000);

    expect(app.select(selectAssessment)).toMatchObject({
      ...assessed(3000, true),
      knownAscentM: 0,
    });
  });
});

describe('having been here yesterday', () => {
  async function runHere(air) {
    const app = await runApp({ altitudeM: 3000, ...air });
    await app.dispatch(answerYesterday(null));
    return app;
  }

  test('ascent counts from the lowest point, not each up', async () => {
    const app = await runHere();

    for (const upM of [0, 200, -300, 250]) {
      await app.pass({ minutes: 10, everyS: 5, upM, speedMps: 1 });
    }

    expect(app.shown().ascentM).toBeNear(250, 10);
  });

  test('a climb in warm air counts in full', async () => {
    const app = await runHere({ warmerC: 15 });
    await app.pass({ minutes: 5, everyS: 5 });

    await app.pass({ minutes: 120, everyS: 10, upM: 1000, speedMps: 1 });

    expect(app.shown().ascentM).toBeNear(1000, 5);
  });

  test('a first calibration after two hours without one is not ascent', async () => {
    const app = await runHere({ seaLevelHpa: 1035 });
    await app.pass({ minutes: 120, everyS: 60, fix: null });

    await app.pass({ minutes: 5, everyS: 5 });

    expect(app.shown().ascentM).toBeLessThan(1);
  });

  test('GPS overruling a settled calibration is not ascent', async () => {
    const app = await runHere();
    await app.pass({ minutes: 8, everyS: 5, fix: { altitudeM: 2750 } });

    await app.pass({ minutes: 20, everyS: 5 });

    expect(app.shown()).toMatchObject({
      altitudeM: expect.closeTo(3000, -1),
      ascentM: expect.closeTo(0, -1),
    });
  });

  test('a known altitude is not ascent', async () => {
    const app = await runHere();
    await app.pass({ minutes: 90, everyS: 10 });

    await app.dispatch(setKnownAltitude(3150));

    expect(app.shown().ascentM).toBeLessThan(1);
  });

  test('GPS taking back over from a known altitude is not ascent', async () => {
    const app = await runHere();
    await app.pass({ seconds: 10 });
    await app.dispatch(setKnownAltitude(2850));

    await app.pass({ minutes: 45, everyS: 5 });

    expect(app.shown().ascentM).toBeLessThan(10);
  });

  test.each([
    ['typed again', setKnownAltitude(3000)],
    ['withdrawn', returnToAutomatic()],
  ])('a mistyped altitude that was %s leaves no ascent next morning', async (_name, mend) => {
    const app = await runHere();
    await app.pass({ minutes: 5, everyS: 5 });
    await app.dispatch(setKnownAltitude(300));
    await app.pass({ minutes: 3, everyS: 5 });
    await app.dispatch(mend);

    await app.relaunch({ hoursLater: 12 });
    await app.pass({ minutes: 5, everyS: 5 });

    expect(app.shown().ascentM).toBeLessThan(1);
  });

  test('a mistyped altitude that is mended hours later is not ascent', async () => {
    const app = await runHere({ locationAccess: 'refused' });
    await app.pass({ seconds: 1 });
    await app.dispatch(setKnownAltitude(300));
    await app.pass({ minutes: 2 });

    await glance(app, 3, 3000);
    await app.dispatch(setKnownAltitude(3000));

    expect(app.shown().ascentM).toBeLessThan(1);
  });

  test.each([
    ['vague', { altitudeM: 2000, accuracyM: 1500 }],
  ])('without a barometer, first fixes that are %s are not ascent', async (_name, fix) => {
    const app = await runHere({ barometerAccess: 'missing' });
    await app.pass({ minutes: 2, fix });

    await app.pass({ minutes: 5 });

    expect(app.shown().ascentM).toBeLessThan(10);
  });

  test('a known altitude without a barometer is not ascent', async () => {
    const app = await runHere({ barometerAccess: 'missing' });
    await app.pass({ minutes: 2 });

    await app.dispatch(setKnownAltitude(3150));

    expect(app.shown().ascentM).toBeLessThan(1);
  });
});
