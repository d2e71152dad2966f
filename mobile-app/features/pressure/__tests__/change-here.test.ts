import { SWISS } from '@/dev/headless/phone';
import { selectChangeHereText } from '../pressure-texts';
import { glanceAgain, twoGlances } from './glances';

test.each([
  ['a fall overnight is given whole', { hours: 11, weatherHpa: -8 }, 'Down 8 hPa since 14:32'],
  ['a short stay has its change too', { minutes: 30, weatherHpa: 1.2 }, 'Up 1.2 hPa since 14:32'],
  ['noise is no change', { hours: 2, weatherHpa: 0.4 }, 'Steady since 14:32'],
  ['a few minutes are too short to tell', { minutes: 9 }, null],
  ['a time of day cannot name the day before', { hours: 25 }, null],
  ['another spot says nothing of this one', { hours: 2, alongM: 40 }, null],
  ['the spot is not known without GPS', { hours: 2, fix: null }, null],
])('%s', async (_title, between, text) => {
  const app = await twoGlances(between);

  expect(app.select(selectChangeHereText)).toBe(text);
});

test('a second look in the morning still gives the change overnight', async () => {
  const app = await twoGlances({ hours: 11, weatherHpa: -8 });

  await glanceAgain(app, { minutes: 30, weatherHpa: -1 });

  expect(app.select(selectChangeHereText)).toBe('Down 9 hPa since 14:32');
});

test('it follows the user’s units and clock', async () => {
  const locale = { ...SWISS, usesFeet: true, uses24HourClock: false };

  const app = await twoGlances({ hours: 11, weatherHpa: -8 }, { locale });

  expect(app.select(selectChangeHereText)).toBe('Down 0.24 inHg since 2:32 PM');
});
