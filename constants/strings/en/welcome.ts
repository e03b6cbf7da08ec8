export const welcome = {
  start: 'Get started',
  continue: 'Continue',
  progress: 'Step {{step}} of {{total}}',
  intro: {
    title: 'Countdown Memory',
    message: 'For the days you look forward to, and the ones you want to keep.',
  },
  features: {
    days: { summary: 'Count to any date', caption: 'days left' },
    moments: { summary: 'Down to the second', caption: 'seconds' },
    timeline: { summary: 'Words and photos', caption: 'memories' },
    goals: { summary: 'A little every day', caption: 'day streak' },
  },
  accent: {
    title: 'Pick your colour',
    message: 'It tints your pages and their numbers. You can change it any time in Settings.',
  },
  appearance: {
    title: 'Light or dark?',
    message: 'Choose one, or let it change with your device.',
  },
  notifications: {
    title: 'Never miss the day',
    message: 'Get a reminder when a day is near, a moment arrives or a goal is still open.',
    hint: 'Next, your device asks whether to allow notifications. Everything else works either way.',
  },
  examples: {
    day: { title: "Mum's birthday", body: '3 days left' },
    moment: { title: 'Bread out of the oven', body: "It's time" },
    goal: { title: 'Read 20 pages', body: 'Check in to keep your streak' },
  },
};
