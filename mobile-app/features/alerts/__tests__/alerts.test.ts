import { ALERT_RULES } from '@/app/alert-rules';
import { runApp } from '@/test/running-app';
import { alertSwitched } from '../alerts-slice';
import { dismissAlert } from '../services/alert-service';

const GALE = { value: 20, message: 'A gale' };

const setCondition = (kind, condition) => jest.spyOn(ALERT_RULES, kind).mockReturnValue(condition);

const after = (app, seconds) => app.pass({ seconds, everyS: seconds });

async function runInGale() {
  setCondition('wind', GALE);
  const app = await runApp();
  await after(app, 1);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('an alert is stored at once', async () => {
  const app = await runInGale();

  expect(await app.rows('alerts')).toMatchObject([{ type: 'wind', value: 20, message: 'A gale' }]);
});

describe('while its condition lasts', () => {
  test('an alert is quiet for just under 15 minutes', async () => {
    const app = await runInGale();

    await after(app, 899);

    expect(app.alerts()).toHaveLength(1);
  });

  test('an alert repeats after 15 minutes', async () => {
    const app = await runInGale();

    await after(app, 900);

    expect(app.alerts()).toHaveLength(2);
  });

  test('an alert repeats twice at most', async () => {
    const app = await runInGale();

    await app.pass({ minutes: 240, everyS: 60 });

    expect(app.alerts()).toHaveLength(3);
  });
});

describe('the wait', () => {
  test('holds up no other type', async () => {
    const app = await runInGale();

    setCondition('uv', { value: 9, message: 'Strong sun' });
    await after(app, 1);

    expect(app.alerts()).toHaveLength(2);
  });

  test('survives a restart', async () => {
    const app = await runInGale();

    await app.relaunch();
    await after(app, 60);

    expect(app.alerts()).toHaveLength(1);
  });

  test('holds when the condition clears and returns, though the strip shows it', async () => {
    const app = await runInGale();
    setCondition('wind', 'clear');
    await after(app, 60);

    setCondition('wind', GALE);
    await after(app, 60);

    expect(app.alerts()).toHaveLength(1);
    expect(app.strip()).toEqual({ wind: 'A gale' });
  });

  test('has expired if it is dated in the future', async () => {
    const app = await runInGale();

    app.phone.now -= 86_400_000;
    await after(app, 1);

    expect(app.alerts()).toHaveLength(2);
  });
});

describe('a dismissed alert', () => {
  async function dismissGale() {
    const app = await runInGale();
    await app.dispatch(dismissAlert('wind'));
    return app;
  }

  test('stays quiet while its condition lasts, also after a restart', async () => {
    const app = await dismissGale();

    await app.relaunch();
    await after(app, 3600);

    expect(app.alerts()).toHaveLength(1);
    expect(app.strip()).toEqual({});
  });

  test.each([
    ['fires again once its condition has cleared and returned', 'clear', 2],
    ['stays quiet through a time when its condition is unknown', 'unknown', 1],
  ])('%s', async (_title, between, count) => {
    const app = await dismissGale();
    setCondition('wind', between);
    await after(app, 60);

    setCondition('wind', GALE);
    await after(app, 900);

    expect(app.alerts()).toHaveLength(count);
  });

  test('does not silence next week’s gale', async () => {
    const app = await dismissGale();

    await after(app, 7 * 86_400);

    expect(app.alerts()).toHaveLength(2);
  });

  test('about an unusual pace does not silence a real slowdown', async () => {
    setCondition('offPace', { value: 2, message: 'Slow for hiking' });
    const app = await runApp();
    await after(app, 1);
    await app.dispatch(dismissAlert('offPace'));

    setCondition('slowdown', { value: 0.4, message: 'You have slowed' });
    await after(app, 900);

    expect(app.alerts('slowdown').map(({ message }) => message)).toEqual([
      'Slow for hiking',
      'You have slowed',
    ]);
  });
});

describe('the strip', () => {
  test('follows the rule’s present words', async () => {
    const app = await runInGale();

    setCondition('wind', { value: 30, message: 'A storm' });

    expect(app.strip()).toEqual({ wind: 'A storm' });
  });

  test('drops an alert as its condition ends', async () => {
    const app = await runInGale();

    setCondition('wind', 'clear');

    expect(app.strip()).toEqual({});
  });
});

test('a kind that is switched off neither notifies nor shows, also after a restart', async () => {
  const app = await runApp();
  await app.dispatch(alertSwitched({ kind: 'wind', isOn: false }));
  await app.relaunch();

  setCondition('wind', GALE);
  await after(app, 1);

  expect([app.alerts(), app.strip()]).toEqual([[], {}]);
});
