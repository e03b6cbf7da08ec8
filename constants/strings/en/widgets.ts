export const widgets = {
  titles: {
    DaysWidget: 'Days',
    MomentsWidget: 'Moments',
    GoalsWidget: 'Goals',
    OverviewWidget: 'All Overview',
  },
  empty: {
    DaysWidget: 'Add your first day',
    MomentsWidget: 'Add your first moment',
    GoalsWidget: 'Add your first goal',
    OverviewWidget: 'Add a day to look forward to',
  },
  more: '{{hiddenCount}} more',
  toDo: 'To do',
  checkIn: 'Check in',
  undoCheckIn: 'Undo check-in',
  done: 'Done',
  noMatch: 'Not found. Choose an item in Edit Widget.',
  unavailable: 'This item was archived or deleted',
  updateFailed: "The widgets couldn't be updated.",
  picker: {
    title: 'Choose what to show',
    hint: 'A small widget shows one item. Widen it on your home screen to see a list.',
    automatic: 'Automatic',
    automaticHint: 'Whichever is pinned or comes next',
    noResults: 'No title matches your search',
  },
};
