import { runApp } from '@/test/running-app';
import { selectOxygenTile, selectTrustText } from '../altimeter-texts';

/** Twenty seconds with a receiver whose first fix is 30 m high. */
async function glance(app) {
  for (let second = 0; second < 20; second++) {
    const altitudeM = app.mountain.altitudeM + 30 * Math.exp(-second / 5);
    await app.pass({ seconds: 1, fix: { altitudeM } });
  }
}

test.each([
  ['with', 'granted'],
  ['without', 'missing'],
])(
  '%s a barometer, a waking receiver’s first fixes leave no trace',
  async (_with, barometerAccess) => {
    const app = await runApp({ altitudeM: 2000, seaLevelHpa: 1025, barometerAccess });
    await glance(app);

    await app.relaunch({ hoursLater: 3, atM: 2600 });
    await glance(app);

    expect(app.shown().altitudeM).toBeNear(2600, 2);
  },
);

test('each glance builds on the ones before', async () => {
  const app = await runApp();
  await glance(app);
  const firstErrorM = app.shown().errorM;

  for (let count = 0; count < 3; count++) {
    await app.relaunch({ hoursLater: 1 / 6 });
    await glance(app);
  }

  expect(app.shown().errorM).toBeLessThan(0.7 * firstErrorM);
});

test('a GPS height that lags in a cable car does not drag the altitude down', async () => {
  const app = await runApp({ altitudeM: 1000 });
  await app.pass({ minutes: 10, everyS: 5 });

  for (let second = 0; second < 30; second++) {
    const fix = { altitudeM: app.mountain.altitudeM - 15 };
    await app.pass({ seconds: 1, upM: 5, speedMps: 8, fix });
  }

  expect(app.shown().altitudeM).toBeNear(1150, 1);
});

test('without a barometer, a restart shows the last altitude, risk and oxygen with their age', async () => {
  const app = await runApp({ altitudeM: 5200, barometerAccess: 'missing' });
  await app.pass({ seconds: 20 });
  await app.setInFront(false);

  await app.relaunch({ hoursLater: 2 });

  expect(app.shown()).toMatchObject({ altitudeM: 5200, risk: 'high' });
  expect(app.select(selectTrustText)).toMatch(/2 h old$/);
  expect(app.select(selectOxygenTile)).toMatchObject({ value: '10.8%', isStale: true });
});
