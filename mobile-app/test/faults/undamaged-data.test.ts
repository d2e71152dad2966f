import { readFileSync } from 'node:fs';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { selectHike, startHike, stopHike } from '@/features/hiking';
import { selectSosNote, selectUnits, settingsChanged } from '@/features/settings';
import { selectFaults } from '@/features/shared';
import { addContact } from '@/features/sos/services/contact-service';
import { hike, STRIDE_M, walk } from '../hiking-app';
import { runApp } from '../running-app';
import { damagedFile, fillDisk, freeDisk, GARBAGE } from './broken-storage';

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

    expect(app.select(selectHike)).toMatchObject({ state: 'paused', elapsedMs: 60_000 });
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

    expect(app.select(selectHike)).toMatchObject({ elapsedMs: 595_000, gainM: 0 });
    expect(app.shown().hike.distanceM).toBeNear(720, 2 * STRIDE_M);
  });
});
