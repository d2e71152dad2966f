import { returnToAutomatic, setKnownAltitude } from '@/features/altimeter';
import { unitsChosen } from '@/features/settings';
import { evenings, glance, trek } from '@/test/trekking-app';
import { enterLastNight } from '../services/night-service';

/** The glances during which an alert fired. */
async function alertedAt([first, ...rest]) {
  const app = await trek([first]);
  const alerted = app.alerts().length > 0 ? [first] : [];
  for (const next of rest) {
    const countBefore = app.alerts('altitudeRisk').length;
    await glance(app, next);
    if (app.alerts('altitudeRisk').length > countBefore) alerted.push(next);
  }
  return alerted;
}

test.each([
  [
    'a careful trek is never alerted',
    evenings(1400, 2600, 3050, 3500, 3500, 3950, 4400, 4400, 4850),
    [],
  ],
  [
    'a rushed climb is alerted at each hut',
    evenings(900, 2720, 3720, 4703),
    ['3 19:00 3720', '4 19:00 4703'],
  ],
  [
    'a resident is never alerted',
    ['1 12:00 3640', '3 12:00 3640', '9 12:00 3640', '20 12:00 3640'],
    [],
  ],
  ['an assumed ascent does not alert', ['1 12:00 4000'], []],
  ['Low does not alert, even above the limit', ['1 19:00 2300', '2 12:00 2990'], []],
  [
    'a height that the ± leaves within the limit does not alert',
    ['1 19:00 1000', '2 12:00 2905'],
    [],
  ],
  [
    'a ski week is alerted on its first day alone',
    ['1 20:00 1600', '2 11:00 3400', '2 20:00 1600', '3 11:00 3400'],
    ['2 11:00 3400'],
  ],
  [
    'a skier who is still up at 18:00 is alerted again',
    ['1 20:00 1600', '2 11:00 3400', '2 20:00 1600', '3 18:00 3400'],
    ['2 11:00 3400', '3 18:00 3400'],
  ],
  [
    'a level alerts once a day, also after a dip',
    ['1 20:00 1600', '2 11:00 3400', '2 13:00 1600', '2 15:00 3400', '3 01:00 3400'],
    ['2 11:00 3400'],
  ],
  [
    'a higher level alerts on the same day',
    ['1 20:00 2700', '2 20:00 2700', '3 11:00 3500', '3 14:00 3900'],
    ['3 11:00 3500', '3 14:00 3900'],
  ],
])('%s', async (_title, glances, alerted) => {
  expect(await alertedAt(glances)).toEqual(alerted);
});

test('the alert names the limit, in the present units', async () => {
  const app = await trek(['1 20:00 1600', '2 11:00 3800']);

  await app.dispatch(unitsChosen({ length: 'ft' }));

  expect(app.strip()).toEqual({
    altitudeRisk: 'High at 12,467 ft. Come back below 9,200 ft to sleep.',
  });
});

test('on a fresh install it does not take a night at sea level for granted', async () => {
  const app = await trek(['1 08:30 4400', '1 10:00 4620']);

  expect(app.strip().altitudeRisk).toMatch(/Unless you slept high last night/);
});

test('it does not repeat', async () => {
  const app = await trek(['1 20:00 1600', '2 11:00 3400']);

  await app.pass({ minutes: 60, everyS: 30 });

  expect(app.alerts()).toHaveLength(1);
});

test('a rise to High during the 15 minutes fires when they end', async () => {
  const app = await trek([...evenings(2700, 2700), '3 11:00 3500']);
  await app.pass({ minutes: 14, everyS: 5, upM: 400, speedMps: 2 });
  expect(app.alerts()).toHaveLength(1);

  await app.pass({ minutes: 1, everyS: 5 });

  expect(app.alerts()[1].message).toMatch(/^High at 3,900 m/);
});

describe('after a mistake is corrected', () => {
  const MISTAKES = [
    ['night', enterLastNight(0), enterLastNight(2700)],
    ['known altitude', setKnownAltitude(6000), returnToAutomatic()],
  ];

  async function correct(mistake, correction) {
    const app = await trek(['1 08:00 3000']);
    for (const action of [enterLastNight(2700), mistake, correction]) {
      await app.dispatch(action);
      await app.pass({ seconds: 5 });
    }
    return app;
  }

  test.each(MISTAKES)('in a %s, its alert leaves the strip', async (_what, mistake, correction) => {
    const app = await correct(mistake, correction);

    expect([app.alerts().length, app.strip()]).toEqual([1, {}]);
  });

  test.each(MISTAKES)('in a %s, a real alert still fires', async (_what, mistake, correction) => {
    const app = await correct(mistake, correction);

    await glance(app, '1 11:00 3600');

    expect(app.alerts()[1].message).toMatch(/^Moderate/);
  });
});
