import { screen } from '@testing-library/react-native';
import { go, openApp, press, type } from '../rendered-app';

describe('Altitude Safety', () => {
  test('drops the assumption when the user was here yesterday', async () => {
    await openApp({ altitudeM: 3200 });

    await go('How high were you yesterday?', 'Here');

    expect(screen.getByLabelText('Risk level: Low. Above 2,500 m')).toBeVisible();
  });

  test('takes a typed altitude for yesterday', async () => {
    await openApp({ altitudeM: 3200 });
    await go('How high were you yesterday?', 'Other');

    await type('Altitude yesterday (m)', '2 600');
    await press('Use this altitude');

    expect(screen.getByLabelText('Risk level: Moderate. Up 600 m in 24 h')).toBeVisible();
  });
});
