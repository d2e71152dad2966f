import { runApp } from '@/test/running-app';
import { selectPlaceOrDate } from '../weather-texts';
import { runOnline } from './online-app';

test('the date stands in until there is a place', async () => {
  const app = await runApp();

  expect(app.select(selectPlaceOrDate)).toBe('Tue 1 June');
});

test('the date stands in where no place is near', async () => {
  const app = await runOnline({ placeName: null });

  expect(app.select(selectPlaceOrDate)).toBe('Tue 1 June');
});

test.each([
  { reason: 'within 2 km is named alone', lat: 46.577, text: 'Grindelwald' },
  { reason: 'further away has its distance', lat: 46.579, text: '2 km from Grindelwald' },
])('a cached place $reason', async ({ lat, text }) => {
  const app = await runOnline();
  app.phone.isOnline = false;

  await app.pass({ seconds: 1, fix: { lat } });

  expect(app.select(selectPlaceOrDate)).toBe(text);
});
