import { writeFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';

import { chromiumOptions } from '@/test/support/chromium';

import { BACKGROUND, buildSvg, scaleFragment, SILHOUETTE, STICKER } from './artwork';

const FAVICON_PATH = 'dev/public/favicon.ico';
const FAVICON_SIZE = 64;

// A launcher may mask all of an adaptive layer but a central circle 61% as wide as the image.
const IMAGES = [
  { path: 'assets/icon.png', size: 1024, fragment: BACKGROUND + STICKER },
  { path: 'assets/icon-dark.png', size: 1024, fragment: STICKER },
  { path: 'assets/adaptive-background.png', size: 432, fragment: BACKGROUND },
  { path: 'assets/adaptive-foreground.png', size: 1024, fragment: scaleFragment(STICKER, 0.66) },
  { path: 'assets/adaptive-monochrome.png', size: 1024, fragment: scaleFragment(SILHOUETTE, 0.85) },
  { path: 'assets/notification-icon.png', size: 96, fragment: scaleFragment(SILHOUETTE, 1.95) },
  { path: 'assets/splash-icon.png', size: 768, fragment: scaleFragment(STICKER, 1.1) },
];

async function renderPng(page: Page, fragment: string, size: number): Promise<Buffer> {
  await page.setViewportSize({ width: size, height: size });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(buildSvg(fragment))}`);
  return page.screenshot({ omitBackground: true });
}

/** Wraps one square PNG, `size` pixels wide, in an ICO container. */
function encodeIco(png: Buffer, size: number): Buffer {
  const header = Buffer.alloc(22);
  header.writeUInt16LE(1, 2); // Resource type: icon.
  header.writeUInt16LE(1, 4); // Image count.
  header.writeUInt8(size, 6);
  header.writeUInt8(size, 7);
  header.writeUInt32LE(png.length, 14);
  header.writeUInt32LE(header.length, 18);
  return Buffer.concat([header, png]);
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const { path, size, fragment } of IMAGES) {
      writeFileSync(path, await renderPng(page, fragment, size));
    }
    const favicon = await renderPng(page, scaleFragment(STICKER, 1.25), FAVICON_SIZE);
    writeFileSync(FAVICON_PATH, encodeIco(favicon, FAVICON_SIZE));
    console.log(`Wrote ${IMAGES.length} images to assets, and ${FAVICON_PATH}.`);
  } finally {
    await browser.close();
  }
}

void writeIcons();
