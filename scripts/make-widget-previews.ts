// Captures the images for Android's widget picker from the gallery of the preview build.
import { chromium } from '@playwright/test';

import type { Seed } from '@/dev/sample/seed';
import type { Workbench } from '@/dev/workbench';
import { WIDGET_NAMES } from '@/domain/widgets/feed';
import { chromiumOptions } from '@/test/support/chromium';
import { servePreview } from '@/test/support/preview-server';

declare const dev: Workbench;

const NOW = new Date('2027-01-07T12:00:00Z');

const RECORDS: Seed = {
  days: [
    { title: 'Kyoto trip', date: '2027-01-17', pinned: true },
    { title: 'Birthday', date: '2027-01-07' },
    { title: 'Lunar New Year', date: '2027-02-06' },
    { title: 'Anniversary', date: '2027-04-30' },
  ],
  moments: [{ title: 'Tickets on sale', targetAt: '2027-01-08T10:00:00.000Z' }],
  goals: [{ id: 'read', title: 'Read 20 pages', startDate: '2027-01-01' }],
  checkIns: [1, 2, 3, 4, 5, 6].map((day) => ({ goalId: 'read', day: `2027-01-0${day}` })),
};

const TRANSPARENT_PAGE_CSS = `
  html, body, #widget-gallery { background: none !important }
  #root, #dev-panel { display: none !important }`;

async function writePreviews(): Promise<void> {
  const server = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: 'UTC',
    });
    await page.clock.install({ time: NOW });
    await page.goto(server.url);
    await page.evaluate((records) => dev.seed(records), RECORDS);
    await page.getByRole('button', { name: 'Developer panel' }).click();
    await page.getByRole('button', { name: 'Open the widget gallery' }).click();
    for (const name of WIDGET_NAMES) {
      await page.evaluate((widgetName) => dev.services.widgets.refresh(widgetName), name);
      const size = name === 'OverviewWidget' ? 'large' : 'small';
      await page.getByLabel(`${name} Android ${size}`).screenshot({
        path: `assets/widget-previews/${name}.png`,
        omitBackground: true,
        style: TRANSPARENT_PAGE_CSS,
      });
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void writePreviews();
