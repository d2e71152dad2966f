import { screen } from '@testing-library/react-native';
import { go, openApp, press, reopen, type } from '../rendered-app';

async function search(name) {
  await type('Destination', name);
  await press('Search');
}

async function openRigi() {
  const app = await openApp({ isOnline: true });
  await go('Cloud & Glow', 'Rigi');
  return app;
}

test('a place to try leads to its week’s best moment', async () => {
  await openRigi();

  expect(screen.getByTestId('best-moment')).toHaveTextContent(/72%.*Sunset glowMonday 7 June/);
});

test('a bar is as long as its chance', async () => {
  await openRigi();

  expect(screen.getAllByTestId('chance-bar').at(-1)).toHaveStyle({ width: '72%' });
});

test('three days later offline, today leads and the past days come last', async () => {
  const app = await openRigi();
  app.phone.isOnline = false;

  await reopen(app, { hoursLater: 72 });
  await press('Cloud & Glow');

  const cards = screen.getAllByTestId('glow-day');
  expect(cards[0]).toHaveTextContent(/^Friday 4 JuneToday/);
  expect(cards[4]).toHaveTextContent(/^Tuesday 1 JunePast/);
});

test('a forecast over a week old says that it is past', async () => {
  const app = await openRigi();
  app.phone.isOnline = false;

  await reopen(app, { hoursLater: 8 * 24 });
  await press('Cloud & Glow');

  expect(screen.getByText('Every day of this forecast is past.')).toBeVisible();
});

test.each([
  ['an unknown place', { status: 404, data: { error: 'unknown_place' } }, 'No such place found'],
  ['a server error', { status: 500, data: {} }, 'Needs connection'],
])('the message for %s outlasts a visit to another tab', async (_name, refusal, title) => {
  const app = await openRigi();
  const { answer } = app.backend;
  app.backend.answer = async (request) =>
    request.params.q === 'Nowhere' ? refusal : answer(request);
  await search('Nowhere');

  await go('Tools', 'Cloud & Glow');

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(/“Nowhere”/)).toBeVisible();
});
