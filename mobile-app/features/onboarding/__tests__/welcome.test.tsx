import { screen } from '@testing-library/react-native';
import { openApp } from '@/test/rendered-app';

test('a new user is told that a closed app gives no warnings', async () => {
  await openApp({ isOnboarded: false });

  expect(screen.getByText(/warns only while it is open or recording a hike/)).toBeVisible();
});
