import type { Locator, Page } from '@playwright/test';

const CARD_NAME = /^.+?, (Today|[\d,]+ days? (left|since)), /;

export function getCard(page: Page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

/** The titles of the rendered cards, from top to bottom. */
export function readCardTitles(page: Page) {
  return page
    .getByRole('button', { name: CARD_NAME })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.getAttribute('aria-label').split(', ')[0]),
    );
}

/** Moves one finger from the centre of `locator` by the given offsets. */
export async function dragByTouch(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  const stepCount = 20;
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  // Waits until the element is visible and has stopped moving.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  for (let step = 0; step <= stepCount; step++) {
    const progress = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(200);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
