import { settingsChanged } from '@/features/settings';
import { AMERICAN } from '@/test/locales';
import { runApp } from '@/test/running-app';
import { addContact } from '../services/contact-service';
import { openSos, readBatteryPct } from '../services/sos-service';
import { selectSosFacts, selectSosPhones } from '../sos-selectors';
import { writeSosText } from '../utils/sos-text';

async function runOnRidge(options) {
  const app = await runApp({ altitudeM: 3420, ...options });
  await app.pass({ seconds: 15 });
  return app;
}

async function sosText(app) {
  return writeSosText(app.select(selectSosFacts), await app.dispatch(readBatteryPct()));
}

describe('the text', () => {
  test('holds the position, altitude, time, battery and note', async () => {
    const app = await runOnRidge();
    app.adapters.system.getBatteryPct = async () => 41;
    await app.dispatch(settingsChanged({ sosNote: 'Two people, red tent.' }));

    expect(await sosText(app)).toBe(
      'SOS. I need help. Position 46.5582, 7.9811 ±8 m, altitude 3,420 m, at 14:32. Battery 41%. Two people, red tent.',
    );
  });

  test('is in metres with decimal points on a German phone set to feet', async () => {
    const german = new Intl.NumberFormat('de-DE');
    jest.spyOn(Intl, 'NumberFormat').mockReturnValue(german);
    jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
      return german.format(this);
    });
    const app = await runOnRidge();
    await app.dispatch(
      settingsChanged({ units: { length: 'ft', temperature: 'F', pressure: 'inHg' } }),
    );

    const text = await sosText(app);
    jest.restoreAllMocks();

    expect(text).toContain('46.5582, 7.9811 ±8 m, altitude 3,420 m');
  });

  test('keeps metres and 24 hour time on an American phone', async () => {
    const app = await runOnRidge({ locale: AMERICAN });

    expect(await sosText(app)).toContain('±8 m, altitude 3,420 m, at 14:32.');
  });

  test.each([
    ['gives no age for a fix of up to 2 minutes', 120, '±8 m, altitude'],
    ['gives the age of an older fix', 121, '±8 m (2 min old), altitude'],
  ])('%s', async (_rule, seconds, part) => {
    const app = await runOnRidge();

    await app.pass({ seconds, fix: null });

    expect(await sosText(app)).toContain(part);
  });

  test('gives the last position after a restart with no sky in view', async () => {
    const app = await runOnRidge();

    await app.relaunch({ hoursLater: 1 });

    expect(await sosText(app)).toContain('Position 46.5582, 7.9811 ±8 m (1 h old)');
  });

  test('marks a rough altitude when location is refused', async () => {
    const app = await runOnRidge({ locationAccess: 'refused' });

    expect(await sosText(app)).toBe(
      'SOS. I need help. Position unknown, altitude ≈3,420 m, at 14:32.',
    );
  });

  test('leaves out what the phone cannot supply', async () => {
    const app = await runOnRidge({ locationAccess: 'refused', barometerAccess: 'missing' });
    app.adapters.system.getBatteryPct = () => Promise.reject(new Error('No battery'));

    expect(await sosText(app)).toBe('SOS. I need help. Position unknown, at 14:32.');
  });
});

describe('the share sheet opens instead of the SMS composer', () => {
  test.each([
    ['without SMS', (app) => (app.messaging.hasSms = false)],
    [
      'when the composer fails',
      (app) => (app.messaging.openSmsComposer = () => Promise.reject(new Error('No SMS app'))),
    ],
    ['after Pro has lapsed', (app) => app.lapsePro()],
  ])('%s', async (_name, change) => {
    const app = await runOnRidge({ isPro: true });
    await app.dispatch(addContact('Hut', '+41791234567'));
    await change(app);

    await app.dispatch(openSos('Help', app.select(selectSosPhones), jest.fn()));

    expect(app.messaging).toMatchObject({ shared: ['Help'], composed: [] });
  });

  test('with no contacts', async () => {
    const app = await runOnRidge({ isPro: true });

    await app.dispatch(openSos('Help', app.select(selectSosPhones), jest.fn()));

    expect(app.messaging).toMatchObject({ shared: ['Help'], composed: [] });
  });
});
