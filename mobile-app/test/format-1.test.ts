import { loadHikeSummary, loadPastHikes, selectHike } from '@/features/hiking';
import { selectFaults } from '@/features/shared';
import { runApp, START_TS } from './running-app';
import { copyFixture, keyValuesOf } from './stored-fixture';

describe('what format 1 stored', () => {
  let app;

  beforeEach(async () => {
    app = await runApp({ now: START_TS + 180_000, altitudeM: 3620, ...copyFixture('format-1') });
  });

  test('opens without a fault', () => {
    expect(app.select(selectFaults)).toEqual([]);
  });

  const unchanged = Object.entries(keyValuesOf('format-1')).filter(([key]) => key !== 'hypso.risk');

  test.each(unchanged)('gives back all of %s', (key, value) => {
    expect(app.store.getState()[key.replace('hypso.', '')]).toMatchObject(value);
  });

  test('gives back the contact, the comfort entry and the alert', () => {
    expect(app.store.getState()).toMatchObject({
      contacts: [{ name: 'Hut', phone: '+41791234567' }],
      weather: { comfortEntries: [{ feelsC: -4, rating: -1 }] },
      alerts: { latest: { altitudeRisk: { value: 2 } } },
    });
  });

  test('turns the answer about yesterday into last night', async () => {
    await app.pass({ seconds: 1 });

    expect(app.shown().night).toMatchObject({ lastM: 3300, isSure: true });
  });

  test('gives back the known altitude', async () => {
    await app.pass({ seconds: 1 });

    expect(app.shown().altitudeM).toBeNear(3650, 0.1);
  });

  test('resumes the running hike', () => {
    expect(app.select(selectHike)).toMatchObject({
      state: 'running',
      activity: 'trekking',
      elapsedMs: 30_000,
    });
  });

  test('charts the past hike', async () => {
    const [{ id }] = await app.dispatch(loadPastHikes());

    const { altitudes } = await app.dispatch(loadHikeSummary(id));

    expect(altitudes.map(({ altitudeM }) => Math.round(altitudeM))).toEqual([3639, 3649]);
  });
});
