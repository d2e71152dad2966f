import { screen } from '@testing-library/react-native';
import { go, openApp, press, settle } from '../rendered-app';

async function bringGale(app) {
  app.backend.weather.windMs = 20;
  await settle(() => app.reconnect());
  await settle(() => app.pass({ seconds: 1 }));
}

test('an alert can be dismissed from the strip', async () => {
  await bringGale(await openApp());

  await press('Dismiss: Strong wind');

  expect(screen.queryByText(/^Wind is/)).toBeNull();
});

test('the strip follows a switch to feet', async () => {
  await bringGale(await openApp());

  await go('Settings', 'ft', 'Dashboard');

  expect(screen.getByText(/^Wind is [\d.]+ mph/)).toBeVisible();
});

test('with notifications refused, an alert reaches a screen that has no strip', async () => {
  const app = await openApp();
  app.notifier.hasPermission = false;
  await go('Tools', 'Level');

  await bringGale(app);

  expect(screen.getByText(/^Strong wind: Wind is/)).toBeOnTheScreen();
});

test('Settings switches a kind of alert off', async () => {
  const app = await openApp();
  await go('Settings', 'Alerts', 'Strong wind');

  await bringGale(app);

  expect(app.alerts()).toEqual([]);
});
