import { join } from 'node:path';
import { BRAND } from '@/constants/colors';
import { CONTOUR_PATHS } from '@/features/shared/utils/contours';
import { launchBrowser } from './e2e/browser';

/** `span` is how much of the contour map the picture covers. */
const ICONS = [
  { name: 'icon', pixels: 1024, span: 250, rings: 10, hasGround: true },
  { name: 'adaptive-icon', pixels: 1024, span: 300, rings: 4 },
  { name: 'splash-icon', pixels: 512, span: 260, rings: 5 },
  { name: 'notification-icon', pixels: 96, span: 140, rings: 3, isWhite: true },
];

function svgOf({ span, rings, hasGround, isWhite }: (typeof ICONS)[number]): string {
  const paths = CONTOUR_PATHS.slice(0, rings).map((path, ring) => {
    const stroke = ring < 2 || isWhite ? BRAND.summit : BRAND.contour;
    const opacity = Math.min(1, 1.5 - ring / 7);
    return `<path d="${path}" fill="${ring === 0 ? stroke : 'none'}" stroke="${stroke}" stroke-width="6" opacity="${opacity}"/>`;
  });
  const style = `display: block; background: ${hasGround ? BRAND.ground : 'none'}`;
  return `<svg viewBox="${192 - span / 2} ${207 - span / 2} ${span} ${span}" style="${style}">${paths.join('')}</svg>`;
}

async function drawIcons() {
  const browser = await launchBrowser();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
    await page.setContent(`<body style="margin: 0">${svgOf(icon)}</body>`);
    await page.screenshot({
      path: join(__dirname, `../assets/${icon.name}.png`),
      omitBackground: !icon.hasGround,
    });
  }
  await browser.close();
}

void drawIcons();
