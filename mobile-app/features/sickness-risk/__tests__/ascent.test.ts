import { setKnownAltitude } from '@/features/altimeter';
import { deleteHike, startHike, stopHike } from '@/features/hiking';
import { runApp } from '@/test/running-app';
import { glance, trek } from '@/test/trekking-app';
import { selectAscentTile, selectRiskTexts } from '../risk-texts';
import { enterLastNight } from '../services/night-service';

test.each([
  [
    'a glance each evening gives the day’s ascent',
    ['1 19:00 2610', '2 19:12 3000', '3 19:00 3400'],
    400,
  ],
  ['a day’s ascent still counts at dawn', ['1 18:00 2800', '2 15:00 3450', '3 06:00 3450'], 650],
  [
    'an ascent fades as its hours leave the last 24',
    ['1 19:00 2800', '2 16:00 3400', '3 11:00 3400'],
    300,
  ],
  ['a long gap does not hide a big day', ['1 06:00 2000', '2 17:00 3400'], 1400],
  [
    'after a week away it counts from the last altitude known',
    ['1 12:00 400', '8 12:00 3000'],
    2600,
  ],
  [
    'ups and downs are not summed',
    ['1 19:00 2800', '2 19:00 2800', '3 10:00 3100', '3 12:00 2800', '3 14:00 3100'],
    300,
  ],
  [
    'it counts from a valley crossed today',
    ['1 19:00 3400', '2 19:00 3400', '3 10:00 3100', '3 14:00 3800'],
    700,
  ],
])('%s', async (_title, glances, ascentM) => {
  expect((await trek(glances)).shown().ascentM).toBeNear(ascentM, 10);
});

test('a big ascent is still High late that evening', async () => {
  const app = await trek(['1 12:00 500', '2 11:00 3450', '2 23:45 3450']);

  expect(app.shown().risk).toBe('high');
});

test('a fresh install assumes a night at sea level, and says so', async () => {
  const app = await trek(['1 14:00 3200']);

  expect(app.select(selectRiskTexts)).toMatchObject({
    name: 'High',
    assumption: 'Assumes a night at sea level.',
  });
});

test('an assumed night that does not raise the level stays out of the one figure for the ascent', async () => {
  const app = await trek(['1 08:00 2000', '1 14:00 3600']);

  expect(app.select(selectRiskTexts).reason).toBe('Up 1,600 m in 24 h');
  expect(app.select(selectAscentTile).value).toBe('1,600');
});

test('the level holds still at the same time of day as yesterday', async () => {
  const app = await trek(['1 07:00 2800']);
  await app.pass({ minutes: 5, everyS: 5 });
  await glance(app, '2 07:02 3450');

  const levels = new Set();
  for (let step = 0; step < 15; step++) {
    await app.pass({ seconds: 10, everyS: 5 });
    levels.add(app.shown().risk);
  }

  expect([...levels]).toEqual(['moderate']);
});

test('deleting today’s hike changes neither the risk nor the night', async () => {
  const app = await trek(['1 19:00 3200', '2 19:00 3200']);
  await app.relaunch({ hoursLater: 15, atM: 2700 });
  await app.dispatch(startHike());
  await app.pass({ minutes: 90, everyS: 30, upM: 600, speedMps: 1 });
  const { id } = await app.dispatch(stopHike());
  const { night } = app.shown();

  await app.dispatch(deleteHike(id));
  await app.relaunch();
  await app.pass({ seconds: 1 });

  expect(app.shown()).toMatchObject({ risk: 'moderate', night });
});

describe('after a night here', () => {
  async function runHere(options) {
    const app = await runApp({ altitudeM: 3000, seaLevelHpa: 1030, ...options });
    await app.dispatch(enterLastNight(3000));
    return app;
  }

  test.each([
    ['a first calibration', {}, [{ minutes: 3, fix: null }, { minutes: 3 }]],
    [
      'a first calibration that was 275 m low',
      {},
      [{ minutes: 2, fix: { altitudeM: 2725 } }, { minutes: 5 }],
    ],
    ['a storm', {}, [{ minutes: 5 }, { minutes: 180, everyS: 20, weatherHpa: -9 }]],
    [
      'GPS taking over from an uncalibrated barometer',
      {},
      [
        { minutes: 2, fix: null },
        { minutes: 2, pressureHpa: null },
      ],
    ],
    [
      'GPS sharpening without a barometer',
      { barometerAccess: 'missing' },
      [{ minutes: 2, fix: { altitudeM: 2000, accuracyM: 1500 } }, { minutes: 2 }],
    ],
  ])('%s is not ascent', async (_what, phone, stages) => {
    const app = await runHere(phone);

    for (const stage of stages) await app.pass(stage);

    expect(app.shown().ascentM).toBeLessThan(15);
  });
});

test('a known altitude is not ascent', async () => {
  const app = await trek(['1 19:00 3000', '2 19:00 3000', '3 07:00 3000']);

  await app.dispatch(setKnownAltitude(3150));

  expect(app.shown().ascentM).toBeLessThan(1);
});

test('a storm between two glances is not ascent', async () => {
  const app = await trek(['1 19:00 3000', '2 19:00 3000']);

  app.mountain.weatherHpa = -9;
  await glance(app, '3 07:00 3000');

  expect(app.shown().ascentM).toBeLessThan(20);
});
