import { AxeBuilder } from '@axe-core/playwright';

import { SIZE } from '@/constants/tokens';
import { EXTREME_LIBRARY, LIBRARY } from '@/test/screenshots/library';
import { closeScreen, launchApp, openScreen, seedLibrary } from '@/test/screenshots/navigate';
import { SCREENS, TAB_SCREENS } from '@/test/screenshots/screens';

import { expect, test } from './fixtures';
import { findAxeViolations, findSmallTargets, findTextFaults } from './page-audits';

const AUDIT_TIMEOUT_MS = 480_000;
// A phone's keyboard scrolls a native scroll view that has no control, such as the privacy policy.
const AXE_OPTIONS = { rules: { 'scrollable-region-focusable': { enabled: false } } };

/** Returns what `findFaults` reports on the empty tabs, then on every screen with `library`. */
async function auditScreens(page, library, findFaults) {
  test.setTimeout(AUDIT_TIMEOUT_MS);
  const faults = new Set();
  page.on('pageerror', (error) => faults.add(error.stack));
  page.on('console', (message) => message.type() === 'error' && faults.add(message.text()));
  async function auditScreen(screen) {
    await openScreen(page, screen);
    for (const fault of await findFaults()) faults.add(`${screen.name}: ${fault}`);
    await closeScreen(page, screen);
  }
  for (const screen of TAB_SCREENS) await auditScreen(screen);
  await seedLibrary(page, library);
  for (const screen of SCREENS) await auditScreen(screen);
  return [...faults];
}

/** Leaves `axe` in the page, so that it is parsed once and not for each screen. */
function injectAxe(page) {
  return new AxeBuilder({ page }).setLegacyMode().withRules('document-title').analyze();
}

// The narrowest phone, made tall so that lists render more of their rows.
test.use({ viewport: { width: 320, height: 1400 } });

test('every screen passes axe and has 44-point targets', async ({ page }) => {
  await launchApp(page);
  await injectAxe(page);

  const faults = await auditScreens(page, LIBRARY, async () => [
    ...(await page.evaluate(findAxeViolations, AXE_OPTIONS)),
    ...(await page.evaluate(findSmallTargets, SIZE.touch)),
  ]);

  expect(faults).toEqual([]);
});

// Only colours differ from the light scheme, so axe's other rules would repeat the test above.
test('every screen has enough contrast in the dark scheme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchApp(page);
  await injectAxe(page);

  const faults = await auditScreens(page, LIBRARY, () =>
    page.evaluate(findAxeViolations, { runOnly: ['color-contrast'] }),
  );

  expect(faults).toEqual([]);
});

test('every screen fits long titles and five-digit counts at 200% text', async ({ page }) => {
  await launchApp(page, { fontScale: '200%' });
  await expect(page.getByText('Import from another app')).toHaveCSS('font-size', '32px');

  const faults = await auditScreens(page, EXTREME_LIBRARY, () => page.evaluate(findTextFaults));

  expect(faults).toEqual([]);
});
