import { screen } from '@testing-library/react-native';
import { go, openApp, press, settle, type } from '../rendered-app';

describe('Calibration', () => {
  async function enter(typed, options) {
    const app = await openApp({ altitudeM: 1500, ...options });
    await go('Settings', 'Altitude calibration');
    await type('Known altitude (m)', typed);
    await press('Set altitude');
    return app;
  }

  test('takes a typed altitude', async () => {
    await enter('5000 ft');

    expect(
      screen.getByLabelText('Altitude now, 1,524 m, ±4 m · calibrated by you just now'),
    ).toBeVisible();
  });

  test('keeps text that it cannot read, and says why', async () => {
    await enter('1.524');

    expect(screen.getByText(/thousands or decimals/)).toBeVisible();
    expect(screen.getByLabelText('Known altitude (m)')).toHaveDisplayValue('1.524');
  });

  test('takes an altitude far from the reading only once confirmed', async () => {
    const app = await enter('5000');
    expect(app.shown().altitudeM).toBeCloseTo(1500);

    await press('Use 5,000 m');

    expect(app.shown().altitudeM).toBe(5000);
  });

  test('says when there is nothing to calibrate', async () => {
    await enter('1524', { locationAccess: 'refused', barometerAccess: 'missing' });

    expect(screen.getByText('There is no live reading to calibrate yet.')).toBeVisible();
  });

  test('stops saying so once a reading has come', async () => {
    const app = await enter('1524', { locationAccess: 'refused', barometerAccess: 'missing' });

    await settle(() => app.changePhone({ locationAccess: 'granted' }));
    await settle(() => app.pass({ seconds: 1 }));

    expect(screen.queryByText('There is no live reading to calibrate yet.')).toBeNull();
  });
});
