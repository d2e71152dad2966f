import type { Page } from 'playwright-core';

/** One visit, from a fresh install to Pro. Each step waits for what the user should see. */
export async function walkJourneys(page: Page, picture: (name: string) => Promise<void>) {
  const see = (text: string | RegExp, timeout?: number) =>
    page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });
  const control = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  async function tap(...labels: (string | RegExp)[]) {
    for (const label of labels) await control(label).click();
  }

  const journeys: Record<string, () => Promise<void>> = {
    async 'onboarding leads to a calibrated altitude'() {
      await tap('Continue');
      await see('calibrated by GPS');
      await see('Kleine Scheidegg');
    },

    async 'a double tap opens Check-In, and Capture saves a picture'() {
      await control(/^Altitude \d/).dblclick();
      await see('Capture');
      await picture('check-in');
      await Promise.all([page.waitForEvent('download'), tap('Capture')]);
      await tap('Close');
    },

    async 'an answer about yesterday changes the risk'() {
      await tap(/^Altitude sickness risk: High/, 'Here');
      await see('Above 2,500 m');
      await tap('Back');
    },

    async 'a hike is recorded, raises an alert and is summarised'() {
      await tap('Tools', 'Hiking', 'Start', 'Simulator', 'Play a climb');
      await see(/^Moderate at/, 120_000);
      await tap('Play a climb', 'Simulator', /^Dismiss/, 'Stop', 'Stop and save');
      await see('Altitude in m');
      await tap('Back', 'Back');
    },

    async 'the record survives a restart'() {
      await page.reload();
      await see('Above 3,500 m');
      await picture('dashboard');
      await page.emulateMedia({ colorScheme: 'dark' });
      await tap(/^Altitude sickness risk/);
      await see('This time yesterday: here');
      await picture('altitude-safety');
    },

    async 'SOS counts down to its text'() {
      await tap('SOS');
      await see(/^SOS\. I need help\. Position 46\./);
      await tap('Back', 'Back');
    },

    async 'Cloud & Glow finds a peak'() {
      await tap('Cloud & Glow');
      await control('Destination').fill('rigi');
      await tap('Search');
      await see('Sea of clouds');
    },

    async 'a slot leads to the paywall, and on to Pro'() {
      await tap('Dashboard');
      await control(/^Pressure,/).click({ delay: 800 });
      await tap('Subscribe');
      await see('Pro is active');
    },
  };

  for (const [name, walk] of Object.entries(journeys)) {
    await walk();
    console.log(`ok: ${name}`);
  }
}
