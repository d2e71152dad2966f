import { runApp } from '@/test/running-app';
import { selectClimbRateText } from '../altimeter-texts';

test.each([
  ['is shown on the way up', { minutes: 6, upM: 40, speedMps: 1 }, 'Climbing 400 m/h'],
  ['is not shown on the way down', { minutes: 6, upM: -40, speedMps: 1 }, null],
  ['is not made by a storm', { minutes: 6, weatherHpa: -0.4, fix: null }, null],
  ['is not made by GPS correcting the calibration', { minutes: 2, fix: { altitudeM: 1018 } }, null],
])('the climb rate %s', async (_title, stage, text) => {
  const app = await runApp({ altitudeM: 1000 });
  await app.pass({ minutes: 2 });

  await app.pass(stage);

  expect(app.select(selectClimbRateText)).toBe(text);
});
