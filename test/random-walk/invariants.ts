import { expect, type Page } from '@playwright/test';

declare const dev;

const UNFORMATTED_VALUE = /\b(undefined|NaN|Invalid Date)\b|\[object \w+\]/;

const buildPrivateFields = (kind) => ({ id: `private-${kind}`, state: 'archived' });

/** One archived item of each kind. Its text is "Private" followed by its kind. */
export const PRIVATE_RECORDS = {
  days: [{ ...buildPrivateFields('day'), title: 'Private day', date: '2027-01-20' }],
  moments: [
    {
      ...buildPrivateFields('moment'),
      title: 'Private moment',
      targetAt: '2027-06-01T09:00:00.000Z',
    },
  ],
  entries: [{ ...buildPrivateFields('entry'), text: 'Private entry', date: '2026-01-07' }],
  goals: [{ ...buildPrivateFields('goal'), title: 'Private goal' }],
};

/** The kinds of the private items that are visible although they are archived and locked. */
function listExposedKinds(page: Page) {
  return page.evaluate(async () => {
    const { library, lock } = dev.services;
    const exposedKinds = [];
    if (!lock.isLocked()) return exposedKinds;
    for (const [, kind] of document.body.innerText.matchAll(/Private (day|moment|entry|goal)/g)) {
      const item = await library.get(kind, `private-${kind}`);
      if (item?.state === 'archived') exposedKinds.push(kind);
    }
    return exposedKinds;
  });
}

export async function checkInvariants(page: Page) {
  expect(await page.evaluate(() => document.body.innerText)).not.toMatch(UNFORMATTED_VALUE);
  await expect.poll(() => listExposedKinds(page), { timeout: 2000 }).toEqual([]);
}
