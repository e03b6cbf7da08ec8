export const search = {
  placeholder: 'Titles, notes and memories',
  clear: 'Clear search',
  idleTitle: 'Find anything',
  idleMessage: 'Search your days, moments, memories and goals as you type.',
  noneTitle: 'Nothing found',
  noneMessage: 'Try fewer or other words. The Archive and the Trash are not searched.',
  goalSince: 'Since {{date}}',
  more: { day: 'More days', moment: 'More moments', entry: 'More memories', goal: 'More goals' },
};
