import type { Page } from 'playwright-core';

type Words = string | RegExp;

/** Longer than the app ignores a second tap on one spot. */
const BETWEEN_TAPS_MS = 650;
const WITHIN_DOUBLE_TAP_MS = 120;

/** What a person can do on the page. A control is found by its label or its text. */
export function createVisitor(page: Page, picture: (name: string) => Promise<void>) {
  const texts = (words: Words) => page.getByText(words).filter({ visible: true });
  const control = (words: Words) =>
    page
      .getByLabel(words, { exact: true })
      .or(page.getByRole('button').filter({ has: page.getByText(words, { exact: true }) }))
      .filter({ visible: true })
      .last();

  async function tap(...controls: Words[]) {
    for (const words of controls) {
      await control(words).click();
      await page.waitForTimeout(BETWEEN_TAPS_MS);
    }
  }

  return {
    page,
    picture,
    control,
    tap,
    see: (words: Words, timeout?: number) => texts(words).first().waitFor({ timeout }),
    seeNo: (words: Words) => texts(words).first().waitFor({ state: 'detached' }),
    simulate: (...switches: string[]) => tap('Simulator', ...switches, 'Simulator'),

    doubleTap: async (words: Words) => {
      await control(words).dblclick({ delay: WITHIN_DOUBLE_TAP_MS / 2 });
      await page.waitForTimeout(BETWEEN_TAPS_MS);
    },
  };
}

type Visitor = ReturnType<typeof createVisitor>;

/** They run in order on one install. Each starts and ends on the dashboard. */
export type Journeys = Record<string, (visitor: Visitor) => Promise<void>>;
