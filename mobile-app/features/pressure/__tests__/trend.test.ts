import { setKnownAltitude } from '@/features/altimeter';
import { runApp } from '@/test/running-app';
import { selectDayOfPressure, selectTrend } from '../pressure-selectors';

async function lookAgain({
  hoursLater = 3,
  weatherHpa = 0,
  upM = 0,
  minutes = 4,
  fix,
  isPro = true,
}) {
  const app = await runApp({ altitudeM: 2000, isPro });
  await app.pass({ seconds: 245, everyS: 5 });

  app.mountain.weatherHpa = weatherHpa;
  await app.relaunch({ hoursLater: hoursLater - minutes / 60, atM: 2000 + upM });
  await app.pass({ minutes, everyS: 5, fix });
  return app;
}

test.each([
  [-3.3, 3, 'deteriorating'],
  [-2.9, 3, 'steady'],
  [2.9, 3, 'steady'],
  [3.3, 3, 'improving'],
  [-5.8, 6, 'steady'],
  [-6.2, 6, 'deteriorating'],
  [0, 2.9, 'unknown'],
  [0, 11.9, 'steady'],
  [0, 12.1, 'unknown'],
])('%d hPa in %d h is %s', async (weatherHpa, hoursLater, label) => {
  expect((await lookAgain({ weatherHpa, hoursLater })).select(selectTrend).label).toBe(label);
});

test('a climb of 99 m is steady weather', async () => {
  expect((await lookAgain({ upM: 99 })).select(selectTrend)).toEqual({
    label: 'steady',
    changeHpa: expect.closeTo(0, 1),
  });
});

test('a climb of 101 m hides the trend', async () => {
  expect((await lookAgain({ upM: 101 })).select(selectTrend).lacks).toBe('sameHeight');
});

test('a storm without GPS is not called steady', async () => {
  expect((await lookAgain({ weatherHpa: -6, fix: null })).select(selectTrend).lacks).toBe('fix');
});

test('first fixes that are 40 m low raise no trend alert', async () => {
  expect((await lookAgain({ minutes: 1, fix: { altitudeM: 1960 } })).alerts()).toEqual([]);
});

test('a known altitude 50 m above GPS raises no trend alert', async () => {
  const app = await lookAgain({});

  await app.dispatch(setKnownAltitude(2050));
  await app.pass({ seconds: 5 });

  expect(app.alerts()).toEqual([]);
});

test('a climb leaves the chart flat', async () => {
  const pressures = (await lookAgain({ upM: 90 }))
    .select(selectDayOfPressure)
    .map(({ pressureHpa }) => pressureHpa);

  expect(Math.max(...pressures) - Math.min(...pressures)).toBeNear(0, 0.3);
});

test.each([
  [true, 1],
  [false, 0],
])('with Pro %p, a deteriorating trend makes %d alerts', async (isPro, count) => {
  expect((await lookAgain({ weatherHpa: -5, isPro })).alerts('trend')).toHaveLength(count);
});
