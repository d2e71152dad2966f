import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/features/shared';
import { hike, walk } from '@/test/hiking-app';
import { selectHike } from '../hiking-slice';
import { stopHike } from '../services/hike-service';
import { loadHikeSummary } from '../services/past-hikes-service';

describe('after five minutes of hiking, an app that was dead', () => {
  test.each([
    ['for 10 minutes has lost nothing', 10, { state: 'running', gainM: 100, lostMinutes: 0 }],
    [
      'for longer counts the climb and not the time',
      11,
      { state: 'running', gainM: 100, lostMinutes: 11 },
    ],
    ['for over 2 h counts neither', 121, { state: 'running', gainM: 0, lostMinutes: 121 }],
    ['for over 12 h finds the hike paused', 721, { state: 'paused', gainM: 0, lostMinutes: 721 }],
  ])('%s', async (_title, deadMinutes, { state, gainM, lostMinutes }) => {
    const app = await hike([walk(5)]);

    await app.relaunch({ hoursLater: deadMinutes / 60, atM: 1100 });
    await app.pass({ seconds: 1 });

    const found = app.select(selectHike);
    expect(found).toMatchObject({ state, gainM: expect.closeTo(gainM, 0) });
    expect(found.unrecordedMs / MINUTE_MS).toBeNear(lostMinutes, 0.1);
    expect(found.elapsedMs / MINUTE_MS).toBeNear(5 + deadMinutes - lostMinutes, 0.1);
  });
});

test('time counts while a living app hears nothing', async () => {
  const app = await hike([walk(5)]);
  await app.setInFront(false);

  await app.pass({ minutes: 60, everyS: 60, fix: null, pressureHpa: null });
  await app.pass(walk(5));

  expect(app.select(selectHike).elapsedMs).toBe(70 * MINUTE_MS);
});

describe.each([
  ['a year', 365 * DAY_MS],
  ['three hours', 3 * HOUR_MS],
])('a clock that is %s ahead for 10 s', (_title, aheadMs) => {
  let summary;

  beforeAll(async () => {
    const app = await hike([walk(5)]);
    app.phone.now += aheadMs;
    await app.pass(walk(0, { seconds: 10 }));
    app.phone.now -= aheadMs;
    await app.pass(walk(5));

    const { id } = await app.dispatch(stopHike());
    summary = await app.dispatch(loadHikeSummary(id));
  });

  test('adds no time to the saved hike', () => {
    expect(summary.hike.elapsedMs / MINUTE_MS).toBeNear(10, 0.2);
    expect(summary.hike.unrecordedMs).toBe(0);
  });

  test('does not stretch its chart', () => {
    expect(summary.altitudes.at(-1).ts).toBe(summary.hike.endTs);
  });
});
