import { array, assert, asyncProperty, integer, record } from 'fast-check';
import { runApp } from '@/test/running-app';
import { setTimeZone } from '@/test/time-zone';
import { evenings, glance, trek } from '@/test/trekking-app';
import { selectToday, selectTrip } from '../night-selectors';
import { enterLastNight, enterNight } from '../services/night-service';

const knownNightsM = (app) =>
  app
    .select(selectTrip)
    .nights.filter(({ basis }) => basis !== 'unrecorded')
    .map(({ altitudeM }) => Math.round(altitudeM));

test.each([
  ['a night before the first reading is assumed at sea level', ['1 14:00 3000'], 0, false],
  [
    'an afternoon arrival and a breakfast glance make a sure night',
    ['1 15:30 2610', '2 07:00 2610'],
    2610,
    true,
  ],
  ['a sunset on a summit is not a night there', ['1 19:00 4200', '2 14:00 10'], 10, false],
  ['a dawn at the trailhead is not a night there', ['1 12:00 1600', '2 05:30 3300'], 1600, false],
  [
    'two ski days make no sure night at the top',
    ['1 20:00 1600', '2 16:30 3400', '3 10:00 3400'],
    3400,
    false,
  ],
  [
    'a summit night is slept at the hut',
    ['1 19:00 4700', '2 03:00 5300', '2 07:00 5895'],
    4700,
    true,
  ],
  [
    'noons at the height of a sure night keep the nights sure',
    ['1 19:00 3100', '2 12:00 3100', '5 12:00 3100'],
    3100,
    true,
  ],
  [
    'two weekends at one hut make no sure week there',
    ['1 19:00 3100', '2 12:00 3100', '8 12:00 3100'],
    3100,
    false,
  ],
  ['just before 04:00 it is still tonight', [...evenings(2600, 3000), '3 03:59 3000'], 2600, true],
  ['at 04:00 tonight becomes last night', [...evenings(2600, 3000), '3 04:00 3000'], 3000, true],
])('%s', async (_title, glances, lastM, isSure) => {
  expect((await trek(glances)).shown().night).toMatchObject({
    lastM: expect.closeTo(lastM, 0),
    isSure,
  });
});

test('a rough morning reading does not undercut a sharp evening one', async () => {
  const app = await trek(['1 19:00 3400']);

  app.mountain.weatherHpa = 4;
  await app.relaunch({ hoursLater: 12 });
  await app.pass({ seconds: 20, fix: null });

  expect(app.shown().night.lastM).toBeNear(3400, 1);
});

test('a night that GPS never reached is placed once the altitude is calibrated', async () => {
  const app = await runApp({ altitudeM: 3400, warmerC: -15, seaLevelHpa: 1003 });
  await app.pass({ seconds: 20, fix: null });
  await app.relaunch({ hoursLater: 16 });
  await app.pass({ seconds: 12, fix: null });
  expect(app.shown().night.lastM).toBeGreaterThan(3600);

  await app.pass({ seconds: 60 });

  expect(app.shown().night.lastM).toBeNear(3400, 1);
});

test('a night is worked out while the app stays open across 04:00', async () => {
  const app = await trek(['1 23:50 3000']);

  await app.pass({ minutes: 255, everyS: 60 });

  expect(await app.rows('nights')).toMatchObject([{ isSure: 1 }]);
});

test('a stored night holds no position', async () => {
  const [{ height }] = await (await trek(evenings(2600, 3000))).rows('nights');

  expect(JSON.parse(height)).not.toHaveProperty('lat');
});

describe('the user’s entry', () => {
  const sayHome = (app, altitudeM) =>
    app.dispatch(enterNight({ day: app.select(selectToday) - 1, altitudeM, isHome: true }));

  test('wins over the record, also after a restart', async () => {
    const app = await trek(evenings(2600, 3000));
    await app.dispatch(enterLastNight(2900));

    await glance(app, '2 20:00 3000');

    expect(app.shown().night).toMatchObject({ lastM: 2900, isSure: true });
  });

  test('of "I live this high" fills a week', async () => {
    const app = await trek(['1 12:00 3640']);

    await sayHome(app, 3640);

    expect(knownNightsM(app)).toEqual(Array(7).fill(3640));
  });

  test('of "I live this high" goes whole when it is corrected', async () => {
    const app = await trek(['1 12:00 3640']);
    await sayHome(app, 3640);

    await app.dispatch(enterLastNight(500));

    expect(app.shown().night.limitM).toBe(2800);
  });

  test('outranks an older altitude while the sensors are silent', async () => {
    const app = await trek(['1 19:00 2900', '2 08:00 2900'], { barometerAccess: 'missing' });
    await app.relaunch({ hoursLater: 22 });

    await app.dispatch(enterLastNight(3600));

    expect(app.shown().risk).toBe('moderate');
  });

  test('has expired if it is dated in the future', async () => {
    const app = await trek(['1 18:00 3000']);
    await app.dispatch(enterLastNight(2900));

    await glance(app, '1 12:00 3000');

    expect(app.shown().night.isSure).toBe(false);
  });
});

describe('with the phone’s hours', () => {
  test.each([
    ['begins', '2027-03-27'],
    ['ends', '2027-10-30'],
  ])('the day turns at 04:00 in the night when summer time %s', async (_change, date) => {
    const app = await trek(['1 19:00 3000', '2 03:50 3000'], {
      firstDayTs: Date.parse(`${date}T12:00Z`),
    });
    expect(knownNightsM(app)).toEqual([]);

    await glance(app, '2 04:00 3000');

    expect(knownNightsM(app)).toEqual([3000]);
  });

  test.each([
    ['east', 'Asia/Kathmandu'],
    ['west', 'America/Lima'],
  ])('a flight %s neither adds a night nor loses one', async (_way, zone) => {
    const app = await trek(['1 20:00 400', '2 06:00 400']);

    setTimeZone(zone);
    await glance(app, '2 20:00 2600');
    await glance(app, '3 07:00 2600');

    expect(knownNightsM(app)).toEqual([400, 2600]);
  });

  test('a clock that was three days ahead for a moment leaves no false nights', async () => {
    const app = await trek([
      '1 19:00 2600',
      '4 19:00 2600',
      '1 19:05 2600',
      '2 19:00 3000',
      '3 19:00 3400',
    ]);

    expect(knownNightsM(app)).toEqual([2600, 3000]);
  });
});

test('after any trek, a restart changes neither the nights nor the limit', () => {
  const steps = array(
    record({ hoursLater: integer({ min: 1, max: 60 }), atM: integer({ min: 100, max: 6000 }) }),
    { minLength: 3, maxLength: 10 },
  );
  const property = asyncProperty(steps, async (glances) => {
    const app = await trek(['1 12:00 500']);
    for (const next of glances) {
      await app.relaunch(next);
      await app.pass({ seconds: 6, everyS: 2 });
    }
    const trip = app.select(selectTrip);
    const { limitM } = app.shown().night;

    await app.relaunch();

    expect(trip).toMatchObject(app.select(selectTrip));
    expect(app.shown().night.limitM).toBeCloseTo(limitM);
  });

  return assert(property, { seed: 3, numRuns: 25 });
});
