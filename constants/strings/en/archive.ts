export const archive = {
  emptyTitle: 'Nothing archived',
  emptyMessage:
    'Archive a day, moment, memory or goal to keep it here, away from your lists, widgets and reminders.',
  filter: 'Show',
  allKinds: 'All',
  unarchiveItem: 'Unarchive {{title}}',
};
