import { selectFaults, selectIsReady } from '@/features/shared';
import { stallStorage } from '@/test/faults/broken-storage';
import { hike, walk } from '@/test/hiking-app';
import { runApp } from '@/test/running-app';
import { selectHike } from '../hiking-slice';
import { pauseHike, resumeHike, startHike, stopHike } from '../services/hike-service';
import { deleteHike, loadHikeSummary, loadPastHikes } from '../services/past-hikes-service';

test.each(['refused', 'approximate', 'switchedOff'])(
  'a hike does not start with location %s',
  async (locationAccess) => {
    expect((await hike([], { locationAccess })).select(selectHike)).toBeNull();
  },
);

test('a running hike keeps the screen on and GPS ready for locking', async () => {
  expect((await hike([])).phone).toMatchObject({ isScreenKeptOn: true, isBackgroundGpsOn: true });
});

test.each([
  ['pausing', pauseHike],
  ['stopping', stopHike],
])('%s lets both go', async (_name, end) => {
  const app = await hike([walk(1)]);

  await app.dispatch(end());

  expect(app.phone).toMatchObject({ isScreenKeptOn: false, isBackgroundGpsOn: false });
});

test('it records with the phone locked', async () => {
  const app = await hike([walk(5)]);

  await app.setInFront(false);
  await app.pass(walk(5));

  expect(app.shown().hike.distanceM).toBeNear(720, 20);
});

test('a late batch is stored at the times of its fixes', async () => {
  const app = await hike([]);
  await app.setInFront(false);
  const times = [5, 10, 15].map((seconds) => app.phone.now + seconds * 1000);

  app.phone.now += 120_000;
  await app.phone.listeners.backgroundFixes(times.map((ts) => app.mountain.fix(ts, 0)));

  expect((await app.rows('readings')).map(({ ts }) => ts)).toEqual(times);
});

test.each([0, 1, 2, 3, 4])(
  'killed %d s after a write, it resumes and ends with the same totals',
  async (seconds) => {
    const uphill = walk(5, { upM: 30 });
    const start = [uphill, { seconds, everyS: 1, speedMps: 1.2 }];
    const unbroken = (await hike([...start, uphill])).select(selectHike);
    const app = await hike(start);

    await app.relaunch();
    await app.pass(uphill);

    const { elapsedMs, distanceM, gainM } = app.select(selectHike);
    expect(elapsedMs).toBe(unbroken.elapsedMs);
    expect(distanceM).toBeNear(unbroken.distanceM, 12.1);
    expect(gainM).toBeNear(unbroken.gainM, 1);
  },
);

test('one failed read at launch does not hide a running hike', async () => {
  const app = await hike([walk(1)]);
  const all = jest.spyOn(app.phone.sql, 'all').mockRejectedValue(new Error('database is locked'));
  await app.relaunch();
  all.mockRestore();

  await app.pass({ seconds: 5 });

  expect(app.select(selectHike)).toMatchObject({ state: 'running' });
});

test('slow storage at launch does not stop a running hike’s GPS', async () => {
  const app = await hike([walk(1)]);
  stallStorage(app);

  void app.relaunch();
  for (let second = 0; second < 5; second++) await app.pass({ seconds: 1 });

  expect([app.select(selectIsReady), app.phone.isBackgroundGpsOn]).toEqual([true, true]);
});

test('a paused hike is still paused after a kill', async () => {
  const app = await hike([walk(1)]);
  await app.dispatch(pauseHike());

  await app.relaunch({ hoursLater: 1 });
  await app.pass({ seconds: 5 });

  expect(app.select(selectHike)).toMatchObject({ state: 'paused', elapsedMs: 60_000 });
});

test('background GPS left over from a killed run is stopped', async () => {
  const app = await hike([]);
  await app.dispatch(stopHike());
  app.phone.isBackgroundGpsOn = true;

  await app.relaunch();

  expect(app.phone.isBackgroundGpsOn).toBe(false);
});

test('the user is told when background GPS does not start', async () => {
  const app = await hike([]);
  app.adapters.backgroundGps.start = () => Promise.reject(new Error('Not allowed'));

  await app.changePhone({});

  expect(app.select(selectFaults)).toEqual(['backgroundGps']);
});

test('a stopped hike is among the past ones after a restart', async () => {
  const app = await hike([walk(1)]);
  const stopped = await app.dispatch(stopHike());

  await app.relaunch();

  expect(await app.dispatch(loadPastHikes())).toEqual([stopped]);
});

describe('deleting a hike', () => {
  async function stopAndDelete(app) {
    const { id } = await app.dispatch(stopHike());
    await app.dispatch(deleteHike(id));
  }

  test('deletes its positions', async () => {
    const app = await hike([walk(1)]);

    await stopAndDelete(app);

    const progress = (await app.rows('checkpoints')).find(({ name }) => name === 'hikeProgress');
    expect(progress.json).toBe('null');
    for (const reading of await app.rows('readings')) {
      expect(reading).toMatchObject({ lat: null, lon: null, sessionId: null });
    }
  });

  test('changes neither the risk nor the nights', async () => {
    const app = await hike([walk(120, { everyS: 30, upM: 900 })], { altitudeM: 2600 });
    const { risk, ascentM, night } = app.shown();

    await stopAndDelete(app);
    await app.relaunch();
    await app.pass({ seconds: 1 });

    expect(app.shown()).toMatchObject({ risk, night, ascentM: expect.closeTo(ascentM, 0) });
    expect(await app.rows('readings')).toHaveLength(240);
  });
});

test('Resume does nothing to a hike that is being saved', async () => {
  const app = await hike([walk(1)]);

  await Promise.all([app.dispatch(stopHike()), app.dispatch(resumeHike())]);

  expect([app.select(selectHike), app.phone.isBackgroundGpsOn]).toEqual([null, false]);
});

test('a hike does not resume with location refused', async () => {
  const app = await hike([walk(1)]);
  await app.dispatch(pauseHike());
  await app.changePhone({ locationAccess: 'refused' });

  await app.dispatch(resumeHike());

  expect(app.select(selectHike).state).toBe('paused');
});

test('Start ends a stored hike that the app has not heard of, so that it cannot return', async () => {
  const app = await runApp();
  const unheardOf = (await hike([walk(1)], { sql: app.phone.sql })).select(selectHike);

  await app.dispatch(startHike());

  expect(await app.dispatch(loadPastHikes())).toMatchObject([{ id: unheardOf.id, state: 'ended' }]);
});

test('an uncalibrated first reading does not pass for the highest point', async () => {
  const app = await hike([walk(1, { fix: null }), walk(10, { upM: 50 }), walk(5, { upM: -30 })], {
    seaLevelHpa: 995,
  });
  const { id } = await app.dispatch(stopHike());

  const { highest } = await app.dispatch(loadHikeSummary(id));

  expect(highest.altitudeM).toBeNear(1050, 1);
});

test('a ten-hour hike is charted at a point every three minutes', async () => {
  const app = await hike([walk(600, { everyS: 60 })]);
  const { id } = await app.dispatch(stopHike());

  const { altitudes } = await app.dispatch(loadHikeSummary(id));

  expect(altitudes.length).toBeNear(200, 1);
});
