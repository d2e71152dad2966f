import { screen } from '@testing-library/react-native';
import { AMERICAN } from '../locales';
import { gesture, go, openApp, press, settle } from '../rendered-app';

const picture = () => screen.getByTestId('summit-picture');

test('Check-In closes on a double tap', async () => {
  await openApp();
  await press('Open Check-In');

  await gesture('check-in');

  expect(screen.getByText('Pressure')).toBeVisible();
});

describe('the picture', () => {
  test('marks a rough altitude', async () => {
    await openApp({ locationAccess: 'refused' });

    await press('Open Check-In');

    expect(picture()).toHaveTextContent(/^≈1,000 mNo position/);
  });

  test.each([
    ['gives the ± of a rough position', 2000, /″EPosition ±2,000 m1 Jun/],
    ['leaves out a ± of up to 100 m', 100, /″E1 Jun/],
  ])('%s', async (_rule, accuracyM, text) => {
    const app = await openApp({ locationAccess: 'refused' });
    await settle(() => app.changePhone({ locationAccess: 'granted' }));
    await settle(() => app.pass({ seconds: 1, fix: { accuracyM } }));

    await press('Open Check-In');

    expect(picture()).toHaveTextContent(text);
  });

  test('gives the age of an old position', async () => {
    const app = await openApp();
    await settle(() => app.pass({ minutes: 3, everyS: 5, fix: null }));

    await press('Open Check-In');

    expect(picture()).toHaveTextContent(/Position 3 min old/);
  });

  test('follows the phone’s units and clock', async () => {
    await openApp({ locale: AMERICAN, altitudeM: 3048 });

    await press('Open Check-In');

    expect(picture()).toHaveTextContent(/^10,000 ft.+2:32 PM/);
  });
});

describe('Capture', () => {
  test.each([
    ['says what to do after a refusal', async () => 'refused', /^Not saved. Allow Hypso/],
    ['says so when saving fails', () => Promise.reject(new Error('Full')), /could not be saved/],
  ])('%s', async (_rule, save, message) => {
    const app = await openApp();
    app.adapters.photoLibrary.save = save;

    await go('Open Check-In', 'Capture');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('lets the picture be shared, even if it could not be saved', async () => {
    const { photoLibrary } = (await openApp()).adapters;
    photoLibrary.takePictureOf = async () => 'file:///summit.png';
    photoLibrary.save = async () => 'refused';
    const share = jest.spyOn(photoLibrary, 'share');

    await go('Open Check-In', 'Capture', 'Share');

    expect(share).toHaveBeenCalledWith('file:///summit.png');
  });
});
