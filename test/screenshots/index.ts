import { rmSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '@/test/support/chromium';
import { servePreview } from '@/test/support/preview-server';

import { EXTREME_LIBRARY, LIBRARY } from './library';
import { closeScreen, launchApp, openScreen, seedLibrary } from './navigate';
import { SCREENS, TAB_SCREENS, WIDGET_GALLERY } from './screens';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };
const CHINESE_TABS = TAB_SCREENS.map((screen) => ({ ...screen, settings: { language: 'zh' } }));

/** Keyed by subdirectory of `OUTPUT_DIRECTORY`. */
const VARIANTS = {
  'phone-light': {},
  'phone-dark': { colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
  // Tall, so that it also shows what a phone would scroll to.
  'large-text': {
    viewport: { width: 320, height: 1400 },
    library: EXTREME_LIBRARY,
    fontScale: '200%',
  },
  empty: { screens: TAB_SCREENS, library: {} },
  chinese: { screens: CHINESE_TABS },
  widgets: { screens: [WIDGET_GALLERY], viewport: { width: 1400, height: 3400 } },
};

async function captureVariant(browser, baseURL, variantName) {
  const {
    viewport = PHONE,
    colorScheme = 'light',
    screens = SCREENS,
    library = LIBRARY,
    fontScale,
  } = VARIANTS[variantName];
  const directory = `${OUTPUT_DIRECTORY}/${variantName}`;
  rmSync(directory, { recursive: true, force: true });
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
  });
  await launchApp(page, { fontScale });
  await seedLibrary(page, library);
  for (const screen of screens) {
    await openScreen(page, screen);
    await page.screenshot({ path: `${directory}/${screen.name}.png` });
    await closeScreen(page, screen);
  }
  await page.close();
  console.log(`${directory}: ${screens.length} screenshots`);
}

/** Captures the variants that the command line names, or all of them. */
async function captureScreenshots(variantNames) {
  const server = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  try {
    await Promise.all(variantNames.map((name) => captureVariant(browser, server.url, name)));
  } finally {
    await browser.close();
    server.close();
  }
}

const requestedNames = process.argv.slice(2);
void captureScreenshots(requestedNames.length > 0 ? requestedNames : Object.keys(VARIANTS));
