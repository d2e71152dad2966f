import { screen } from '@testing-library/react-native';
import { SWISS } from '@/dev/headless/phone';
import { openApp, press, reopen, settle } from '../rendered-app';

async function flyToNepal() {
  const app = await openApp();
  await settle(() => app.changePhone({ locale: { ...SWISS, timeZone: 'Asia/Kathmandu' } }));
  return app;
}

test('a new time zone offers a restart', async () => {
  const app = await flyToNepal();
  const restartApp = jest.spyOn(app.adapters.system, 'restartApp');

  await press('Restart Hypso');

  expect(restartApp).toHaveBeenCalled();
});

test('the offer is gone after the restart', async () => {
  const app = await flyToNepal();

  await reopen(app);

  expect(screen.queryByText('The time zone has changed')).toBeNull();
});
