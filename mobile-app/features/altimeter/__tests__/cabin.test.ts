import { runApp } from '@/test/running-app';

const CRUISE = { seconds: 30, speedMps: 240, pressureHpa: 780 };

async function fly(phone) {
  const app = await runApp({ altitudeM: 11_000, ...phone });
  await app.pass(CRUISE);
  return app;
}

test.each([
  [{ speedMps: 70 }, 'calibrated'],
  [{ speedMps: 71 }, 'gps'],
  [{ altitudeM: 1995 }, 'calibrated'],
  [{ altitudeM: 2005 }, 'gps'],
])('at a pressure altitude of 1,000 m, a fix with %j makes the source %s', async (fix, source) => {
  const app = await runApp({ altitudeM: 1000 });

  await app.pass({ seconds: 1, fix });

  expect(app.shown().source).toBe(source);
});

test('an airliner shows its own altitude, and the cabin’s oxygen and risk', async () => {
  expect((await fly()).shown()).toMatchObject({
    altitudeM: 11_000,
    oxygenPct: expect.closeTo(16.09),
    risk: 'none',
  });
});

test('without a barometer, the cabin’s oxygen and risk are unknown', async () => {
  expect((await fly({ barometerAccess: 'missing' })).shown()).toMatchObject({
    oxygenPct: null,
    risk: null,
  });
});

test.each([
  [595, 'gps'],
  [600, 'uncalibrated'],
])('after %d s without a fix the source is %s', async (seconds, source) => {
  const app = await fly();

  await app.pass({ ...CRUISE, seconds, everyS: 5, fix: null });

  expect(app.shown().source).toBe(source);
});

test('a fix on the ground ends it', async () => {
  const app = await fly();

  await app.relaunch({ hoursLater: 0.1, atM: 400 });
  await app.pass({ seconds: 1 });

  expect(app.shown()).toMatchObject({ altitudeM: 400, source: 'calibrated' });
});
