import { screen } from '@testing-library/react-native';
import { gesture, go, openApp, press } from '../rendered-app';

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
