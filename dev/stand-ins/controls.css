/* A native text input has no focus ring and no intrinsic minimum width. */
#root :is(input:not([type='checkbox'], [type='time']), textarea) {
  outline: none;
}

:where(#root input) {
  min-width: 0;
}

/* A swipe or a long press selects no text on a phone. */
#root [role='button'] {
  user-select: none;
}

/* Gesture Handler disables touch scrolling on its views, which a swipeable row must keep. */
#root [style*='touch-action: none']:has(> [style*='translateX'] > [role='button']) {
  touch-action: pan-y !important;
}

/* A phone's switch is not focusable inside its row. The browser's has an input that would be. */
[role='switch'] input {
  display: none;
}
