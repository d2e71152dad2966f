import { screen } from '@testing-library/react-native';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { go, openApp, press, reopen, settle, show, wait } from '../rendered-app';
import { damagedFile, fillDisk, stallStorage } from './broken-storage';

const FAULTS = [
  {
    name: 'a full disk',
    told: 'The phone’s storage is full',
    async cause(app) {
      await fillDisk(app);
      await settle(() => app.pass({ minutes: 90, everyS: 60 }));
    },
  },
  {
    name: 'a damaged database',
    told: 'Hypso’s saved data is damaged',
    async cause(app) {
      app.phone.sql = openSqlDriver(damagedFile());
      await reopen(app);
    },
  },
  {
    name: 'a database that never answers',
    told: 'Saved data is not answering',
    async cause(app) {
      screen.unmount();
      stallStorage(app);
      void app.relaunch();
      await settle();
      await app.pass({ seconds: 2 });
      await app.pass({ seconds: 15 });
      await show(app);
    },
  },
  {
    name: 'a damaged settings value',
    told: 'Some saved data could not be read',
    async cause(app) {
      app.phone.values.set('hypso.settings', '{"isOnb');
      await reopen(app);
      await press('Continue');
    },
  },
  {
    name: 'location withdrawn',
    told: 'No access to location',
    cause: (app) => settle(() => app.changePhone({ locationAccess: 'refused' })),
  },
  {
    name: 'a barometer that throws',
    told: 'The barometer has failed',
    async cause(app) {
      app.adapters.barometer.getAccess = () => Promise.reject(new Error('No sensor service'));
      await settle(() => app.changePhone({}));
    },
  },
];

describe.each(FAULTS)('with $name', ({ cause, told }) => {
  let app;

  beforeEach(async () => {
    app = await openApp({ altitudeM: 1000 });
    await cause(app);
  });

  test('the user is told', () => {
    expect(screen.getByText(told)).toBeVisible();
  });

  test('the altitude goes on', async () => {
    await settle(() => app.pass({ minutes: 2, upM: 55, speedMps: 3 }));

    expect(screen.getByLabelText(/^Altitude ≈?1,05\d m$/)).toBeVisible();
  });

  test('SOS works', async () => {
    await go('Tools', 'SOS');
    await wait(5);

    expect(app.messaging.shared).toEqual([expect.stringMatching(/altitude ≈?1,000 m/)]);
  });
});
