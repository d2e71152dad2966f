import { runApp } from '@/test/running-app';

const CRUISE = { seconds: 30, speedMps: 240, pressureHpa: 780 };

async function fly(phone) {
  const app = await runApp({ altitudeM: 11_000, ...phone });
  await app.pass(CRUISE);
  return app;
}

test.each([
  ['70 m/s is no cabin', { speedMps: 70 }, 'calibrated'],
  ['anything faster is a cabin', { speedMps: 71 }, 'gps'],
  ['a large gap between the sensors is no cabin', { altitudeM: 2500 }, 'calibrated'],
])('%s', async (_title, fix, source) => {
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
  ['a cabin outlasts a shorter silence from GPS', 595, 'gps'],
  ['ten minutes without a fix end it', 600, 'uncalibrated'],
])('%s', async (_title, seconds, source) => {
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
