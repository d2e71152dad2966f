import { runApp } from '@/test/running-app';
import { selectShownAlerts } from '../alerts-slice';
import { dismissAlert, reportCondition } from '../services/alert-service';

const GALE = reportCondition('wind', { value: 20, message: 'A gale' });
const CALM = reportCondition('wind', null);

async function runInGale() {
  const app = await runApp();
  await app.dispatch(GALE);
  return app;
}

async function after(app, seconds, report) {
  await app.pass({ seconds, everyS: seconds });
  await app.dispatch(report);
}

const dismiss = (app) => app.dispatch(dismissAlert(app.select(selectShownAlerts)[0]));

test('an alert is stored at once', async () => {
  expect(await (await runInGale()).rows('alerts')).toMatchObject([
    { type: 'wind', value: 20, message: 'A gale' },
  ]);
});

test.each([
  [899, 1],
  [900, 2],
])('a condition that lasts %d s makes %d notifications', async (seconds, count) => {
  const app = await runInGale();

  await after(app, seconds, GALE);

  expect(app.alerts()).toHaveLength(count);
});

test('a repeat replaces the alert before it', async () => {
  const app = await runInGale();

  await after(app, 900, GALE);

  expect(app.select(selectShownAlerts)).toMatchObject([{ ts: app.phone.now }]);
});

test('one type’s wait does not hold up another', async () => {
  const app = await runInGale();

  await app.dispatch(reportCondition('uv', { value: 9, message: 'Strong sun' }));

  expect(app.alerts()).toHaveLength(2);
});

test('the wait survives a restart', async () => {
  const app = await runInGale();

  await app.relaunch();
  await after(app, 60, GALE);

  expect(app.alerts()).toHaveLength(1);
});

test('a wait dated in the future has expired', async () => {
  const app = await runInGale();

  app.phone.now -= 86_400_000;
  await after(app, 1, GALE);

  expect(app.alerts()).toHaveLength(2);
});

test('a dismissed alert stays quiet while its condition lasts, also after a restart', async () => {
  const app = await runInGale();
  await dismiss(app);

  await app.relaunch();
  await after(app, 3600, GALE);

  expect(app.select(selectShownAlerts)).toEqual([]);
});

test('a dismissed alert fires again once its condition has cleared and returned', async () => {
  const app = await runInGale();
  await dismiss(app);

  await after(app, 60, CALM);
  await after(app, 900, GALE);

  expect(app.alerts()).toHaveLength(2);
});

test('a dismissal does not silence next week’s gale', async () => {
  const app = await runInGale();
  await dismiss(app);

  await after(app, 7 * 86_400, GALE);

  expect(app.alerts()).toHaveLength(2);
});

test.each([
  [899, 1],
  [900, 0],
])('%d s after a cleared alert, the strip shows %d', async (seconds, count) => {
  const app = await runInGale();

  await after(app, seconds, CALM);

  expect(app.select(selectShownAlerts)).toHaveLength(count);
});

test('the strip shows an alert that could not be sent as a notification', async () => {
  const app = await runApp();
  app.notifier.notify = () => Promise.reject(new Error('No channel'));

  await app.dispatch(GALE);

  expect(app.select(selectShownAlerts)).toHaveLength(1);
});
