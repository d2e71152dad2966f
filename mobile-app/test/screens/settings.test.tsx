import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { go, openApp, press, settle, type } from '../rendered-app';

test.each([
  { control: 'Emergency contacts', path: ['Settings'] },
  { control: 'Pin SOS on the dashboard', path: ['Settings'] },
  { control: 'Skin type', path: ['Settings'] },
  { control: 'Comfort log', path: ['Settings'] },
  { control: 'Forest', path: ['Settings', 'Theme'] },
  { control: 'Weather Trend', path: ['Tools'] },
  { control: 'Activity: Hiking', path: ['Tools', 'Hiking'] },
])('"$control" leads a free user to the paywall', async ({ control, path }) => {
  await openApp();

  await go(...path, control);

  expect(screen.getByText('What Pro adds')).toBeVisible();
});

test('SOS can be unpinned from the dashboard', async () => {
  await openApp({ isPro: true });

  await go('Settings', 'Pin SOS on the dashboard', 'Dashboard');

  expect(screen.queryByLabelText('SOS')).toBeNull();
});

test('the community row opens the invite', async () => {
  const app = await openApp();
  const open = jest.spyOn(app.adapters.system, 'openWebPage');

  await go('Settings', 'Join the community');

  expect(open).toHaveBeenCalledWith('https://example.com/join');
});

test('a contact can be deleted after Pro has ended', async () => {
  const app = await openApp({ isPro: true });
  await go('Settings', 'Emergency contacts');
  await type('Name', 'Hut');
  await type('Phone number', '+41 79 123 45 67');
  await go('Save contact', 'Back');
  await settle(() => app.lapsePro());

  await go('Emergency contacts', 'Delete Hut', 'Delete');

  expect(await app.rows('contacts')).toEqual([]);
});

test('the question about unsaved text closes the keyboard that would cover it', async () => {
  await openApp({ isPro: true });
  await go('Settings', 'Emergency contacts');
  await type('Name', 'Hut');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
  expect(dismiss).toHaveBeenCalled();
});

describe('About', () => {
  test('gives the build’s version', async () => {
    await openApp();

    await go('Settings', 'About');

    expect(screen.getByText('Version 0.0.0-dev')).toBeVisible();
  });

  test.each([
    ['Privacy policy', 'https://example.com/privacy'],
    ['Terms of use', 'https://example.com/terms'],
    ['GeoNames', 'https://www.geonames.org/'],
  ])('links to %s', async (title, url) => {
    const app = await openApp();
    const open = jest.spyOn(app.adapters.system, 'openWebPage');

    await go('Settings', 'About', title);

    expect(open).toHaveBeenLastCalledWith(url);
  });
});
