import { selectHike } from '@/features/hiking';
import { selectSunTexts } from '@/features/position';
import { hike, walk } from './hiking-app';
import { setTimeZone } from './time-zone';

async function crossIntoLondonTime() {
  const app = await hike([walk(1)]);
  setTimeZone('Europe/London');
  await app.pass(walk(1));
  return app;
}

test('sun times follow a change of time zone', async () => {
  expect((await crossIntoLondonTime()).select(selectSunTexts)).toMatchObject({
    sunrise: '04:38',
    sunset: '20:13',
  });
});

test('a hike’s time does not jump with the time zone', async () => {
  expect((await crossIntoLondonTime()).select(selectHike).elapsedMs).toBe(120_000);
});
