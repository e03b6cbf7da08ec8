export const selection = {
  start: 'Select days',
  select: 'Select',
  selectAll: 'Select all',
  selectNone: 'Deselect all',
  end: 'Stop selecting',
  count: '{{count, number}} selected',
  remindersHint: 'These replace the reminders of every selected day. Choose none to turn them off.',
  progress: {
    edit: 'Changing days…',
    archive: 'Moving to the Archive…',
    trash: 'Moving to the Trash…',
  },
  done: {
    edit_one: '{{count, number}} day changed',
    edit_other: '{{count, number}} days changed',
    archive_one: '{{count, number}} day moved to the Archive',
    archive_other: '{{count, number}} days moved to the Archive',
    trash_one: '{{count, number}} day moved to the Trash',
    trash_other: '{{count, number}} days moved to the Trash',
  },
};
