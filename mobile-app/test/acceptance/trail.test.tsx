import { screen } from '@testing-library/react-native';
import { go, openApp, press, settle, wait } from '../rendered-app';

test('4. ten minutes at a speed of 0 raise one long-stop alert, with no repeat for 15', async () => {
  const app = await openApp();
  await go('Tools', 'Hiking', 'Start');

  await settle(() => app.pass({ seconds: 605, everyS: 5 }));
  expect(screen.getByText('You have been stopped or very slow for 10 min.')).toBeVisible();

  await settle(() => app.pass({ seconds: 895, everyS: 5 }));
  expect(app.alerts('longStop')).toHaveLength(1);
});

test('9. Cancel within 5 s of SOS sends nothing', async () => {
  const app = await openApp();
  await go('Tools', 'SOS');
  await wait(4.9);

  await press('Cancel');
  await wait(10);

  expect(app.messaging).toMatchObject({ shared: [], composed: [] });
});
