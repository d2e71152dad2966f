import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/features/shared';
import { hike, walk } from '../hiking-app';
import { go, openApp, settle } from '../rendered-app';

describe('Hiking', () => {
  async function walkTenMinutes() {
    const app = await openApp();
    await go('Tools', 'Hiking', 'Start');
    await settle(() => app.pass({ minutes: 10, everyS: 5, speedMps: 2.5, upM: 60 }));
    return app;
  }

  async function finishHike() {
    await walkTenMinutes();
    await go('Stop', 'Stop and save');
  }

  test('opens the summary and its chart on stopping', async () => {
    await finishHike();

    expect(screen.getByLabelText('Distance, 1.49 km')).toBeVisible();
    expect(screen.getByLabelText(/^Altitude in m, between 1,?00\d and 1,?060$/)).toBeVisible();
  });

  test('gives the highest point in the summary', async () => {
    await finishHike();

    expect(screen.getByLabelText('Highest point, 1,060 m')).toBeVisible();
  });

  test('says in the summary how long was not recorded', async () => {
    const { phone } = await hike([walk(5)]);
    await openApp({ sql: phone.sql, now: phone.now + 30 * MINUTE_MS });

    await go('Tools', 'Hiking', 'Stop', 'Stop and save');

    expect(screen.getByText(/^Not recorded: 30 min/)).toBeVisible();
  });

  test('shows the altitude', async () => {
    await walkTenMinutes();

    expect(screen.getByLabelText(/^Altitude now, 1,060 m/)).toBeVisible();
  });

  test.each([
    ['says that it is recording', {}, /^Recording\./],
    ['does not say so without GPS', { fix: null }, /^Waiting for GPS\./],
    ['says that a ride is not counted', { speedMps: 20 }, /^You are moving too fast/],
  ])('%s', async (_title, minute, status) => {
    const app = await walkTenMinutes();

    await settle(() => app.pass(walk(1, minute)));

    expect(screen.getByText(status)).toBeVisible();
  });

  test('says why it cannot resume without location', async () => {
    const app = await walkTenMinutes();
    await go('Pause');

    await settle(() => app.changePhone({ locationAccess: 'refused' }));

    expect(screen.getByLabelText('Resume')).toBeDisabled();
    expect(screen.getByText('A hike cannot go on without precise location.')).toBeVisible();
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
