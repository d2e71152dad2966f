import { screen } from '@testing-library/react-native';
import { go, openApp } from '../rendered-app';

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
