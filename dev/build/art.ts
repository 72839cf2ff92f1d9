import { colors, gradients } from '@bidtayaar/app/src/theme';
import { MARK } from '@bidtayaar/app/src/theme/mark';
import { chromium } from '@playwright/test';
import path from 'node:path';
import { chromiumOptions } from '../local/chromium';
import { ROOT } from './expo';

const [TOP, BOTTOM] = gradients.bright;

function ground(radius: number): string {
  return `<linearGradient id="g" x2="0" y2="1"><stop stop-color="${TOP}"/><stop offset="1" stop-color="${BOTTOM}"/></linearGradient>
    <rect width="96" height="96" rx="${radius}" fill="url(#g)"/>`;
}

function mark(scale: number): string {
  return `<g transform="translate(48 48) scale(${scale}) translate(-48 -48)">
    <path d="${MARK.awning}" fill="${colors.surface}"/>
    <path d="${MARK.tick}" fill="none" stroke="${colors.surface}" stroke-width="${MARK.tickWidth}" stroke-linecap="round" stroke-linejoin="round"/></g>`;
}

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(0) + mark(1) },
  { name: 'splash', size: 512, drawing: ground(24) + mark(1) },
  { name: 'adaptive-background', size: 432, drawing: ground(0) },
  // Android may crop an adaptive icon to its middle two thirds.
  { name: 'adaptive-foreground', size: 432, drawing: mark(0.66) },
];

/** Draws the icon, adaptive icon and splash from the mark. */
async function drawArt(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 96 96">${drawing}</svg>`);
    await page.screenshot({ path: path.join(ROOT, `app/assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawArt();
