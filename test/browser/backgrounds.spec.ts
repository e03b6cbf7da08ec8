import { en } from '@/constants/strings/en';
import { waitUntilStable } from '@/test/screenshots/navigate';

import { expect, test } from './fixtures';

const SEED = { days: [{ title: 'Trip', date: '2027-01-17' }] };

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
  );
}

/** Counts DOM mutations and animation frame requests from now on. */
function startRedrawCounter(page) {
  return page.evaluateHandle(() => {
    const counts = { mutationCount: 0, frameRequestCount: 0 };
    new MutationObserver((mutations) => (counts.mutationCount += mutations.length)).observe(
      document.getElementById('root'),
      { subtree: true, childList: true, attributes: true, characterData: true },
    );
    const { requestAnimationFrame } = window;
    window.requestAnimationFrame = (callback) => {
      counts.frameRequestCount += 1;
      return requestAnimationFrame(callback);
    };
    return counts;
  });
}

test('under Battery Saver, an idle Days list neither animates nor redraws', async ({
  app,
  page,
}) => {
  await app.open('/days', { seed: SEED, settings: { batterySaver: true } });
  await expect(app.button(/^Trip, 10 days left/)).toBeVisible();
  for (const background of Object.keys(en.backgrounds.styles)) {
    await page.evaluate(`dev.services.settings.update({ background: '${background}' })`);
    await page.clock.runFor('00:10');
    await page.evaluate(waitUntilStable);
    const redrawCounts = await startRedrawCounter(page);
    await page.clock.runFor('05:00');
    expect(await redrawCounts.jsonValue(), background).toEqual({
      mutationCount: 0,
      frameRequestCount: 0,
    });
    expect(await countRunningAnimations(page), background).toBe(0);
  }
});

test('under Battery Saver, a screen opens without an entrance animation', async ({ app, page }) => {
  await app.open('/days', { settings: { background: 'sundial' } });
  await expect(app.text('Add your first day')).toBeVisible();
  await expect.poll(() => countRunningAnimations(page)).toBe(0);
  const counter = await page.evaluateHandle(() => {
    const counts = { startCount: 0 };
    document.addEventListener('animationstart', () => (counts.startCount += 1));
    return counts;
  });
  await app.openTab('Settings');
  await expect.poll(() => counter.jsonValue()).toEqual({ startCount: 1 });

  await page.getByRole('switch', { name: 'Battery Saver' }).click();
  await app.button('Text size, Standard').click();
  await app.radio('Large').click();
  expect(await counter.jsonValue()).toEqual({ startCount: 1 });
});

test('Reduce Motion stops the background and its thumbnails', async ({ app, page }) => {
  await app.open('/settings/background');
  await app.radio('Starry').click();
  await expect(app.radio('Starry')).toBeChecked();
  expect(await countRunningAnimations(page)).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => countRunningAnimations(page)).toBe(0);
});

test('a background animates only while it is visible', async ({ app, page }) => {
  await app.open('/days', { settings: { background: 'particles' } });
  await app.openTab('Settings');
  await expect(app.button('Background, Floating Particles')).toBeVisible();
  // Floating Particles has three animations, and two tabs are mounted.
  await expect.poll(() => countRunningAnimations(page)).toBe(3);
  await app.setVisible(false);
  await expect.poll(() => countRunningAnimations(page)).toBe(0);
  await app.setVisible(true);
  await expect.poll(() => countRunningAnimations(page)).toBe(3);
});

test("the Sundial's shadow follows the local time", async ({ app, page }) => {
  // 09:00 in London, during summer time.
  await app.open('/days', { now: '2027-07-01T08:00:00Z', settings: { background: 'sundial' } });
  await expect(page.locator('[style*="rotate(45deg)"]')).toBeAttached();
  await page.clock.fastForward('06:00:00');
  await expect(page.locator('[style*="rotate(-45deg)"]')).toBeAttached();
});
