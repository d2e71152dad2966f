import { screen } from '@testing-library/react-native';
import { openApp, press, reopen } from '../rendered-app';

describe('onboarding', () => {
  test('asks for notifications only after saying why', async () => {
    const app = await openApp({ isOnboarded: false });
    expect([screen.getByText(/For safety alerts/), app.notifier.timesAsked]).toEqual([
      expect.anything(),
      0,
    ]);

    await press('Continue');

    expect(app.notifier.timesAsked).toBe(1);
  });

  test.each([
    ['notAsked', 1],
    ['granted', 0],
  ])('with the barometer %s names Motion & Fitness %d times', async (barometerAccess, count) => {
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
