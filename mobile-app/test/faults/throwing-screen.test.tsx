import { screen } from '@testing-library/react-native';
import { go, openApp, press, wait } from '../rendered-app';

describe('a screen that throws', () => {
  async function breakCompass() {
    const app = await openApp();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(app.magnetometer, 'watch').mockImplementationOnce(() => {
      throw new Error('No sensor service');
    });
    await go('Tools', 'Compass');
    return app;
  }

  test('says so, and shows the altitude', async () => {
    await breakCompass();

    expect(screen.getByText('This screen has failed')).toBeVisible();
    expect(screen.getByLabelText(/^Altitude now, 1,000 m/)).toBeVisible();
  });

  test('still offers SOS', async () => {
    const app = await breakCompass();

    await press('SOS');
    await wait(5);

    expect(app.messaging.shared).toHaveLength(1);
  });

  test('can be tried again', async () => {
    await breakCompass();

    await press('Try again');

    expect(screen.getByText('Magnetic')).toBeVisible();
  });
});
