import { screen } from '@testing-library/react-native';
import { go, openApp, press } from '../rendered-app';

test('the air temperature stands beside the feels-like', async () => {
  await openApp({ isOnline: true });

  await go('Tools', 'Weather');

  expect(screen.getByLabelText('Air temperature, 2 °C')).toBeVisible();
  expect(screen.getByLabelText('Feels like, −4 °C')).toBeVisible();
});

test('the weather’s age is given once', async () => {
  await openApp({ isOnline: true });

  await go('Tools', 'Weather');

  expect(screen.getAllByText('Updated just now')).toHaveLength(1);
});

test('a server error is blamed on the service, not the connection', async () => {
  const app = await openApp({ isOnline: true });
  app.backend.answer = async () => ({ status: 500, data: {} });

  await go('Tools', 'Weather', 'Refresh');

  expect(screen.getByText('The weather service is down')).toBeVisible();
  expect(screen.queryByText(/needs a connection/)).toBeNull();
});

test('the notice about the service goes with its next answer', async () => {
  const app = await openApp({ isOnline: true });
  jest.spyOn(app.backend, 'answer').mockResolvedValueOnce({ status: 500, data: {} });
  await go('Tools', 'Weather', 'Refresh');

  await press('Refresh');

  expect(screen.queryByText('The weather service is down')).toBeNull();
});

test('a refresh with no signal asks for a connection', async () => {
  await openApp();

  await go('Tools', 'Weather', 'Refresh');

  expect(screen.getByText('Weather needs a connection.')).toBeOnTheScreen();
});

test('a comfort entry tunes the personal feels-like', async () => {
  await openApp({ isPro: true, isOnline: true });

  await go('Settings', 'Comfort log', 'Cold', 'Back', 'Tools', 'Weather');

  expect(screen.getByLabelText(/^Feels like, for you, −7 °C/)).toBeVisible();
});

test('a skin type brings UV tips', async () => {
  await openApp({ isPro: true, isOnline: true });

  await go('Tools', 'Weather', 'Choose your skin type', /^2\. Fair/, 'Back');

  expect(screen.getByText(/may burn in about 22 min/)).toBeVisible();
});
