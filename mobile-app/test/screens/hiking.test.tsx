import { screen } from '@testing-library/react-native';
import { go, openApp, settle } from '../rendered-app';

describe('Hiking', () => {
  async function finishHike() {
    const app = await openApp();
    await go('Tools', 'Hiking', 'Start');
    await settle(() => app.pass({ minutes: 10, everyS: 5, speedMps: 2.5, upM: 60 }));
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
