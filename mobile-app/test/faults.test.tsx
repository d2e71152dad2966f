import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { selectSession, startHike, stopHike } from '@/features/hiking';
import { selectSosNote, selectUnits, settingsChanged } from '@/features/settings';
import { selectFaults } from '@/features/shared';
import { addContact } from '@/features/sos/services/contact-service';
import { hike, STRIDE_M, walk } from './hiking-app';
import { go, openApp, press, reopen, settle, wait } from './rendered-app';
import { runApp } from './running-app';

const GARBAGE = 'This is not a database. '.repeat(200);

function damagedFile() {
  const path = join(mkdtempSync(join(tmpdir(), 'hypso-')), 'hypso.db');
  writeFileSync(path, GARBAGE);
  return path;
}

/** SQLite then fails as it does on a full disk, once the pages that it has are used up. */
const fillDisk = (app) => app.phone.sql.exec('PRAGMA max_page_count = 1');
const freeDisk = (app) => app.phone.sql.exec('PRAGMA max_page_count = 100000');

const FAULTS = [
  {
    name: 'a full disk',
    told: 'Hypso cannot save',
    async cause(app) {
      await fillDisk(app);
      await settle(() => app.pass({ minutes: 90, everyS: 60 }));
    },
  },
  {
    name: 'a damaged database',
    told: 'Some saved data could not be read',
    async cause(app) {
      app.phone.sql = openSqlDriver(damagedFile());
      await reopen(app);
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
    await settle(() => app.pass({ minutes: 2, upM: 55, speedMs: 3 }));

    expect(screen.getByLabelText(/^Altitude ≈?1,05\d m$/)).toBeVisible();
  });

  test('SOS works', async () => {
    await go('Tools', 'SOS');
    await wait(5);

    expect(app.messaging.shared).toEqual([expect.stringMatching(/altitude ≈?1,000 m/)]);
  });
});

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

describe('undamaged data', () => {
  test('a hike keeps its totals through a full disk', async () => {
    const app = await hike([walk(1)]);
    await fillDisk(app);
    await app.pass(walk(8));
    await freeDisk(app);

    await app.pass(walk(1));

    expect(app.select(selectFaults)).toEqual([]);
    expect((await app.rows('sessions'))[0].distanceM).toBeNear(720, 20);
  });

  test('a hike that cannot be saved is paused, not lost', async () => {
    const app = await runApp({ sql: openSqlDriver(damagedFile()) });
    await app.dispatch(startHike());
    await app.pass(walk(1));

    await app.dispatch(stopHike());

    expect(app.select(selectSession)).toMatchObject({ state: 'paused', elapsedMs: 60_000 });
  });

  test('a damaged database file is left as it is', async () => {
    const path = damagedFile();
    const app = await runApp({ sql: openSqlDriver(path) });

    await app.pass({ seconds: 10 });

    expect(readFileSync(path, 'utf8')).toBe(GARBAGE);
  });

  test('a damaged calibration costs no contact', async () => {
    const app = await runApp();
    await app.dispatch(addContact('Hut', '+41791234567'));
    await app.pass({ seconds: 5 });
    await app.phone.sql.exec("UPDATE checkpoints SET json = '{'");

    await app.relaunch();

    expect(app.select((state) => state.contacts)).toMatchObject([{ name: 'Hut' }]);
  });

  test('one damaged setting costs no other', async () => {
    const values = new Map([['hypso.settings', '{"units":"furlongs","sosNote":"Red tent"}']]);

    const app = await runApp({ values });

    expect([app.select(selectUnits).length, app.select(selectSosNote)]).toEqual(['m', 'Red tent']);
  });

  test('settings that could not be read are not written over', async () => {
    const values = new Map([['hypso.settings', '{"sosNote":"Red tent"}']]);
    const get = jest.spyOn(values, 'get').mockImplementation(() => {
      throw new Error('Storage is locked');
    });
    const app = await runApp({ values });
    get.mockRestore();

    await app.dispatch(settingsChanged({ themeId: 'dark' }));

    expect(values.get('hypso.settings')).toBe('{"sosNote":"Red tent"}');
  });

  test('a hike goes on when the clock is set back a day', async () => {
    const app = await hike([walk(5)]);

    app.phone.now -= 86_400_000;
    await app.pass(walk(5));

    expect(app.select(selectSession)).toMatchObject({ elapsedMs: 595_000, gainM: 0 });
    expect(app.shown().hike.distanceM).toBeNear(720, 2 * STRIDE_M);
  });
});
