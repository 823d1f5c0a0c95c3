import { chromium } from '@playwright/test';
import { logoStrokes } from '../constants/logo';
import { palettes } from '../theme.config';
import { systemChromium } from './system-chromium';

const { primary: blue, 'on-solid': white } = palettes.light;

/** `margin` is in the units of the mark's grid. Without a `radius` there is no tile behind the mark. */
const images: { name: string; pixels: number; margin: number; radius?: number }[] = [
  { name: 'icon', pixels: 1024, margin: 6, radius: 0 },
  // Android may cut away everything outside the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, margin: 32 },
  { name: 'splash', pixels: 512, margin: 8, radius: 30 },
  { name: 'favicon', pixels: 96, margin: -4, radius: 22 },
  { name: 'notification-icon', pixels: 96, margin: -12 },
];

function draw({ pixels, margin, radius }: (typeof images)[number]) {
  const side = 100 + 2 * margin;
  const tile = `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${radius}" fill="${blue}"/>`;
  const mark = logoStrokes.map(({ d, width }) => `<path d="${d}" stroke-width="${width}"/>`).join('');
  return `<svg width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
    ${radius === undefined ? '' : tile}<g fill="none" stroke="${white}" stroke-linecap="round">${mark}</g></svg>`;
}

async function makeImages() {
  const browser = await chromium.launch(systemChromium());
  const page = await browser.newPage();
  for (const image of images) {
    await page.setContent(draw(image));
    await page.locator('svg').screenshot({ path: `assets/images/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void makeImages();
