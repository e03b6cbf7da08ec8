import { writeFileSync } from 'node:fs';

import { expect, test } from '@/test/browser/fixtures';

import { checkInvariants, PRIVATE_RECORDS } from './invariants';
import { listUnvisitedRoutes } from './routes';
import { createWalker } from './walker';

const SEED = process.env.SEED ?? '1';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];
const TAPS_PER_VIEWPORT = Math.ceil(Number(process.env.TAPS ?? 2000) / VIEWPORTS.length);
const TAPS_PER_ROUTE = 20;

// The preview opens the panel in place of system Settings, where it would cover the app.
function hideDeveloperPanel() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('#dev-panel { display: none }');
  document.adoptedStyleSheets.push(styleSheet);
}

for (const viewport of VIEWPORTS) {
  const title = `${TAPS_PER_VIEWPORT} taps from width ${viewport.width}, SEED=${SEED}`;

  test(title, async ({ app, page, consoleErrors }, testInfo) => {
    const walker = createWalker({ app, page, seed: `${SEED}/${viewport.width}` });
    await page.setViewportSize(viewport);
    await page.addInitScript(hideDeveloperPanel);
    await app.open('/welcome', {
      sample: 'small',
      seed: PRIVATE_RECORDS,
      settings: { archiveLock: true, onboarded: false },
      knobs: { cloud: 'online' },
    });

    try {
      for (let tapIndex = 0; tapIndex < TAPS_PER_VIEWPORT; tapIndex++) {
        if (tapIndex > 0 && tapIndex % TAPS_PER_ROUTE === 0) await walker.openUnvisitedRoute();
        await walker.runStep();
        expect(consoleErrors).toEqual([]);
        await checkInvariants(page);
      }
    } finally {
      const logPath = testInfo.outputPath('actions.log');
      writeFileSync(logPath, walker.actionLog.join('\n'));
      const unvisitedRoutes = listUnvisitedRoutes(walker.visitedScreens);
      console.log(
        `Routes not visited: ${unvisitedRoutes.join(' ') || 'none'}\nActions: ${logPath}`,
      );
    }
  });
}
