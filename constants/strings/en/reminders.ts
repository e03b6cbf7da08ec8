export const reminders = {
  body: {
    moment: {
      now: "It's time.",
      today: 'Reached at {{time}}',
      yesterday: 'Reached yesterday at {{time}}',
    },
    goal: {
      today: "You haven't checked in today.",
      yesterday: "You haven't checked in for yesterday.",
      last: '{{body}} Open the app to keep these reminders coming.',
    },
    milestone: {
      today: {
        days: '{{count, number}} days today',
        years_one: '{{count, number}} year today',
        years_other: '{{count, number}} years today',
      },
      yesterday: {
        days: 'Reached {{count, number}} days yesterday',
        years_one: 'Reached {{count, number}} year yesterday',
        years_other: 'Reached {{count, number}} years yesterday',
      },
    },
  },
  momentChannel: 'Moments ({{sound}})',
  checkIn: 'Check in',
  checkedIn: 'Checked in for {{date}}',
  scheduleFailed: "Your reminders couldn't be brought up to date.",
  notice: {
    denied: 'Notifications are off — open Settings',
    undetermined: 'Allow notifications to get reminders',
    switchedOff: 'Reminders are switched off — turn them on',
    moved: 'Do Not Disturb moves this reminder to {{time}}.',
  },
  notifications: 'Notifications',
  dayReminderTime: 'Day reminders at',
  doNotDisturb: {
    title: 'Do Not Disturb',
    start: 'From',
    end: 'Until',
    hint: 'Reminders wait until {{time}}',
    emptyWindow: 'Pick two different times',
  },
  upcoming: {
    title: 'Upcoming reminders',
    preview: '“{{body}}”',
    moved: 'Moved from {{time}} by Do Not Disturb',
    limit: 'The nearest {{limit}} are scheduled. Later ones are added each time you open the app.',
    emptyTitle: 'No reminders yet',
    emptyMessage: 'Add a moment, or give a day or a goal a reminder, and it will be listed here.',
    offTitle: 'Nothing is scheduled',
    offMessage: 'Your reminders come back as soon as notifications are on.',
    helpTitle: 'Late or missing reminders?',
    helpAndroid: "In system Settings, set this app's battery use to Unrestricted.",
    helpIos: 'In system Settings, allow this app in your Focus and choose Immediate Delivery.',
  },
  test: {
    send: 'Send a test',
    title: 'Test reminder',
    body: 'This is how your reminders arrive.',
  },
};
