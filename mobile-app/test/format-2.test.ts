import { returnToAutomatic } from '@/features/altimeter';
import { loadHikeSummary, loadPastHikes, selectHike } from '@/features/hiking';
import { selectFaults } from '@/features/shared';
import { selectChecks, selectTrip } from '@/features/sickness-risk';
import { runApp } from './running-app';
import { copyFixture, keyValuesOf } from './stored-fixture';

describe('what format 2 stored', () => {
  let app;

  beforeEach(async () => {
    const now = Date.parse('2027-06-02T14:33:30+02:00');
    app = await runApp({ now, altitudeM: 3620, seaLevelHpa: 1020, ...copyFixture('format-2') });
  });

  test('opens without a fault', () => {
    expect(app.select(selectFaults)).toEqual([]);
  });

  test.each(Object.entries(keyValuesOf('format-2')))('gives back all of %s', (key, value) => {
    expect(app.store.getState()[key.replace('hypso.', '')]).toMatchObject(value);
  });

  test('gives back the contact, the comfort entry and the alert', () => {
    expect(app.store.getState()).toMatchObject({
      contacts: [{ name: 'Hut', phone: '+41791234567' }],
      weather: { comfortEntries: [{ feelsC: -4, rating: -1 }] },
      alerts: { latest: { altitudeRisk: { value: 3, timesFired: 1 } } },
    });
  });

  test('gives back the entered night and the measured one', () => {
    expect(app.select(selectTrip).nights.slice(-2)).toMatchObject([
      { altitudeM: 1400, basis: 'entered' },
      { altitudeM: expect.closeTo(2700), basis: 'seen' },
    ]);
  });

  test('gives back the symptom check', () => {
    expect(app.select(selectChecks)).toMatchObject([{ headache: 1, verdict: 'sleepNoHigher' }]);
  });

  test('gives back the known altitude', async () => {
    await app.pass({ seconds: 1, fix: null });

    expect(app.shown().altitudeM).toBeNear(3650, 0.1);
  });

  test('gives back the calibration beneath it', async () => {
    await app.pass({ seconds: 1, fix: null });

    await app.dispatch(returnToAutomatic());

    expect(app.shown().altitudeM).toBeNear(3620, 0.5);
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

    expect(altitudes.at(-1).altitudeM).toBeNear(3620, 1);
  });
});
