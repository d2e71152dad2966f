import { screen } from '@testing-library/react-native';
import { go, openApp, press, settle } from '../rendered-app';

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

  test('does not take a quick turn in the Andes’ weak field for a magnet', async () => {
    const app = await openCompass();
    await hold(app, { x: 0, y: 20, z: 12 });

    app.phone.now += 100;
    await hold(app, { x: -20, y: 0, z: 12 });

    expect(screen.queryByText('Magnetic interference')).toBeNull();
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
    expect(listening()).toBeGreaterThan(0);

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
