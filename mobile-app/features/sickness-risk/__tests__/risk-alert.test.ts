import { runApp } from '@/test/running-app';
import { answerYesterday } from '../services/risk-service';

async function arriveAt(altitudeM, yesterdayM = null) {
  const app = await runApp({ altitudeM });
  await app.dispatch(answerYesterday(yesterdayM));
  await app.pass({ seconds: 10 });
  return app;
}

test('Low does not alert', async () => {
  expect((await arriveAt(3400)).alerts()).toEqual([]);
});

test('Moderate alerts', async () => {
  expect((await arriveAt(3600)).alerts()).toMatchObject([
    { type: 'altitudeRisk', message: expect.stringMatching(/^Moderate at ≈3,600 m/) },
  ]);
});

test('a level that the ± leaves in doubt does not alert', async () => {
  const app = await arriveAt(3505);

  expect([app.shown().risk, app.alerts()]).toEqual(['moderate', []]);
});

test('first fixes that are 100 m high do not alert', async () => {
  const app = await runApp({ altitudeM: 3420 });
  await app.dispatch(answerYesterday(null));

  await app.pass({ seconds: 10, fix: { altitudeM: 3520 } });

  expect(app.alerts()).toEqual([]);
});

test('an assumed ascent does not alert', async () => {
  const app = await runApp({ altitudeM: 3000 });

  await app.pass({ seconds: 10 });

  expect([app.shown().risk, app.alerts()]).toEqual(['high', []]);
});

test('staying at a level does not repeat the alert', async () => {
  const app = await arriveAt(3600);

  await app.pass({ minutes: 60, everyS: 30 });

  expect(app.alerts()).toHaveLength(1);
});

test.each([
  [23.9, 1],
  [24.1, 2],
])('the same level %d h after it was last reached makes %d alerts', async (hoursLater, count) => {
  const app = await arriveAt(3600);

  await app.relaunch({ hoursLater });
  await app.pass({ seconds: 10 });

  expect(app.alerts()).toHaveLength(count);
});

test('a rise during the 15 minutes fires when they end', async () => {
  const app = await arriveAt(3600, 2800);
  await app.pass({ minutes: 14, everyS: 5, upM: 400, speedMps: 2 });
  expect(app.alerts()).toHaveLength(1);

  await app.pass({ minutes: 1 });

  expect(app.alerts()[1].message).toMatch(/^High at 4,000 m/);
});

test.each([
  [3699, 1],
  [3701, 0],
])('at 3,600 m, having been at %d m, there are %d alerts', async (yesterdayM, count) => {
  expect((await arriveAt(3600, yesterdayM)).alerts()).toHaveLength(count);
});
