import { screen } from '@testing-library/react-native';
import { openApp, press, reopen, type } from '../rendered-app';

describe('10. a search in Cloud & Glow', () => {
  async function searchForRigi() {
    const app = await openApp({ isOnline: true });
    await press('Cloud & Glow');
    await type('Destination', 'Rigi');
    await press('Search');
    return app;
  }

  test('shows seven day cards with percentages', async () => {
    await searchForRigi();

    const cards = screen.getAllByTestId('glow-day');
    expect(cards).toHaveLength(7);
    expect(cards[0]).toHaveTextContent(/Sea of clouds10%Sunrise glow11%Sunset glow12%.* at 21:14/);
  });

  test('is still there offline after a restart, with its date', async () => {
    const app = await searchForRigi();
    app.phone.isOnline = false;

    await reopen(app, { hoursLater: 24 });
    await press('Cloud & Glow');

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(screen.getByText('Forecast from 1 Jun 2027, 14:32')).toBeVisible();
    expect(screen.getAllByTestId('glow-day')).toHaveLength(7);
  });
});
