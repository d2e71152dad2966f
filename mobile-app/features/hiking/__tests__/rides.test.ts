import { hike, shownTotals, walk } from '@/test/hiking-app';

const drive = (more) => ({ minutes: 20, speedMps: 22, upM: 400, ...more });

describe.each([
  ['the drive home', drive()],
  [
    'a slow drive on a phone that reports no speed',
    drive({ speedMps: 10, everyS: 1, fix: { speedMps: null } }),
  ],
  ['a drive through a short tunnel', drive({ minutes: 8, fix: null })],
  ['a flight', drive({ speedMps: 200, upM: 10_000 })],
  [
    'a flight without GPS, whose cabin climbs gently',
    drive({ speedMps: 200, upM: 1200, fix: null }),
  ],
])('%s', (_title, ride) => {
  let app;

  beforeAll(async () => {
    app = await hike([walk(15), ride, walk(6)]);
  });

  test('adds no distance', () => {
    expect(app.shown().hike.distanceM).toBeNear(1512, 80);
  });

  test('adds no gain', () => {
    expect(app.shown().hike.gainM).toBeNear(0, 10);
  });

  test('stays out of the average speed', () => {
    expect(Number(shownTotals(app)['Average speed'])).toBeNear(4.3, 0.11);
  });

  test('raises no pace alert', () => {
    expect([...app.alerts('slowdown'), ...app.alerts('longStop')]).toEqual([]);
  });
});

test.each([
  ['a sprint just below 8 m/s counts', 7.9, 435],
  ['anything faster does not', 8.1, 0],
])('%s', async (_title, speedMps, distanceM) => {
  const app = await hike([walk(1, { speedMps })]);

  expect(app.shown().hike.distanceM).toBeNear(distanceM, 1);
});
