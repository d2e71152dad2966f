import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { addContact } from '@/features/sos/services/contact-service';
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

describe('an SOS opened before the first fix', () => {
  const TEN_KM_NORTH = { lat: 46.6553 };

  async function openThenGetFix() {
    const app = await openApp();
    await settle(() => app.pass({ minutes: 10, everyS: 60, fix: null }));
    await go('Tools', 'SOS');
    await wait(5);
    await settle(() => app.pass({ seconds: 1, fix: TEN_KM_NORTH }));
    return app;
  }

  test('shows the new position in its text', async () => {
    await openThenGetFix();

    expect(screen.getByText(/^SOS\. I need help\. Position 46\.6553/)).toBeVisible();
  });

  test('offers to send again', async () => {
    await openThenGetFix();

    expect(screen.getByText('There is a better position now')).toBeVisible();
  });

  test('is sent again with the new position, which ends the offer', async () => {
    const app = await openThenGetFix();

    await press('Send again');

    expect(app.messaging.shared[1]).toContain('Position 46.6553, 7.9811 ±8 m, altitude');
    expect(screen.getByText('Message opened')).toBeVisible();
  });
});

describe('an opened SOS', () => {
  test('can be texted to one contact alone', async () => {
    const app = await openApp({ isPro: true });
    await settle(() => app.dispatch(addContact('Hut', '+41791234567')));
    await settle(() => app.dispatch(addContact('Home', '+41797654321')));
    await go('Tools', 'SOS');
    await wait(5);

    await press('Text Home');

    expect(app.messaging.composed.map(({ phones }) => phones)).toEqual([
      ['+41791234567', '+41797654321'],
      ['+41797654321'],
    ]);
  });

  test('opens the dialler with 112', async () => {
    const app = await openApp();
    await go('Tools', 'SOS');
    await wait(5);

    await press('Call 112');

    expect(app.messaging.dialled).toEqual(['112']);
  });

  test('says so when the dialler does not open', async () => {
    const app = await openApp();
    app.messaging.openDialler = () => Promise.reject(new Error('No phone app'));
    await go('Tools', 'SOS');
    await wait(5);

    await press('Call 112');

    expect(screen.getByText(/^No call was started/)).toBeOnTheScreen();
  });
});

describe('a contact’s number', () => {
  async function submit(phone) {
    const app = await openApp({ isPro: true });
    await go('Settings', 'Emergency contacts');
    await type('Name', 'Hut');
    await type('Phone number', phone);
    await press('Save contact');
    return app;
  }

  test('without a country code is shown in full before it is saved', async () => {
    const app = await submit('079 123 45 67');
    expect(screen.getByText('+41 79 123 45 67')).toBeOnTheScreen();

    await press('Save this number');

    expect(await app.rows('contacts')).toMatchObject([{ name: 'Hut', phone: '+41791234567' }]);
  });

  test('that is a digit short can be corrected before it is saved', async () => {
    const app = await submit('+44 7911 12345');
    expect(screen.getByText(/^This does not look like a working number/)).toBeOnTheScreen();

    await press('Cancel');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+44 7911 12345');
    expect(await app.rows('contacts')).toEqual([]);
  });
});
