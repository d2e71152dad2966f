import { runApp } from '@/test/running-app';

test('a height of exactly 0 with a valid accuracy is no height', async () => {
  const app = await runApp({ altitudeM: 3700 });

  await app.pass({ minutes: 5, everyS: 5, speedMps: 20, fix: { altitudeM: 0 } });

  expect(app.shown().altitudeM).toBeNear(3700, 1);
});

describe.each(['seaLevel', 'ellipsoid'])('a frozen height above %s', (datum) => {
  async function climbWithFrozenHeight() {
    const app = await runApp({ altitudeM: 1000 });
    const fix = { datum, altitudeM: datum === 'ellipsoid' ? 1050.4 : 1000 };
    await app.pass({ minutes: 5, everyS: 5, fix });
    await app.pass({ minutes: 30, everyS: 5, upM: 300, speedMps: 1, fix });
    return app;
  }

  test('does not undo a climb', async () => {
    expect((await climbWithFrozenHeight()).shown().altitudeM).toBeNear(1300, 5);
  });

  test('is not recorded as the fix’s height', async () => {
    const readings = await (await climbWithFrozenHeight()).rows('readings');

    expect(readings.at(-1)).toMatchObject({ gpsAltM: null, hasGoodFix: 0 });
  });
});

test('a stuck barometer does not hide the risk', async () => {
  const app = await runApp({ altitudeM: 2000 });

  await app.pass({ minutes: 240, everyS: 30, upM: 1800, speedMps: 0.8, pressureHpa: 795 });

  expect(['moderate', 'high']).toContain(app.shown().risk);
});

test('jammed GPS does not take the altitude along', async () => {
  const app = await runApp({ altitudeM: 2600 });
  await app.pass({ minutes: 15, everyS: 5 });

  await app.pass({ seconds: 60, fix: { lat: 47.9, lon: 8.5, altitudeM: 30 } });

  expect(app.shown().altitudeM).toBeNear(2600, 1);
});

test('where GPS is over 1,000 m below the pressure altitude, the risk goes by the pressure', async () => {
  const app = await runApp({ altitudeM: 5200 });

  await app.pass({ seconds: 20, fix: { altitudeM: 30 } });

  expect(app.shown()).toMatchObject({ altitudeM: expect.closeTo(30), risk: 'high' });
});
