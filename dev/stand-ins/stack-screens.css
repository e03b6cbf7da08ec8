/*
 * A native stack keeps the layout of a covered screen, but its browser version sets
 * `display: none`. A FlashList would then measure every row as 0 high and mount all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
