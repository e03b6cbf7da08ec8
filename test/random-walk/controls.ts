import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
  'button, input, textarea',
].join(', ');

export type Control = Awaited<ReturnType<typeof listControls>>[number];

/** The enabled controls of the topmost dialog or, without a dialog, of the visible screen. */
export function listControls(page: Page) {
  return page.evaluate((selector) => {
    const excluded = '[aria-hidden=true], [aria-disabled=true], [disabled], [inert]';
    const scope =
      document.querySelector('dialog[open]') ??
      [...document.querySelectorAll('[role=dialog]')].findLast((dialog) =>
        dialog.checkVisibility(),
      ) ??
      document.body;
    return [...document.querySelectorAll(selector)].flatMap((element, index) => {
      const isAvailable =
        scope.contains(element) &&
        !element.closest(excluded) &&
        element.checkVisibility({ visibilityProperty: true });
      if (!isAvailable) return [];
      return {
        index,
        label: (element.ariaLabel ?? element.textContent).slice(0, 60),
        isTextField: element.matches('textarea, input:not([type=checkbox], [type=radio])'),
      };
    });
  }, CONTROL_SELECTOR);
}

/** Scrolls `control` into view and returns its centre, or null if it is gone or covered. */
export function locateControl(page: Page, control: Control) {
  return page.evaluate(
    ({ selector, index }) => {
      const element = document.querySelectorAll(selector)[index];
      if (!element) return null;
      element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { left, top, width, height } = element.getBoundingClientRect();
      const point = { x: left + width / 2, y: top + height / 2 };
      return element.contains(document.elementFromPoint(point.x, point.y)) ? point : null;
    },
    { selector: CONTROL_SELECTOR, index: control.index },
  );
}
