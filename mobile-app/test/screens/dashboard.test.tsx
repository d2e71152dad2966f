import { screen } from '@testing-library/react-native';
import { gesture, go, openApp, press, reopen, settle, type } from '../rendered-app';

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

describe('location', () => {
  test.each([
    ['refused', 'Enable location', 'openAppSettings'],
    ['approximate', 'Allow precise location', 'openAppSettings'],
    ['switchedOff', 'Switch it on', 'openLocationSettings'],
  ])('that is %s offers "%s"', async (locationAccess, label, call) => {
    const app = await openApp({ locationAccess });
    const open = jest.spyOn(app.adapters.system, call);

    await press(label);

    expect(open).toHaveBeenCalled();
  });

  test('that was allowed only once is asked for again', async () => {
    const app = await openApp({ locationAccess: 'refused' });
    app.adapters.gps.requestAccess = async () => (app.phone.locationAccess = 'granted');

    await press('Enable location');

    expect(screen.queryByText('No access to location')).toBeNull();
  });

  test('recovers on return from the phone’s settings', async () => {
    const app = await openApp({ locationAccess: 'refused' });

    await settle(() => app.changePhone({ locationAccess: 'granted' }));
    await settle(() => app.pass({ seconds: 1 }));

    expect(screen.getByText('46.5582, 7.9811')).toBeVisible();
    expect(screen.queryByText('Enable location')).toBeNull();
  });

  test('is noticed being switched on without leaving the app', async () => {
    const app = await openApp({ locationAccess: 'switchedOff' });

    app.phone.locationAccess = 'granted';
    await settle(() => app.pass({ seconds: 10 }));

    expect(screen.queryByText('Switch it on')).toBeNull();
  });
});

test('the copy button copies the decimal coordinates', async () => {
  const app = await openApp();
  const copy = jest.spyOn(app.adapters.system, 'copyText');

  await press('Copy coordinates');

  expect(copy).toHaveBeenCalledWith('46.5582, 7.9811');
});

test('chosen units apply to the readings', async () => {
  await openApp({ altitudeM: 1524 });

  await go('Settings', 'ft', 'inHg', 'Dashboard');

  expect(screen.getByLabelText('Altitude 5,000 ft')).toBeVisible();
  expect(screen.getByLabelText(/^Pressure, 24.90 inHg/)).toBeVisible();
});

test('an alert can be dismissed from the strip', async () => {
  await openApp({ altitudeM: 5200 });

  await press(/^Dismiss: Altitude sickness risk/);

  expect(screen.queryByText(/^High at 5,200 m/)).toBeNull();
});

test('choosing the other slot’s reading swaps the two', async () => {
  await openApp({ isPro: true });

  await gesture('slot-1');
  await press('Oxygen');

  expect(screen.getAllByText(/^(Oxygen|Pressure)$/).map(({ children }) => children[0])).toEqual([
    'Oxygen',
    'Pressure',
  ]);
});

describe('Check-In', () => {
  test('closes on a double tap', async () => {
    await openApp();
    await press('Open Check-In');

    await gesture('check-in');

    expect(screen.getByText('Pressure')).toBeVisible();
  });

  test('marks a rough altitude', async () => {
    await openApp({ locationAccess: 'refused' });

    await press('Open Check-In');

    expect(screen.getByTestId('summit-picture')).toHaveTextContent(/^≈1,000 mNo position/);
  });

  test.each([
    [/^Not saved. Allow Hypso/, async () => 'refused'],
    [/could not be saved/, () => Promise.reject(new Error('Disk full'))],
  ])('says %s when Capture does not work', async (message, savePictureOf) => {
    const app = await openApp();
    app.adapters.photoLibrary.savePictureOf = savePictureOf;

    await go('Open Check-In', 'Capture');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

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

  test('takes an altitude far from GPS only once confirmed', async () => {
    const app = await enter('5000');
    expect(app.shown().altitudeM).toBe(1500);

    await press('Use 5,000 m');

    expect(app.shown().altitudeM).toBe(5000);
  });

  test('says when there is nothing to calibrate', async () => {
    await enter('1524', { locationAccess: 'refused', barometerAccess: 'missing' });

    expect(screen.getByText('There is no live reading to calibrate yet.')).toBeVisible();
  });
});

describe('Altitude Safety', () => {
  test('drops the assumption when the user was here yesterday', async () => {
    await openApp({ altitudeM: 3200 });

    await go('How high were you yesterday?', 'Here');

    expect(screen.getByLabelText('Risk level: Low. Above 2,500 m')).toBeVisible();
  });

  test('takes a typed altitude for yesterday', async () => {
    await openApp({ altitudeM: 3200 });
    await go('How high were you yesterday?', 'Other');

    await type('Altitude yesterday (m)', '2 600');
    await press('Use this altitude');

    expect(screen.getByLabelText('Risk level: Moderate. Up 600 m in 24 h')).toBeVisible();
  });
});
