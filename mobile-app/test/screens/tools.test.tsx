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

describe('Hiking', () => {
  async function finishHike() {
    const app = await openApp();
    await go('Tools', 'Hiking', 'Start');
    await settle(() => app.pass({ minutes: 10, everyS: 5, speedMs: 2.5, upM: 60 }));
    await go('Stop', 'Stop and save');
    return app;
  }

  test('opens the summary and its chart on stopping', async () => {
    await finishHike();

    expect(screen.getByLabelText('Distance, 1.49 km')).toBeVisible();
    expect(screen.getByLabelText(/^Altitude in m, between 1,00\d and 1,060$/)).toBeVisible();
  });

  test('can reopen and delete a past hike', async () => {
    await finishHike();

    await go('Back', 'Past hikes', '1 Jun 2027, 14:32', 'Delete this hike', 'Delete');

    expect(screen.getByText(/^No hikes yet/)).toBeVisible();
  });

  test('says when notifications are off', async () => {
    const app = await openApp();
    app.notifier.hasPermission = false;

    await go('Tools', 'Hiking');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  test('says why it cannot start without location', async () => {
    await openApp({ locationAccess: 'refused' });

    await go('Tools', 'Hiking');

    expect(screen.getByLabelText('Start')).toBeDisabled();
    expect(screen.getByText('A hike cannot start without precise location.')).toBeVisible();
  });
});

describe('Compass', () => {
  const FACING_EAST = { x: -22, y: 0, z: -42 };

  async function openCompass(options) {
    const app = await openApp(options);
    await go('Tools', 'Compass');
    return app;
  }

  const hold = (app, field) =>
    settle(() => {
      app.accelerometer.emit({ x: 0, y: 0, z: 1 });
      app.magnetometer.emit(field);
    });

  test('gives a magnetic heading without location', async () => {
    await hold(await openCompass({ locationAccess: 'refused' }), FACING_EAST);

    expect(screen.getByText('90° E')).toBeVisible();
  });

  test('adds the declination for true north', async () => {
    const app = await openCompass();
    await press('True');

    app.heading.emit({ magneticDeg: 3, trueDeg: 353 });
    await hold(app, FACING_EAST);

    expect(screen.getByText('80° E')).toBeVisible();
  });

  test('says what true north is missing', async () => {
    await openCompass({ locationAccess: 'refused' });

    await press('True');

    expect(
      screen.getByText('Location is not allowed, so the heading is still magnetic.'),
    ).toBeVisible();
  });

  test('warns of a magnet', async () => {
    await hold(await openCompass(), { x: 200, y: 0, z: 0 });

    expect(screen.getByText('Magnetic interference')).toBeVisible();
  });

  test('says so when the phone has none', async () => {
    const app = await openApp();
    app.magnetometer.isAvailable = async () => false;

    await go('Tools', 'Compass');

    expect(screen.getByText('This phone has no compass')).toBeVisible();
  });

  test.each([
    ['the screen', () => press('Back')],
    ['the app', (app) => settle(() => app.setInFront(false))],
  ])('stops its sensors on leaving %s', async (_name, leave) => {
    const app = await openCompass();
    const listening = () => app.magnetometer.listeners.size + app.accelerometer.listeners.size;
    expect(listening()).toBe(2);

    await leave(app);

    expect(listening()).toBe(0);
  });
});

test('Level shows the tilt in degrees', async () => {
  const app = await openApp();
  await go('Tools', 'Level');

  await settle(() => app.accelerometer.emit({ x: 0.1736, y: 0, z: 0.9848 }));

  expect(screen.getByLabelText('Left to right, 10.0°')).toBeVisible();
});

test('a comfort entry tunes the personal feels-like', async () => {
  await openApp({ isPro: true, isOnline: true });

  await go('Settings', 'Comfort log', 'Cold', 'Back', 'Tools', 'Weather');

  expect(screen.getByLabelText(/^Feels like, for you, −7 °C/)).toBeVisible();
});

test('a skin type brings UV tips', async () => {
  await openApp({ isPro: true, isOnline: true });

  await go('Tools', 'Weather', 'Choose your skin type', /^2\. Fair/, 'Back');

  expect(screen.getByText(/may burn in about 22 min/)).toBeVisible();
});
