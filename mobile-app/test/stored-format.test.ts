import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { loadHikeSummary, loadPastHikes, selectHike } from '@/features/hiking';
import { selectFaults } from '@/features/shared';
import keyValues from './fixtures/format-1/key-values.json';
import { runApp, START_TS } from './running-app';
import { scratchFile } from './scratch-file';

// The fixture is what the first release stored. It never changes: a new format adds its own.
describe('what format 1 stored', () => {
  let app;

  beforeEach(async () => {
    const path = scratchFile();
    copyFileSync(join(__dirname, 'fixtures/format-1/hypso.db'), path);
    const values = new Map(
      Object.entries(keyValues).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    app = await runApp({
      now: START_TS + 180_000,
      altitudeM: 3620,
      sql: openSqlDriver(path),
      values,
    });
  });

  test('opens without a fault', () => {
    expect(app.select(selectFaults)).toEqual([]);
  });

  const unchanged = Object.entries(keyValues).filter(([key]) => key !== 'hypso.risk');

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
