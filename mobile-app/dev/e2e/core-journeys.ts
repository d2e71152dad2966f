import type { Journeys } from './visitor';

const RISK_CARD = /^Altitude sickness risk:/;

export const CORE_JOURNEYS: Journeys = {
  async 'onboarding leads to a calibrated altitude, even with a double tap'({ doubleTap, see }) {
    await doubleTap('Continue');
    await see('calibrated by GPS');
    await see('Kleine Scheidegg');
  },

  async 'a double tap opens Check-In, whose picture is saved and shared'({
    page,
    doubleTap,
    tap,
    see,
  }) {
    await doubleTap(/^Altitude ≈?\d/);
    await Promise.all([page.waitForEvent('download'), tap('Capture')]);
    await tap('Share');
    await see('Stand-in share sheet');
    await doubleTap('Close');
  },

  async 'an answer about last night changes the risk'({ tap, see }) {
    await see('Where did you sleep last night?');
    await tap(RISK_CARD, 'Say where you slept', 'I live this high');
    await see('You have slept at this height for a week.');
    await tap('Back');
  },

  async 'a red flag leads to SOS, and to the dashboard until its check is deleted'({
    tap,
    see,
    seeNo,
  }) {
    await tap(RISK_CARD, 'Check symptoms', 'Confused or drowsy', 'What to do now', 'Start an SOS');
    await see('Message opened');
    await see(/^SOS\. I need help\. Position 46\./);
    await tap('Call 112');
    await see('Stand-in dialler for 112');

    await tap('Back', 'Done', 'Back');
    await see('Go down now, with someone');
    await tap(RISK_CARD, 'Delete this check', 'Delete', 'Back');
    await seeNo('Go down now, with someone');
  },

  async 'a hike survives double taps and a restart, and is summarised'({
    page,
    doubleTap,
    tap,
    see,
    simulate,
  }) {
    await tap('Tools', 'Hiking');
    await doubleTap('Start');
    await see('Pause');
    await tap('Back', 'Dashboard');
    await simulate('Play a climb');
    await see(/Climbing \d+ m\/h/, 120_000);
    await simulate('Play a climb');

    await page.reload();
    await tap('Tools', 'Hiking');
    await doubleTap('Stop');
    await tap('Stop and save');
    await see('Highest point');
    await tap('Back', 'Back', 'Dashboard');
  },
};

/** It empties the record, so it comes last. */
export const STORY_JOURNEYS: Journeys = {
  async 'a week on the way to Everest gives nights and tonight’s limit'({
    page,
    control,
    tap,
    see,
    seeNo,
    picture,
  }) {
    await tap('Simulator');
    await Promise.all([page.waitForEvent('load'), control('A careful trek').click()]);
    await see('Tonight, sleep no higher than 4,910 m.', 120_000);
    await seeNo('Morning at Dingboche');
    await picture('dashboard');

    await tap('Open Check-In');
    await picture('check-in');

    await tap('Close', RISK_CARD, 'Check symptoms');
    await picture('symptom-check');

    await page.emulateMedia({ colorScheme: 'dark' });
    await tap('Back');
    await see('Last night · 4,410 m');
    await picture('altitude-safety');
  },
};
