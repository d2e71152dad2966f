import { selectFaults } from '@/features/shared';
import { selectTrip } from '@/features/sickness-risk';
import { runApp, START_TS } from './running-app';
import { copyFixture } from './stored-fixture';

const DAY_MS = 86_400_000;

/** Opens a copy of the fixture, edited into another state that format 1 could hold. */
async function openEdited(script, { answer, ...phone } = {}) {
  const { sql, values } = copyFixture('format-1');
  await sql.exec(script);
  if (answer !== undefined) values.set('hypso.risk', JSON.stringify({ answer }));
  return runApp({ now: START_TS + 180_000, altitudeM: 3620, sql, values, ...phone });
}

const editCalibration = (pathsAndValues) =>
  `UPDATE checkpoints SET json = json_set(json, ${pathsAndValues}) WHERE name = 'calibration'`;

test('a calibration by GPS still applies', async () => {
  const app = await openEdited(editCalibration("'$.calibration.setBy', 'gps'"));

  await app.pass({ seconds: 1, fix: null });

  expect(app.shown()).toMatchObject({ altitudeM: expect.closeTo(3650), source: 'calibrated' });
});

test('a known altitude without a barometer still corrects GPS', async () => {
  const correction = `json_object('altOffsetM', 25, 'ts', ${START_TS})`;
  const app = await openEdited(
    editCalibration(`'$.calibration', NULL, '$.gpsCorrection', ${correction}`),
    { barometerAccess: 'missing' },
  );

  await app.pass({ seconds: 1 });

  expect(app.shown().altitudeM).toBe(3645);
});

test('a reading with an offset shows the altitude that it did', async () => {
  const app = await openEdited(
    'UPDATE readings SET altitudeM = 3645, altOffsetM = 25 WHERE id = 1',
  );

  expect((await app.rows('readings'))[0]).toMatchObject({ autoAltM: 3620, altOffsetM: 25 });
});

test('the answer "here" becomes a night at that height', async () => {
  const app = await openEdited('', { answer: { ts: START_TS, altitudeM: null } });

  expect(app.select(selectTrip).lastNight).toMatchObject({
    altitudeM: expect.closeTo(3650),
    basis: 'entered',
  });
});

test('a trek that was under way gets its nights, once and for good', async () => {
  const moveBack = (id, days, altitudeM) =>
    `UPDATE readings SET ts = ts - ${days * DAY_MS}, altitudeM = ${altitudeM}, baroAltM = ${altitudeM} WHERE id = ${id};`;
  const app = await openEdited(
    moveBack(20, 3, 2600) + moveBack(21, 2, 3000) + moveBack(22, 1, 3300),
    { answer: null },
  );

  await app.relaunch();

  const lastNights = app.select(selectTrip).nights.slice(-3);
  expect(lastNights.map(({ altitudeM }) => altitudeM)).toEqual([2600, 3000, 3300]);
});

test('damaged checkpoints do not hold up the migration', async () => {
  const app = await openEdited("UPDATE checkpoints SET json = '{'");

  expect(app.select((state) => state.contacts)).toHaveLength(1);
  expect(app.select(selectFaults)).toEqual(['loading']);
});
