import { screen, within } from '@testing-library/react-native';
import { gesture, go, openApp, press, settle } from '../rendered-app';

describe('1. a fresh install in airplane mode, with location allowed', () => {
  async function openFresh() {
    const app = await openApp({ isOnboarded: false, altitudeM: 3420, locationAccess: 'notAsked' });
    app.adapters.gps.requestAccess = async () => (app.phone.locationAccess = 'granted');
    await press('Continue');
    await settle(() => app.pass({ seconds: 10 }));
  }

  test('shows altitude, coordinates and pressure within 10 s', async () => {
    await openFresh();

    expect(screen.getByLabelText('Altitude 3,420 m')).toBeVisible();
    expect(screen.getByText('46.5582, 7.9811')).toBeVisible();
    expect(screen.getByText('46°33′29.5″N 7°58′52.0″E')).toBeVisible();
    expect(screen.getByLabelText('Pressure, 664.5 hPa, On the spot')).toBeVisible();
  });

  test('shows "No data yet" on every weather tile', async () => {
    await openFresh();

    await go('Tools', 'Weather');

    for (const tile of ['Feels like', 'Wind', 'Humidity', 'UV index']) {
      expect(screen.getByLabelText(`${tile}, –, No data yet`)).toBeVisible();
    }
  });
});

describe('2. a double tap on the dashboard', () => {
  test('shows only the altitude, the coordinates and the time', async () => {
    await openApp({ altitudeM: 3420 });

    await gesture('dashboard');

    expect(screen.getByTestId('summit-picture')).toHaveTextContent(
      ['3,420 m', '46.5582, 7.9811', '46°33′29.5″N 7°58′52.0″E', '1 Jun 2027, 14:32', 'Hypso'].join(
        '',
      ),
    );
    expect(screen.queryByText('Pressure')).toBeNull();
  });

  test('lets Capture save a picture without the buttons', async () => {
    const app = await openApp();
    const save = jest.spyOn(app.adapters.photoLibrary, 'takePictureOf');
    await gesture('dashboard');

    await press('Capture');

    expect(save.mock.calls[0][0].props.testID).toBe('summit-picture');
    expect(within(screen.getByTestId('summit-picture')).queryByRole('button')).toBeNull();
    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });
});

test('3. 700 hPa shows 14.4% oxygen and a High risk in Altitude Safety', async () => {
  const app = await openApp({ locationAccess: 'refused' });
  await settle(() => app.pass({ seconds: 5, pressureHpa: 700 }));

  await press(/^Altitude sickness risk/);

  expect(screen.getByLabelText('Equiv. oxygen, 14.4%')).toBeVisible();
  expect(screen.getByLabelText(/^Risk level: High/)).toBeVisible();
});
