import { screen } from '@testing-library/react-native';
import { billing as releaseBilling } from '@/features/shared/adapters/billing';
import { go, openApp, press, reopen, settle } from '../rendered-app';

const PAYWALL = ['Settings', 'Subscription and restore'];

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

test('the plans can be loaded again once there is a connection', async () => {
  const app = await openApp();
  await go(...PAYWALL);
  app.phone.isOnline = true;

  await press('Try again');

  expect(screen.getByText('$19.99 a year')).toBeVisible();
});

test('the paywall links to the privacy policy and the terms', async () => {
  const app = await openApp({ isOnline: true });
  const open = jest.spyOn(app.adapters.system, 'openWebPage');

  await go(...PAYWALL, 'Privacy policy', 'Terms of use');

  expect(open).toHaveBeenCalledWith('https://example.com/privacy');
  expect(open).toHaveBeenCalledWith('https://example.com/terms');
});

describe('an active plan', () => {
  test('shows its end date', async () => {
    await openApp({ isOnline: true });

    await go(...PAYWALL, '$2.99 a month', 'Subscribe');

    expect(screen.getByText('Renews or ends on 1 Jul 2027')).toBeVisible();
  });

  test('whose date passed offline is said to have been due', async () => {
    const app = await openApp({ isPro: true, isOnline: true });
    await reopen(app, { hoursLater: 29 * 24 });
    app.phone.isOnline = false;
    await reopen(app, { hoursLater: 2 * 24 });

    await go(...PAYWALL);

    expect(screen.getByText('Was due to renew on 1 Jul 2027')).toBeVisible();
  });

  test('is managed in the app store', async () => {
    const app = await openApp({ isPro: true });
    const open = jest.spyOn(app.adapters.system, 'openWebPage');

    await go(...PAYWALL, 'Manage subscription');

    expect(open).toHaveBeenCalledWith('https://example.com/subscriptions');
  });

  test('shows no billing error while offline', async () => {
    await openApp({ isPro: true });

    await go(...PAYWALL);

    expect(screen.queryByText(/^The store/)).toBeNull();
  });
});

describe('the paywall tells a former subscriber', () => {
  test('that the plan has ended', async () => {
    const app = await openApp({ isPro: true });
    await settle(() => app.lapsePro());

    await go(...PAYWALL);

    expect(screen.getByText(/^Your plan has ended/)).toBeVisible();
  });

  test('who was offline for over a week that a connection brings Pro back', async () => {
    const app = await openApp({ isPro: true });
    await reopen(app, { hoursLater: 8 * 24 });

    await go(...PAYWALL);

    expect(screen.getByText(/Pro returns with your next connection/)).toBeVisible();
  });
});
