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
    [249.9, null],
    [250, 250],
    [1100, 1100],
    [1100.1, null],
    [NaN, null],
  ])('a sample of %d hPa shows %p', async (pressureHpa, shown) => {
    const app = await runApp();

    await app.pass({ seconds: 1, pressureHpa, fix: null });

    expect(app.shown().pressureHpa).toBe(shown);
  });

  test.each([
    [901.1, 1, 901.1],
    [901.3, 3, 900],
    [901.3, 4, 901.3],
  ])(
    'a step from 900 to %d hPa, on its sample number %d, shows %d',
    async (pressureHpa, seconds, shown) => {
      const app = await runApp();
      await app.pass({ seconds: 1, pressureHpa: 900, fix: null });

      await app.pass({ seconds, pressureHpa, fix: null });

      expect(app.shown().pressureHpa).toBe(shown);
    },
  );

  test('a quiet barometer’s altitude shows its age', async () => {
    const app = await runApp();
    await app.pass({ seconds: 1, fix: null });

    await app.pass({ seconds: 40, pressureHpa: null, fix: null });

    expect(app.select(selectTrustText)).toMatch(/· 40 s old$/);
  });
});

test.each([
  [9, 'calibrated'],
  [10, 'gps'],
])('after %d s of silence from the barometer the source is %s', async (seconds, source) => {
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
  [50, '1,000 m'],
  [50.1, '≈1,000 m'],
])('with ±%d m an altitude is written %s', (errorM, text) => {
  expect(formatAltitude({ altitudeM: 1000, errorM }, { length: 'm' })).toBe(text);
});
