import { hike, switchbacks, walk } from '@/test/hiking-app';
import { chooseActivity, pauseHike } from '../services/hike-service';

describe('a long stop', () => {
  test.each([
    ['is not raised before 10 minutes', 9.5, 0],
    ['is raised after 10 minutes', 10.5, 1],
    ['is raised again 15 minutes later', 25.5, 2],
  ])('%s', async (_title, minutes, count) => {
    expect((await hike([walk(5), { minutes }])).alerts('longStop')).toHaveLength(count);
  });

  test.each([
    ['takes in a crawl below 0.3 m/s', 0.29, 1],
    ['is not raised just above that speed', 0.31, 0],
  ])('%s', async (_title, speedMps, count) => {
    expect((await hike([walk(12, { speedMps })])).alerts('longStop')).toHaveLength(count);
  });

  test('is not raised by a reported speed of 0 while the position advances', async () => {
    expect((await hike([walk(15, { fix: { speedMps: 0 } })])).alerts()).toEqual([]);
  });

  test('is not raised by tight switchbacks on a phone that reports no speed', async () => {
    const app = await hike(switchbacks({ northMps: 0.25, reportedMps: null }));

    expect(app.alerts()).toEqual([]);
  });

  test('is noticed through a wild fix', async () => {
    const app = await hike([{ minutes: 6 }, { seconds: 5, fix: { lat: 47 } }, { minutes: 5 }]);

    expect(app.alerts('longStop')).toHaveLength(1);
  });

  test('is not raised by a slow walker’s rest of 8 minutes', async () => {
    const plod = walk(10, { speedMps: 0.45, fix: { accuracyM: 12 } });

    expect((await hike([plod, { minutes: 8 }, plod])).alerts('longStop')).toEqual([]);
  });

  test('is noticed on a resting phone that sends a fix every 4 minutes', async () => {
    expect((await hike([{ minutes: 16, everyS: 240 }])).alerts('longStop')).toHaveLength(1);
  });
});

describe('a slowdown', () => {
  test.each([
    ['is raised below half the average', 0.5, 1],
    ['is not raised above half the average', 0.65, 0],
  ])('%s', async (_title, speedMps, count) => {
    expect((await hike([walk(40), walk(6, { speedMps })])).alerts('slowdown')).toHaveLength(count);
  });

  test.each([
    ['is not raised in the hike’s first 10 minutes', 4.5, 0],
    ['is raised once the hike is 10 minutes old', 5.5, 1],
  ])('%s', async (_title, minutes, count) => {
    expect((await hike([walk(5), { minutes }])).alerts('slowdown')).toHaveLength(count);
  });

  test('is still noticed after half an hour without GPS', async () => {
    const app = await hike([
      walk(15),
      walk(30, { fix: null }),
      walk(10),
      walk(7, { speedMps: 0.4 }),
    ]);

    expect(app.alerts('slowdown')).toHaveLength(1);
  });

  test('fires once for a lunch break, and not again on setting off', async () => {
    expect((await hike([walk(40), { minutes: 40 }, walk(10)])).alerts('slowdown')).toHaveLength(1);
  });
});

test.each([
  ['shorter than the pace’s five minutes', 4],
  ['just short enough to bridge', 9],
  ['too long to bridge', 20],
])('a tunnel %s raises no alert', async (_title, minutes) => {
  expect((await hike([walk(15), walk(minutes, { fix: null }), walk(6)])).alerts()).toEqual([]);
});

test('a long stop replaces the slowdown in the strip', async () => {
  const app = await hike([walk(15), { minutes: 11 }]);

  expect(Object.keys(app.strip())).toEqual(['longStop']);
});

test('a paused hike raises no alert', async () => {
  const app = await hike([walk(15)]);

  await app.dispatch(pauseHike());
  await app.pass({ minutes: 20, everyS: 10 });

  expect(app.alerts()).toEqual([]);
});

describe('with Pro', () => {
  async function paceAlerts(activity, ...stages) {
    const app = await hike([], { isPro: true });
    await app.dispatch(chooseActivity(activity));
    for (const stage of stages) await app.pass(stage);
    return app.alerts('slowdown').map(({ message }) => message);
  }

  const at = (kmh, minutes) => walk(minutes, { speedMps: kmh / 3.6 });

  describe.each([
    ['hiking', 3, 6],
    ['trekking', 2.5, 5],
    ['trailRunning', 7, 15],
    ['mountaineering', 1, 3],
  ])('%s', (activity, slowestKmh, fastestKmh) => {
    test(`is slow below ${slowestKmh} km/h`, async () => {
      expect(await paceAlerts(activity, at(slowestKmh - 0.1, 7))).toEqual([
        expect.stringContaining('is slow'),
      ]);
    });

    test(`is fast above ${fastestKmh} km/h`, async () => {
      expect(await paceAlerts(activity, at(fastestKmh + 0.1, 7))).toEqual([
        expect.stringContaining('is fast'),
      ]);
    });

    test('is quiet just inside its band', async () => {
      expect(await paceAlerts(activity, at(slowestKmh + 0.1, 7), at(fastestKmh - 0.1, 7))).toEqual(
        [],
      );
    });
  });

  test('a short breather is not off pace', async () => {
    expect(await paceAlerts('hiking', at(3.5, 6), at(0, 2), at(3.5, 6))).toEqual([]);
  });
});

test('a free user has no speed band', async () => {
  expect((await hike([walk(7, { speedMps: 3 })])).alerts()).toEqual([]);
});
