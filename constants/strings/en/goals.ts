export const goals = {
  new: 'New goal',
  startDate: 'Start date',
  reminder: 'Reminder',
  reminderTime: 'Reminder time',
};
