/** Renders every icon and splash image in assets/images/ from assets/logo.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { launchChromium } from './chromium';

interface ImageSpec {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** Logo width as a fraction of `size`. */
  logoScale: number;
  palette: { accent: string; dot: string };
  /** Transparent when omitted. */
  background?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const DARK = { accent: '#22D3EE', dot: '#F2F2F2' };
const LIGHT = { accent: '#0A6680', dot: '#0B1215' };
// Android reads only the alpha channel of the monochrome and notification icons.
const WHITE = { accent: '#FFFFFF', dot: '#FFFFFF' };
// Keeps the logo inside the 66 dp circle that no mask crops on a 108 dp adaptive icon.
const ADAPTIVE_LOGO_SCALE = 0.42;

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.64, palette: DARK, background: '#080808' },
  { fileName: 'adaptive-foreground.png', size: 432, logoScale: ADAPTIVE_LOGO_SCALE, palette: DARK },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    palette: WHITE,
  },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.83, palette: WHITE },
  { fileName: 'splash-light.png', size: 512, logoScale: 0.96, palette: LIGHT },
  { fileName: 'splash-dark.png', size: 512, logoScale: 0.96, palette: DARK },
];

async function renderImage(page: Page, logoSvg: string, spec: ImageSpec): Promise<void> {
  await page.setViewportSize({ width: spec.size, height: spec.size });
  await page.setContent(`
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: ${spec.background ?? 'transparent'};
        --accent-color: ${spec.palette.accent};
        --dot-color: ${spec.palette.dot};
      }
      svg { width: ${Math.round(spec.size * spec.logoScale)}px; }
    </style>
    ${logoSvg}
  `);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, 'images', spec.fileName),
    omitBackground: spec.background === undefined,
  });
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const spec of IMAGE_SPECS) {
      await renderImage(page, logoSvg, spec);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
