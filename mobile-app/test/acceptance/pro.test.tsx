import { screen } from '@testing-library/react-native';
import { PALETTES } from '@/constants/colors';
import { gesture, go, openApp, press, reopen, type, wait } from '../rendered-app';

async function addContact(phone) {
  await go('Settings', 'Emergency contacts');
  await type('Name', 'Hut');
  await type('Phone number', phone);
  await press('Save contact');
}

test('5. a free user’s long press on a slot opens the paywall', async () => {
  await openApp({ isOnline: true });

  await gesture('slot-1');

  expect(screen.getByLabelText('Subscribe')).toBeVisible();
});

test('6. slot 1 set to UV index shows UV, also after a restart', async () => {
  const app = await openApp({ isPro: true, isOnline: true });

  await gesture('slot-1');
  await press('UV index');
  expect(screen.getByLabelText(/^UV index, 7 High/)).toBeVisible();

  await reopen(app);
  expect(screen.getByLabelText(/^UV index, 7 High/)).toBeVisible();
});

describe('7. a new contact', () => {
  test('with the number "abc" is refused, and what was typed stays', async () => {
    const app = await openApp({ isPro: true });

    await addContact('abc');

    expect(screen.getByText(/^Type a phone number/)).toBeVisible();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('abc');
    expect(await app.rows('contacts')).toEqual([]);
  });

  test('with a valid number is saved', async () => {
    const app = await openApp({ isPro: true });

    await addContact('+41 79 123 45 67');

    expect(screen.getByText('+41791234567')).toBeVisible();
    expect(await app.rows('contacts')).toMatchObject([{ name: 'Hut', phone: '+41791234567' }]);
  });
});

test('8. SOS with one contact opens the SMS composer after 5 s', async () => {
  const app = await openApp({ isPro: true, altitudeM: 3420 });
  app.adapters.system.getBatteryPct = async () => 41;
  await addContact('+41 79 123 45 67');

  await go('Back', 'Dashboard', 'SOS');
  await wait(5);

  expect(app.messaging.composed).toEqual([
    {
      phones: ['+41791234567'],
      text: 'SOS. I need help. Position 46.5582, 7.9811 ±8 m, altitude 3,420 m, at 14:32. Battery 41%.',
    },
  ]);
});

describe('11. a relaunch after Pro has expired', () => {
  const MONTH_LATER = { hoursLater: 31 * 24 };
  const altitude = () => screen.getByLabelText('Altitude 1,000 m');

  test('shows the default theme', async () => {
    const app = await openApp({ isPro: true, isOnline: true });
    await go('Settings', 'Theme', 'Night vision', 'Back', 'Dashboard');
    expect(altitude()).toHaveStyle({ color: PALETTES.nightVision.text });

    await reopen(app, MONTH_LATER);

    expect(altitude()).toHaveStyle({ color: PALETTES.light.text });
  });

  test('keeps the profile for when Pro returns', async () => {
    const app = await openApp({ isPro: true, isOnline: true });
    await go('Settings', 'Personal profile');
    await type('Acclimatised to (m)', '3,400');
    await press('Save profile');

    await reopen(app, MONTH_LATER);
    await go('Settings', 'Personal profile', 'Subscribe', 'Back', 'Personal profile');

    expect(screen.getByLabelText('Acclimatised to (m)')).toHaveDisplayValue('3400');
  });
});
