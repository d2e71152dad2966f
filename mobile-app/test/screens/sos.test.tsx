import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { go, openApp, press, settle, type, wait } from '../rendered-app';

describe('SOS', () => {
  test.each([[['Tools']], [['Tools', 'Hiking']], [['Tools', 'Altitude Safety']]])(
    'is one tap from %j',
    async (path) => {
      const app = await openApp();

      await go(...path, 'SOS');
      await wait(5);

      expect(app.messaging.shared).toHaveLength(1);
    },
  );

  test('leaves its text on screen, with the saved note', async () => {
    await openApp();
    await go('Settings', 'SOS note');
    await type('Note', 'Two people.');

    await go('Back', 'Tools', 'SOS');
    await wait(5);

    expect(screen.getByText(/^SOS\. I need help\..+Two people\.$/)).toBeVisible();
    expect(screen.getByText('Message opened')).toBeVisible();
  });

  test('opens once for two quick taps', async () => {
    const app = await openApp();
    await press('Tools');
    const button = screen.getByLabelText('SOS');

    await settle(() => [fireEvent.press(button), fireEvent.press(button)]);
    await wait(20);

    expect(app.messaging.shared).toHaveLength(1);
  });

  test('is stopped by Android’s back button', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openApp();
    await go('Tools', 'SOS');
    await wait(4);

    await settle(listen.mock.calls.at(-1)[1]);
    await wait(10);

    expect(app.messaging.shared).toEqual([]);
  });
});
