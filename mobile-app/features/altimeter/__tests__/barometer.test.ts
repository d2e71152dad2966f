import { runApp } from '@/test/running-app';
import {
  selectAltitudeTexts,
  selectOxygenTile,
  selectPressureTile,
  selectTrustText,
} from '../altimeter-texts';
import { formatAltitude } from '../utils/format-altitude';

describe('with no GPS', () => {
  test('the first sample shows a rough, uncalibrated altitude', async () => {
    const app = await runApp();

    await app.pass({ seconds: 1, pressureHpa: 700, fix: null });

    expect(app.select(selectAltitudeTexts).figure).toBe('≈3,013');
    expect(app.select(selectTrustText)).toBe('±295 m · not calibrated');
  });

  test.each([
    ['a pressure too low for any mountain is dropped', 249.9, null],
    ['the lowest possible pressure is kept', 250, 250],
    ['the highest possible pressure is kept', 1100, 1100],
    ['a pressure too high for any valley is dropped', 1100.1, null],
    ['a pressure that is no number is dropped', NaN, null],
  ])('%s', async (_title, pressureHpa, shown) => {
    const app = await runApp();

    await app.pass({ seconds: 1, pressureHpa, fix: null });

    expect(app.shown().pressureHpa).toBe(shown);
  });

  test.each([
    ['a small step in pressure is believed at once', 901.1, 1, 901.1],
    ['a large step is doubted for 3 s, as it may be a squeeze', 901.3, 3, 900],
    ['a large step that lasts is believed', 901.3, 4, 901.3],
  ])('%s', async (_title, pressureHpa, seconds, shown) => {
    const app = await runApp();
    await app.pass({ seconds: 1, pressureHpa: 900, fix: null });

    await app.pass({ seconds, pressureHpa, fix: null });

    expect(app.shown().pressureHpa).toBe(shown);
  });

  test('a quiet barometer’s altitude shows its age', async () => {
    const app = await runApp();
    await app.pass({ seconds: 1, fix: null });

    await app.pass({ seconds: 40, pressureHpa: null, fix: null });

    expect(app.select(selectTrustText)).toMatch(/· 40 s old$/);
  });
});

test.each([
  ['the barometer outlasts a short silence', 9, 'calibrated'],
  ['GPS takes over once it has been silent for 10 s', 10, 'gps'],
])('%s', async (_title, seconds, source) => {
  const app = await runApp();
  await app.pass({ seconds: 5 });

  await app.pass({ seconds, pressureHpa: null });

  expect(app.shown().source).toBe(source);
});

describe('with no barometer', () => {
  async function runAt3000() {
    const app = await runApp({ altitudeM: 3000, barometerAccess: 'missing' });
    await app.pass({ minutes: 3 });
    return app;
  }

  test('oxygen is marked as an estimate', async () => {
    const app = await runAt3000();

    expect(app.select(selectOxygenTile)).toMatchObject({
      value: '14.5%',
      caption: '69% of sea level, estimated',
    });
  });

  test('pressure is a dash with the reason', async () => {
    const app = await runAt3000();

    expect(app.select(selectPressureTile)).toMatchObject({ value: '–', caption: 'No barometer' });
  });

  test('the altitude keeps up with a fast descent', async () => {
    const app = await runAt3000();

    await app.pass({ seconds: 60, upM: -240, speedMps: 12 });

    expect(app.shown().altitudeM).toBeNear(2760, 10);
  });

  test('a minute of GPS 80 m off does not move a phone at rest', async () => {
    const app = await runAt3000();

    await app.pass({ seconds: 60, fix: { altitudeM: 3080 } });

    expect(app.shown().altitudeM).toBeNear(3000, 2);
  });

  test('GPS that stays 80 m off wins after two minutes', async () => {
    const app = await runAt3000();

    await app.pass({ seconds: 125, fix: { altitudeM: 3080 } });

    expect(app.shown().altitudeM).toBeNear(3080, 2);
  });

  test('an altitude that the phone does not rate is shown as rough', async () => {
    const app = await runApp({ altitudeM: 3000, barometerAccess: 'missing' });

    await app.pass({ minutes: 3, fix: { altitudeAccuracyM: null } });

    expect(app.select(selectAltitudeTexts).figure).toBe('≈3,000');
  });
});

test.each([
  ['an altitude within ±50 m is written plainly', 50, '1,000 m'],
  ['a rougher one is written with ≈', 50.1, '≈1,000 m'],
])('%s', (_title, errorM, text) => {
  expect(formatAltitude({ altitudeM: 1000, errorM }, { length: 'm' })).toBe(text);
});
