import { selectSunTexts } from '@/features/position';
import { AMERICAN } from '@/test/locales';
import { runApp } from '@/test/running-app';
import { selectUnits, unitsChosen } from '../settings-slice';

test('a fresh install takes its units and clock from the phone', async () => {
  const app = await runApp({ locale: AMERICAN });

  expect(app.select(selectUnits)).toEqual({
    length: 'ft',
    temperature: 'F',
    pressure: 'inHg',
    clock: '12h',
  });
});

test('a chosen unit outranks the phone’s, also after a restart', async () => {
  const app = await runApp({ locale: AMERICAN });
  await app.dispatch(unitsChosen({ length: 'm' }));

  await app.relaunch();

  expect(app.select(selectUnits)).toMatchObject({ length: 'm', temperature: 'F' });
});

test('stored units that lack one quantity keep the others', async () => {
  const values = new Map([['hypso.settings', '{"units":{"length":"ft"}}']]);

  const app = await runApp({ values });

  expect(app.select(selectUnits)).toMatchObject({ length: 'ft', pressure: 'hPa' });
});

test('times follow the phone’s switch to a 12 hour clock', async () => {
  const app = await runApp();
  await app.pass({ seconds: 1 });

  await app.changePhone({ locale: AMERICAN });

  expect(app.select(selectSunTexts)).toMatchObject({ sunrise: '5:38 AM', sunset: '9:13 PM' });
});
