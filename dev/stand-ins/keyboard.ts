const SPACE_ACTIVATED = '[role=checkbox], [role=radio], [role=switch], [role=tab]';
const FOCUSABLE = 'input, textarea, [tabindex="0"]';

function getTopDialog(): Element | undefined {
  return [...document.querySelectorAll('#root [role=dialog]')].findLast((dialog) =>
    dialog.checkVisibility(),
  );
}

function pressFocusedControl(event: KeyboardEvent): void {
  if (!(event.target instanceof HTMLElement) || !event.target.matches(SPACE_ACTIVATED)) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
}

function moveFocusInside(dialog: Element, event: KeyboardEvent): void {
  const controls = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE)];
  if (event.shiftKey) controls.reverse();
  const focusedIndex = controls.findIndex((control) => control === document.activeElement);
  event.preventDefault();
  controls[(focusedIndex + 1) % controls.length]?.focus();
}

function pressBackdrop(dialog: Element): void {
  const modal = dialog.closest('[data-testid=modal]');
  modal?.querySelector<HTMLElement>('[data-testid=modal-backdrop]')?.click();
}

/**
 * Adds the hardware keyboard handling that React Native for Web lacks: Space presses any control,
 * Tab skips the views that `DialogHost` hides from accessibility, and Escape dismisses a dialog.
 */
export function installKeyboardHandling(): void {
  // In the capture phase, because text inputs stop key events from bubbling.
  document.addEventListener(
    'keydown',
    (event) => {
      if (document.querySelector('dialog:modal')) return;
      const dialog = getTopDialog();
      if (event.key === ' ') pressFocusedControl(event);
      if (event.key === 'Tab' && dialog) moveFocusInside(dialog, event);
      if (event.key === 'Escape' && dialog) pressBackdrop(dialog);
    },
    { capture: true },
  );
}
