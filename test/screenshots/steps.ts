import { expect, type Page } from '@playwright/test';

declare const dev;

export type Step = (page: Page) => Promise<unknown>;

const LONG_PRESS_MS = 700;
const FILE_CHOOSER_TIMEOUT_MS = 8000;

export function press(name, role: Parameters<Page['getByRole']>[0] = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function longPress(name): Step {
  return (page) => page.getByRole('button', { name }).first().click({ delay: LONG_PRESS_MS });
}

export function fillField(name, text): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** `resultText` appears once the file has been read. */
export function chooseFile(buttonName, file, resultText): Step {
  return async (page) => {
    // A click soon after one at the same position is ignored as a double tap, so it is retried.
    await expect(async () => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser', { timeout: FILE_CHOOSER_TIMEOUT_MS }),
        press(buttonName)(page),
      ]);
      await fileChooser.setFiles(file);
    }).toPass({ timeout: 4 * FILE_CHOOSER_TIMEOUT_MS });
    await page.getByText(resultText).waitFor();
  };
}

export async function openWidgetGallery(page: Page) {
  for (const name of ['Developer panel', 'Open the widget gallery']) {
    await page.getByRole('button', { name, includeHidden: true }).dispatchEvent('click');
  }
  await page.getByRole('figure').first().waitFor();
}

/** Answers the preview's stand-in for Face ID. */
export function answerDeviceLock(name: 'Unlock' | 'Cancel'): Step {
  return (page) => page.locator('#dev-lock-prompt').getByRole('button', { name }).click();
}

export function leaveAndReturn(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export function setDatabaseCondition(condition: 'working' | 'damaged'): Step {
  return (page) => page.evaluate((value) => dev.ports.database.condition.set(value), condition);
}

/** Stores the notice that sync stores when it receives the conflict copy `copyId`. */
export function addConflictNotice(kind, copyId): Step {
  return (page) =>
    page.evaluate(
      async (params) => {
        const { library, events } = dev.services;
        await library.write((tx) => tx.run('INSERT INTO conflict_notices VALUES (?, ?)', params));
        events.emit('sync');
      },
      [kind, copyId],
    );
}
