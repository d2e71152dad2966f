import { screen } from '@testing-library/react-native';
import { billing as releaseBilling } from '@/features/shared/adapters/billing';
import { go, openApp, press } from '../rendered-app';

const PAYWALL = ['Settings', 'Subscription and restore'];

test.each([
  [['Settings', 'Emergency contacts']],
  [['Settings', 'Pin SOS on the dashboard']],
  [['Settings', 'Skin type']],
  [['Settings', 'Comfort log']],
  [['Settings', 'Theme', 'Forest']],
  [['Tools', 'Weather Trend']],
  [['Tools', 'Hiking', 'Activity: Hiking']],
])('%j leads a free user to the paywall', async (path) => {
  await openApp();

  await go(...path);

  expect(screen.getByText('What Pro adds')).toBeVisible();
});

test('Restore brings back a purchase', async () => {
  const app = await openApp({ isOnline: true });
  await app.adapters.billing.purchase('pro.yearly');

  await go(...PAYWALL, 'Restore');

  expect(screen.getByText('Pro is active')).toBeVisible();
});

test('Restore says when there is nothing to restore', async () => {
  await openApp({ isOnline: true });

  await go(...PAYWALL, 'Restore');

  expect(screen.getByText('No subscription found')).toBeVisible();
});

test('a failed purchase shows an error', async () => {
  const app = await openApp({ isOnline: true });
  await go(...PAYWALL);
  app.phone.isOnline = false;

  await press('Subscribe');

  expect(screen.getByText('Check your connection and try again.')).toBeVisible();
});

test('with the release’s billing, the paywall says that the store is unavailable', async () => {
  const app = await openApp();
  Object.assign(app.adapters.billing, releaseBilling);

  await go(...PAYWALL);

  expect(screen.getByText('The store is unavailable')).toBeVisible();
});

test('SOS can be unpinned from the dashboard', async () => {
  await openApp({ isPro: true });

  await go('Settings', 'Pin SOS on the dashboard', 'Dashboard');

  expect(screen.queryByLabelText('SOS')).toBeNull();
});

test('the community row opens the invite', async () => {
  const app = await openApp();
  const open = jest.spyOn(app.adapters.system, 'openWebPage');

  await go('Settings', 'Join the community');

  expect(open).toHaveBeenCalledWith('https://example.com/join');
});
