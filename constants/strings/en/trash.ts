export const trash = {
  emptyTitle: 'The Trash is empty',
  retention: 'Deleted items are kept here for {{days}} days.',
  remainingDays_one: '{{count}} day remaining',
  remainingDays_other: '{{count}} days remaining',
  restore: 'Restore',
  restoredToArchive: 'Restored to the Archive',
  deleteForever: 'Delete Forever',
  deleteTitle: 'Delete this item forever?',
  deleteMessage: "It will be deleted from all your devices. This can't be undone.",
  emptyAction: 'Empty',
  emptyConfirmTitle: 'Empty the Trash?',
  emptyConfirmLabel: 'Empty Trash',
  emptyConfirmMessage_one:
    "{{count, number}} item will be deleted from all your devices. This can't be undone.",
  emptyConfirmMessage_other:
    "{{count, number}} items will be deleted from all your devices. This can't be undone.",
  lockedItemsKept: 'Locked items stay in the Trash.',
  lockedItems_one: '{{count, number}} locked item',
  lockedItems_other: '{{count, number}} locked items',
  lockedHint: 'Deleted from the Archive. Tap to unlock.',
  itemTrashedTitle: 'This item is in the Trash',
  itemTrashedMessage: 'Restore it to see it again.',
  checkIns_one: '{{count, number}} check-in',
  checkIns_other: '{{count, number}} check-ins',
  conflict: {
    mark: 'Other version · Tap to read',
    explanation:
      'This version was kept when another one replaced it. Restoring it adds it as a separate item.',
    quotedTitle: '“{{title}}”',
    separator: ', ',
    named_one: '{{names}} was changed in two places. The other version is in the Trash.',
    named_other: 'Changed in two places: {{names}}. The other versions are in the Trash.',
    partlyNamed:
      'Changed in two places: {{names}} and {{otherCount, number}} more. The other versions are in the Trash.',
  },
  cleanupFailed: "Deleted items couldn't be cleared from this device.",
};
