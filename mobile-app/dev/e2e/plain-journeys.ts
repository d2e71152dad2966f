import type { Journeys } from './visitor';

export const PLAIN_JOURNEYS: Journeys = {
  async 'Weather shows the air, and says when it is offline'({ tap, see, simulate }) {
    await tap('Tools', 'Weather', 'Refresh');
    await see('Air temperature');
    await see('What to wear');

    await simulate('Online');
    await tap('Refresh');
    await see('Weather needs a connection');
    await simulate('Online');
    await tap('Back', 'Dashboard');
  },

  async 'Cloud & Glow leads with the best moment, and keeps a failed search’s message'({
    control,
    tap,
    see,
  }) {
    await tap('Cloud & Glow', 'Rigi');
    await see('Best chance this week');
    await see('Switzerland');

    await control('Destination').fill('Paris, France');
    await tap('Search', 'Tools', 'Cloud & Glow');
    await see('No such place found');
    await tap('Dashboard');
  },

  async 'Settings has the alert switches and About'({ tap, see }) {
    await tap('Settings', 'Alerts', 'Strong sun', 'Back', 'About');
    await see('What leaves your phone');
    await see('Privacy policy');
    await tap('Back', 'Dashboard');
  },

  async 'a slot leads to the paywall, to Pro and on to a lapse'({ control, tap, see, simulate }) {
    await control(/^Pressure,/).click({ delay: 800 });
    await tap('Subscribe');
    await see('Pro is active');
    await see('Manage subscription');

    await simulate('Lapse Pro');
    await see('Your plan has ended.');
    await tap('Back');
  },
};
