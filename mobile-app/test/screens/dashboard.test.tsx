import { screen } from '@testing-library/react-native';
import { gesture, go, openApp, press, settle } from '../rendered-app';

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

test('choosing the other slot’s reading swaps the two', async () => {
  await openApp({ isPro: true });

  await gesture('slot-1');
  await press('Oxygen');

  expect(
    screen.getAllByText(/^(Equiv. oxygen|Pressure)$/).map(({ children }) => children[0]),
  ).toEqual(['Equiv. oxygen', 'Pressure']);
});

test('it says when the sensors disagree', async () => {
  const app = await openApp({ altitudeM: 400 });

  await settle(() => app.pass({ seconds: 60, pressureHpa: 700 }));

  expect(screen.getByText(/^GPS may be wrong/)).toBeVisible();
});
