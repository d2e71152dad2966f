import { stopHike } from '@/features/hiking';
import { hike, walk } from '@/test/hiking-app';
import { runApp, START_TS } from '@/test/running-app';

const storedSeconds = async (app) =>
  (await app.rows('readings')).map(({ ts }) => (ts - START_TS) / 1000);

test('a reading is stored soon after opening, then once a minute, and on leaving', async () => {
  const app = await runApp();

  await app.pass({ seconds: 140 });
  await app.setInFront(false);

  expect(await storedSeconds(app)).toEqual([5, 65, 125, 140]);
});

test('a glance’s first good fix is stored, even if it comes after the first reading', async () => {
  const app = await runApp();
  await app.pass({ seconds: 8, fix: null });

  await app.pass({ seconds: 12 });

  expect(await storedSeconds(app)).toEqual([5, 9]);
});

test('a hike stores a reading every 5 s', async () => {
  expect(await storedSeconds(await hike([{ seconds: 17, everyS: 1 }]))).toEqual([1, 6, 11, 16]);
});

test('ten quiet minutes make ten transactions and no other write', async () => {
  const app = await runApp({ altitudeM: 3600 });
  await app.pass({ minutes: 5 });
  const exec = jest.spyOn(app.phone.sql, 'exec');
  const setItem = jest.spyOn(app.adapters.keyValue, 'setItem');

  await app.pass({ minutes: 10 });

  expect(exec.mock.calls.filter(([script]) => script === 'COMMIT')).toHaveLength(10);
  expect(setItem).not.toHaveBeenCalled();
});

test('a reading without a fix has no position', async () => {
  const app = await runApp({ altitudeM: 1000 });

  await app.pass({ seconds: 5, fix: null });

  expect(await app.rows('readings')).toMatchObject([
    { lat: null, lon: null, autoAltM: expect.closeTo(1000, 0) },
  ]);
});

describe('the record', () => {
  async function glanceDaily(app, days) {
    for (let day = 0; day < days; day++) {
      await app.relaunch({ hoursLater: 24 });
      await app.pass({ seconds: 5 });
    }
    await app.relaunch();
  }

  test('keeps the newest 30 days', async () => {
    const app = await runApp();

    await glanceDaily(app, 32);

    expect(await app.rows('readings')).toHaveLength(30);
  });

  test('keeps a hike’s readings for longer', async () => {
    const app = await hike([{ seconds: 5 }]);
    await app.dispatch(stopHike());

    await glanceDaily(app, 32);

    expect(await storedSeconds(app)).toContain(5);
  });

  test('survives two launches with the clock a year ahead', async () => {
    const app = await runApp();
    await glanceDaily(app, 3);

    app.phone.now += 365 * 86_400_000;
    await glanceDaily(app, 1);

    expect(await app.rows('readings')).toHaveLength(4);
  });
});

test('the store keeps a day of readings, one a minute, and the one before them', async () => {
  const app = await hike([walk(26 * 60, { everyS: 30 })]);

  expect(app.select((state) => state.altimeter.recentReadings.length)).toBeNear(1441, 1);
});

test('in the background outside a hike, no sensor, timer or request runs', async () => {
  const app = await runApp();
  await app.pass({ seconds: 1 });
  app.backend.requests.length = 0;

  await app.setInFront(false);
  await app.reconnect();

  expect(Object.keys(app.phone.listeners).sort()).toEqual([
    'backgroundFixes',
    'frontChange',
    'reconnect',
  ]);
  expect([app.phone.isBackgroundGpsOn, app.backend.requests]).toEqual([false, []]);
});
