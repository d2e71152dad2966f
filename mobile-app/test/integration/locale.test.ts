import { selectUnits } from '@/features/settings';
import { METRIC } from '@/features/shared';
import { installOn } from './native-app';

test('an American phone starts with feet, Fahrenheit and a 12 hour clock', async () => {
  const app = await installOn('ios', {
    locale: { regionCode: 'US', measurementSystem: 'us', temperatureUnit: 'fahrenheit' },
    calendar: { uses24hourClock: false, timeZone: 'America/Denver' },
  });

  expect(app.select(selectUnits)).toMatchObject({ length: 'ft', temperature: 'F', clock: '12h' });
});

test.each([
  ['a British phone, as its maps are', 'GB', 'uk', 'celsius'],
  ['a phone with no region', null, 'metric', null],
])('units are metric on %s', async (_phone, regionCode, measurementSystem, temperatureUnit) => {
  const locale = { regionCode, measurementSystem, temperatureUnit };

  const app = await installOn('android', { locale });

  expect(app.select(selectUnits)).toEqual(METRIC);
});
