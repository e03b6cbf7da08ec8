const DRAG_THRESHOLD = 10;

/** A mouse ends a swipe with a click, which would press the swiped row. A finger does not. */
export function suppressClickAfterSwipe(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.getElementById('root')?.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard.
      const isSwipe = event.detail > 0 && Math.abs(event.clientX - startX) > DRAG_THRESHOLD;
      if (isSwipe) event.stopPropagation();
    },
    { capture: true },
  );
}
