import { setImmediate as pendingWork } from 'node:timers/promises';
import { setKnownAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { selectFaults, selectIsReady } from '@/features/shared';
import { runApp } from '../running-app';
import { evenings, trek } from '../trekking-app';
import { stallStorage } from './broken-storage';

/** Resolves, once the app has stopped waiting, to a way to let SQLite answer. */
async function relaunchStalled(app, options) {
  const release = stallStorage(app);
  const launched = app.relaunch(options);
  await pendingWork();
  await app.pass({ seconds: 2 });
  await app.pass({ seconds: 10 });

  return () => {
    release();
    return launched;
  };
}

test('while SQLite does not answer, the app shows live readings and says why nothing is saved', async () => {
  const app = await runApp({ altitudeM: 1000 });

  await relaunchStalled(app);

  expect(app.select(selectIsReady)).toBe(true);
  expect(app.shown().altitudeM).toBeNear(1000, 1);
  expect(app.select(selectFaults)).toEqual(['storageSilent']);
});

describe('when SQLite answers late', () => {
  test('the notice goes', async () => {
    const app = await runApp();
    const answer = await relaunchStalled(app);

    await answer();

    expect(app.select(selectFaults)).toEqual([]);
  });

  test('the stored position does not replace the live one', async () => {
    const app = await trek(['1 12:00 1000']);
    app.mountain.lat = 47;
    const answer = await relaunchStalled(app, { hoursLater: 2 });

    await answer();

    expect(app.select(selectFix).lat).toBe(47);
  });

  test('the known altitude comes back', async () => {
    const app = await trek(['1 12:00 1000']);
    await app.dispatch(setKnownAltitude(1024));
    const answer = await relaunchStalled(app);

    await answer();

    expect(app.shown().altitudeM).toBe(1024);
  });

  test('last night is still worked out', async () => {
    const app = await trek(['1 19:00 3000']);
    const answer = await relaunchStalled(app, { hoursLater: 12 });

    await answer();

    expect(app.shown().night).toMatchObject({ lastM: expect.closeTo(3000), isSure: true });
  });
});

test('a read that fails at launch is tried again', async () => {
  const app = await trek(['1 19:00 2600', '2 07:00 2600']);
  const all = jest.spyOn(app.phone.sql, 'all').mockRejectedValue(new Error('database is locked'));
  await app.relaunch();
  all.mockRestore();

  await app.pass({ seconds: 5 });

  expect(app.shown().night.lastM).toBeNear(2600, 1);
});

test('no risk alert is judged from a record that is only half restored', async () => {
  const app = await trek([...evenings(2800, 3250, 3700, 3700, 4150), '6 07:00 4150']);
  const { sql } = app.phone;
  const never = new Promise(() => {});
  app.phone.sql = {
    ...sql,
    all: (query, params) => (query.includes('nights') ? never : sql.all(query, params)),
  };

  void app.relaunch({ hoursLater: 7, atM: 4550 });
  for (let second = 0; second < 20; second++) await app.pass({ seconds: 1 });

  expect([app.shown().risk, app.alerts()]).toEqual(['high', []]);
});
