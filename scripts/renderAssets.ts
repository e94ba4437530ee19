/** Renders the icons and splash images in assets/ from the brand mark. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromium';
import { BRAND_MARK_DOTS, BRAND_MARK_SIZE } from '../src/components/brandMarkDots';

interface Asset {
  fileName: string;
  sizePx: number;
  /** `scale` is the mark's height as a fraction of the image's. */
  mark?: { scale: number; color: string };
  hasBackground?: boolean;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const BACKGROUND = 'radial-gradient(130% 130% at 85% 0%, #2F86FF 0%, #0B55C4 38%, #0A1730 100%)';

// Android masks an adaptive icon and a splash image to a circle of about 60% of their width.
const ASSETS: Asset[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    mark: { scale: 0.68, color: '#FFFFFF' },
    hasBackground: true,
  },
  { fileName: 'adaptive-icon-background.png', sizePx: 432, hasBackground: true },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePx: 1024,
    mark: { scale: 0.46, color: '#FFFFFF' },
  },
  { fileName: 'notification-icon.png', sizePx: 96, mark: { scale: 0.92, color: '#FFFFFF' } },
  { fileName: 'splash.png', sizePx: 1024, mark: { scale: 0.8, color: '#0B6AEB' } },
  { fileName: 'splash-dark.png', sizePx: 1024, mark: { scale: 0.8, color: '#8DBBFF' } },
];

function createHtml({ sizePx, mark, hasBackground }: Asset): string {
  const circles = BRAND_MARK_DOTS.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" />`,
  );
  const svg = mark
    ? `<svg width="${sizePx * mark.scale}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}" fill="${mark.color}">${circles.join('')}</svg>`
    : '';
  const background = hasBackground ? BACKGROUND : 'none';
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">${svg}</body>`;
}

async function renderAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    for (const asset of ASSETS) {
      const page = await browser.newPage({
        viewport: { width: asset.sizePx, height: asset.sizePx },
      });
      await page.setContent(createHtml(asset));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, asset.fileName),
        omitBackground: !asset.hasBackground,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
