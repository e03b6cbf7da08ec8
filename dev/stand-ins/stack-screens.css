/*
 * A native stack keeps the layout of a covered screen, but its browser version sets
 * `display: none`. A FlashList would then measure every row as 0 high and mount all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone detaches an inactive tab. The browser only stacks it behind, where Tab would reach it. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
