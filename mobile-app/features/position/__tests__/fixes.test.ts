import { runApp } from '@/test/running-app';
import { selectCoordinateTexts } from '../position-texts';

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
