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

/* A phone's switch is not focusable inside its row. The browser's has an input that would be. */
[role='switch'] input {
  display: none;
}
