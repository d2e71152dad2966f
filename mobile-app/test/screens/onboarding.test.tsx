import { screen } from '@testing-library/react-native';
import { openApp, press, reopen } from '../rendered-app';

describe('onboarding', () => {
  test('asks for notifications only after saying why', async () => {
    const app = await openApp({ isOnboarded: false });
    expect(screen.getByText(/For safety alerts/)).toBeVisible();
    expect(app.notifier.timesAsked).toBe(0);

    await press('Continue');

    expect(app.notifier.timesAsked).toBe(1);
  });

  test.each([
    ['explains Motion & Fitness where the phone will ask for it', 'notAsked', 1],
    ['leaves Motion & Fitness out where the barometer is free', 'granted', 0],
  ])('%s', async (_rule, barometerAccess, count) => {
    await openApp({ isOnboarded: false, barometerAccess });

    expect(screen.queryAllByText('Motion & Fitness')).toHaveLength(count);
  });

  test('is not shown again', async () => {
    const app = await openApp({ isOnboarded: false });
    await press('Continue');

    await reopen(app);

    expect(screen.getByLabelText('Altitude 1,000 m')).toBeVisible();
  });
});
