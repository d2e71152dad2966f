import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { selectFaults } from '@/features/shared';
import { walk } from '@/test/hiking-app';
import { runApp, START_TS } from '@/test/running-app';
import { scratchFile } from '@/test/scratch-file';

/** Where and when the fixture's running hike took its last fix, 29 m from its start. */
const LAST_FIX = { now: START_TS + 150_000, lat: 46.559549, altitudeM: 3620 };

function openFixture() {
  const path = scratchFile();
  copyFileSync(join(__dirname, '../../../test/fixtures/format-1/hypso.db'), path);
  return openSqlDriver(path);
}

test('a hike that the first release left running goes on in mid-stride', async () => {
  const app = await runApp({ ...LAST_FIX, sql: openFixture() });

  await app.pass(walk(0, { seconds: 10, speedMps: 1, upM: 7 }));

  expect(app.shown().hike).toEqual({ distanceM: 39, gainM: expect.closeTo(7, 0), timeS: 40 });
});

test('the empty progress that it stored after a pause can be read', async () => {
  const sql = openFixture();
  await sql.exec(`UPDATE checkpoints SET json = json_set(json, '$.trail', NULL, '$.climb', NULL)
                  WHERE name = 'hikeProgress'`);

  const app = await runApp({ ...LAST_FIX, sql });

  expect(app.select(selectFaults)).toEqual([]);
});
