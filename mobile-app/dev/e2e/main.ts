import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import sirv from 'sirv';
import { launchBrowser } from './browser';
import { CORE_JOURNEYS, STORY_JOURNEYS } from './core-journeys';
import { startDevBackend } from './dev-backend';
import { PLAIN_JOURNEYS } from './plain-journeys';
import { createVisitor } from './visitor';

const DEV = join(__dirname, '..');
const PICTURES = join(DEV, '../../docs/pictures');
const SUMMER_MORNING_TS = Date.parse('2027-07-10T09:41+02:00');

const { values: options } = parseArgs({ options: { pictures: { type: 'boolean' } } });

async function visit(browser: Browser, appUrl: string, backendUrl: string) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    // The pictures are of a trek in Nepal.
    timezoneId: 'Asia/Kathmandu',
  });
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  await page.route(/\/(weather|glow)\?/, (route, request) => {
    const { pathname, search } = new URL(request.url());
    return route.continue({ url: backendUrl + pathname + search });
  });
  await page.addInitScript(
    `localStorage['dev.world'] ??= '{"clockAheadMs":${SUMMER_MORNING_TS - Date.now()}}'`,
  );
  await page.goto(appUrl);

  const visitor = createVisitor(page, async (name) => {
    if (!options.pictures) return;
    await page.mouse.move(0, 0);
    await page.screenshot({
      path: join(PICTURES, `${name}.png`),
      style: '[data-testid^=simulator] { display: none }',
    });
  });
  const journeys = Object.entries({ ...CORE_JOURNEYS, ...PLAIN_JOURNEYS, ...STORY_JOURNEYS });
  for (const [name, walk] of journeys) {
    await walk(visitor);
    console.log(`ok: ${name}`);
  }
  if (errors.length > 0) throw new AggregateError(errors, 'The app threw.');
}

async function main() {
  execSync('npm run export', { cwd: DEV, stdio: 'inherit' });

  const site = createServer(sirv(join(DEV, 'dist')))
    .listen(0, '127.0.0.1')
    .unref();
  await once(site, 'listening');
  const browser = await launchBrowser();
  const backend = await startDevBackend();
  try {
    await visit(browser, `http://127.0.0.1:${(site.address() as AddressInfo).port}`, backend.url);
  } finally {
    backend.stop();
    await browser.close();
  }
}

void main();
