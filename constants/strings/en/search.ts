export const search = {
  placeholder: 'Titles, notes and memories',
  clear: 'Clear search',
  idleTitle: 'Find anything',
  idleMessage: 'Search your Days, Moments, memories and Goals as you type.',
  noneTitle: 'Nothing found',
  noneMessage: 'Try fewer or other words. The Archive and the Trash are not searched.',
  goalSince: 'Since {{date}}',
  more: { day: 'More Days', moment: 'More Moments', entry: 'More memories', goal: 'More Goals' },
};
