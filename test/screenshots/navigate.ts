import type { Page } from '@playwright/test';

import { DEFAULT_SETTINGS } from '@/domain/settings';

import { NOW } from './library';
import type { Screen } from './screens';
import type { Step } from './steps';

declare const dev;

const BASE_SETTINGS = { ...DEFAULT_SETTINGS, onboarded: true };

/** Starts the app at `NOW` with no records and with the developer panel hidden. */
export async function launchApp(page: Page, { fontScale = '100%' } = {}) {
  await page.addInitScript((entries) => Object.assign(localStorage, entries), {
    settings: JSON.stringify(BASE_SETTINGS),
    'dev.clockLead': Date.parse(NOW) - Date.now(),
    'dev.fontScale': JSON.stringify(fontScale),
  });
  // Playwright starts intercepting asynchronously with the first listener, which a click can outrun.
  page.on('filechooser', () => undefined);
  await page.goto('/days');
  await page.addStyleTag({ content: '#dev-panel { display: none }' });
  await page.getByRole('tab', { name: 'Days' }).waitFor();
}

export function seedLibrary(page: Page, library) {
  return page.evaluate(async (records) => {
    await dev.seed(records);
    // Thumbnails are otherwise generated on first display, after the screen looks stable.
    for (const { id } of records.photos ?? []) await dev.services.photos.uri(id, 'thumbnail');
  }, library);
}

/** Runs in the page. Resolves once reads and images have loaded and the DOM has stopped changing. */
export async function waitUntilStable() {
  const deadline = Date.now() + 10_000;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount++ < 3) {
    if (Date.now() > deadline) throw new Error(`${location.pathname} kept changing for 10 s.`);
    // Waits for the queued reads. It fails on the recovery screen.
    await dev.services.library.select('category', 'LIMIT 1').catch(() => {});
    const isImageLoading = [...document.images].some(
      (image) =>
        !image.complete &&
        image.checkVisibility() &&
        image.getBoundingClientRect().top < innerHeight,
    );
    if (isImageLoading) stableFrameCount = 0;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Runs in the page. Replaces the navigation state as a link would, without a reload. */
async function openPath({ path, settings }) {
  const current = dev.services.settings.current();
  const changes = Object.entries(settings).filter(([name, value]) => current[name] !== value);
  if (changes.length > 0) {
    await dev.services.settings.update(Object.fromEntries(changes));
    await new Promise(requestAnimationFrame);
  }
  history.replaceState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function runSteps(page: Page, steps: readonly Step[]) {
  for (const step of steps) {
    await step(page);
    await page.evaluate(waitUntilStable);
  }
}

export async function openScreen(page: Page, { path, settings, steps = [] }: Screen) {
  await page.keyboard.press('Escape');
  await page.evaluate(openPath, { path, settings: { ...BASE_SETTINGS, ...settings } });
  await page.evaluate(waitUntilStable);
  // The previous screen's steps can leave unsaved edits, which hold back the navigation.
  const discardButton = page.locator('[role=dialog] [aria-label=Discard]');
  const discardSteps = (await discardButton.isVisible()) ? [() => discardButton.click()] : [];
  await runSteps(page, [...discardSteps, ...steps]);
}

export function closeScreen(page: Page, { exitSteps = [] }: Screen) {
  return runSteps(page, exitSteps);
}
