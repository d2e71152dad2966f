import { setKnownAltitude } from '@/features/altimeter';
import { runApp } from '@/test/running-app';
import { selectDayOfPressure, selectTrend } from '../pressure-selectors';
import { selectTrendTexts } from '../pressure-texts';
import { twoGlances } from './glances';

const lookAgain = (between) => twoGlances({ hours: 3, ...between }, { isPro: true });

describe('at the same spot', () => {
  test.each([
    ['a fall of exactly 3 hPa in 3 h is deteriorating', -3, 3, 'deteriorating'],
    ['a fall just short of that is steady', -2.9, 3, 'steady'],
    ['a rise of exactly 3 hPa in 3 h is improving', 3, 3, 'improving'],
    ['a rise just short of that is steady', 2.9, 3, 'steady'],
    ['a longer span is scaled to 3 h', -6, 6, 'deteriorating'],
    ['a slower fall that adds up to 3 hPa is not steady', -3, 6, 'slowlyFalling'],
    ['a slower rise that adds up to 3 hPa is not steady', 3, 6, 'slowlyRising'],
    ['a fall too large for the altimeter to follow is still seen', -12, 3, 'deteriorating'],
    ['a reading under 3 h old is too young', 0, 2.9, 'unknown'],
    ['a reading 12 h old still serves', 0, 12, 'steady'],
    ['an older one does not', 0, 12.1, 'unknown'],
  ])('%s', async (_title, weatherHpa, hours, label) => {
    const app = await lookAgain({ weatherHpa, hours });

    expect(app.select(selectTrend).label).toBe(label);
  });

  test('the text gives the change and the span as measured', async () => {
    const app = await lookAgain({ hours: 10, weatherHpa: -9 });

    expect(app.select(selectTrendTexts)).toMatchObject({
      name: 'Slowly falling',
      change: 'Fell 9 hPa in 10 h',
    });
  });
});

describe('after a move', () => {
  test('a climb within 100 m is steady weather', async () => {
    const app = await lookAgain({ alongM: 2000, upM: 99 });

    expect(app.select(selectTrendTexts).change).toBe('Hardly moved in 3 h');
  });

  test('the weather’s share is found whole', async () => {
    const app = await lookAgain({ alongM: 2000, upM: 60, weatherHpa: -3 });

    expect(app.select(selectTrend)).toMatchObject({ label: 'deteriorating', changeHpa: -3 });
  });

  test('a climb of over 100 m hides the trend', async () => {
    const app = await lookAgain({ alongM: 2000, upM: 101 });

    expect(app.select(selectTrend).lacks).toBe('sameHeight');
  });

  test('a long drive hides the trend, since the pressure differs from place to place', async () => {
    const app = await lookAgain({ alongM: 51_000, upM: 10, weatherHpa: -4 });

    expect(app.select(selectTrend).lacks).toBe('sameArea');
  });

  test('a climb leaves the chart flat', async () => {
    const app = await lookAgain({ upM: 90 });

    const [before, after] = app.select(selectDayOfPressure);

    expect(after.pressureHpa).toBeNear(before.pressureHpa, 0.1);
  });
});

test('a storm without GPS is not called steady', async () => {
  const app = await lookAgain({ weatherHpa: -6, fix: null });

  expect(app.select(selectTrend).lacks).toBe('fix');
});

describe('the alert', () => {
  test.each([
    ['fires at the limit at the same spot', { weatherHpa: -3 }, 1],
    [
      'fires after a move, for a fall beyond the heights’ ±',
      { weatherHpa: -7, alongM: 900, upM: 10 },
      1,
    ],
    ['is not raised by a slow fall', { weatherHpa: -9, hours: 10 }, 0],
    ['is not raised by first fixes that are 40 m low', { fix: { altitudeM: 1960 } }, 0],
  ])('%s', async (_title, between, count) => {
    const app = await lookAgain(between);

    expect(app.alerts('trend')).toHaveLength(count);
  });

  test('fires on a level walk with the app open', async () => {
    const app = await runApp({ isPro: true });

    await app.pass({ minutes: 200, everyS: 20, speedMps: 1, upM: 10, weatherHpa: -3.7 });

    expect(app.alerts('trend')).not.toEqual([]);
  });

  test('is not raised by a known altitude 50 m above GPS', async () => {
    const app = await lookAgain({ alongM: 2000 });

    await app.dispatch(setKnownAltitude(2050));
    await app.pass({ seconds: 5 });

    expect(app.alerts()).toEqual([]);
  });

  test('comes only with Pro', async () => {
    const app = await twoGlances({ hours: 3, weatherHpa: -5 });

    expect(app.alerts()).toEqual([]);
  });
});
