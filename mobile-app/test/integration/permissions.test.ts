import { enableLocation } from '@/app/services/permissions';
import { selectAltitude } from '@/features/altimeter';
import { selectFix, selectLocationAccess } from '@/features/position';
import { installOn, PLATFORMS } from './native-app';

test('Android is asked for location and notifications, since its barometer is free', async () => {
  const { phone } = await installOn('android');

  expect(phone.prompts).toEqual(['location', 'notifications']);
});

test('iOS is also asked for Motion & Fitness, which its barometer needs', async () => {
  const { phone } = await installOn('ios');

  expect(phone.prompts).toEqual(['location', 'notifications', 'motion']);
});

test('refusing Motion & Fitness leaves GPS altitude', async () => {
  const app = await installOn('ios', { answers: { motion: 'refuse' } });

  expect(app.select(selectAltitude).source).toBe('gps');
});

describe.each(PLATFORMS)('on %s', (os) => {
  test('precise location calibrates the altitude above sea level', async () => {
    const altitude = (await installOn(os)).select(selectAltitude);

    expect(altitude.source).toBe('calibrated');
    expect(altitude.altitudeM).toBeNear(1000, 1);
  });

  test('approximate location is noticed, though the library calls it granted', async () => {
    const app = await installOn(os, { answers: { location: 'approximate' } });

    expect(app.select(selectLocationAccess)).toBe('approximate');
  });

  test('refusing location leaves the barometer alone', async () => {
    const app = await installOn(os, { answers: { location: 'refuse' } });

    expect(app.select(selectFix)).toBeNull();
    expect(app.select(selectAltitude).source).toBe('uncalibrated');
  });
});

describe('"Enable location" after a refusal', () => {
  const REFUSING = { answers: { location: 'refuse' } };

  test('opens Settings on iOS, which prompts only once', async () => {
    const app = await installOn('ios', REFUSING);

    await app.dispatch(enableLocation());

    expect(app.phone.opened).toEqual(['settings']);
  });

  test('prompts again on Android, and lets a second refusal stand', async () => {
    const app = await installOn('android', REFUSING);

    await app.dispatch(enableLocation());

    expect(app.phone.prompts.at(-1)).toBe('location');
    expect(app.phone.opened).toEqual([]);
  });

  test('opens Settings once Android has stopped prompting', async () => {
    const app = await installOn('android', REFUSING);
    await app.dispatch(enableLocation());

    await app.dispatch(enableLocation());

    expect(app.phone.opened).toEqual(['settings']);
  });
});
