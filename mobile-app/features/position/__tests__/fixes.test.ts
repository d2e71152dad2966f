import { runApp } from '@/test/running-app';
import { selectCoordinateTexts, selectNoFixReason } from '../position-texts';

test('a height above the ellipsoid is shown above sea level', async () => {
  const app = await runApp({ lat: 27.9881, lon: 86.925, barometerAccess: 'missing' });

  await app.pass({ seconds: 1, fix: { datum: 'ellipsoid', altitudeM: 8819.1 } });

  expect(app.shown().altitudeM).toBeNear(8848, 1);
});

test('a position shows its age once GPS has gone quiet', async () => {
  const app = await runApp();
  await app.pass({ seconds: 1 });

  await app.pass({ minutes: 3, fix: null });

  expect(app.select(selectCoordinateTexts).age).toBe('3 min old');
});

test('an old fix from the phone’s cache does not calibrate', async () => {
  const app = await runApp({ altitudeM: 2000 });

  await app.pass({ seconds: 5, fix: { ts: app.phone.now - 3_600_000, altitudeM: 1500 } });

  expect(app.shown().source).toBe('uncalibrated');
});

test.each([7, -7, 600, -86_400])(
  'fixes calibrate a phone whose clock is %d s fast',
  async (fastS) => {
    const app = await runApp({ altitudeM: 2000, seaLevelHpa: 1030 });

    for (let second = 0; second < 3; second++) {
      await app.pass({ seconds: 1, fix: { ts: app.phone.now + 1000 - fastS * 1000 } });
    }

    expect(app.shown().altitudeM).toBeNear(2000, 1);
  },
);

test('a fix that is nowhere on Earth is dropped', async () => {
  const app = await runApp();

  await app.pass({ seconds: 1, fix: { lat: NaN } });

  expect(app.select(selectCoordinateTexts)).toBeNull();
});

test.each([
  ['does not replace a sharp one from seconds before', 6, '±8 m'],
  ['replaces it once the user could have walked the difference', 2000, '±3,000 m'],
])('a coarse fix %s', async (_title, seconds, margin) => {
  const app = await runApp();
  await app.pass({ seconds: 1 });

  await app.pass({ seconds, everyS: seconds, fix: { accuracyM: 3000 } });

  expect(app.select(selectCoordinateTexts).margin).toBe(margin);
});

test('a lost signal is named beside the last position', async () => {
  const app = await runApp();
  await app.pass({ seconds: 1 });

  await app.pass({ seconds: 40, fix: null });

  expect(app.select(selectCoordinateTexts).signal).toBe('No GPS signal');
});

test.each([
  ['a waking receiver is waited for', 'granted', 10, 'Waiting for GPS'],
  ['half a minute without a fix is no signal', 'granted', 30, 'No GPS signal'],
  ['approximate location is not waited for', 'approximate', 10, 'Needs precise location'],
])('%s', async (_title, locationAccess, seconds, reason) => {
  const app = await runApp({ locationAccess });

  await app.pass({ seconds, fix: null });

  expect(app.select(selectNoFixReason)).toBe(reason);
});
