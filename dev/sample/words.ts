import type { Day } from '@/domain/records/kinds';

export const CATEGORY_NAMES = ['Travel', 'Work', 'Friends', 'Family'];

export const DAY_TITLES = [
  'Kyoto trip',
  'Grandma’s birthday',
  'Together',
  'Visa renewal',
  'Family reunion',
  'Moved house',
  'Half marathon',
  'Temple fair',
  'Adopted the cat',
  'Graduation',
];

export const DAY_OCCASIONS: Partial<Record<string, Day['occasion']>> = {
  'Grandma’s birthday': 'birthday',
  Together: 'anniversary',
  'Visa renewal': 'deadline',
  'Family reunion': 'holiday',
  'Temple fair': 'holiday',
};

export const MOMENT_TITLES = [
  'Bread out of the oven',
  'Concert tickets on sale',
  'Flight to Osaka',
  'Exam results',
];

export const GOALS = [
  { title: 'Read 20 pages', icon: 'book-open-variant', reminderTime: '21:00' },
  { title: 'Morning run', icon: 'run', reminderTime: '07:00' },
  { title: 'Practise piano', icon: 'piano', reminderTime: null },
  { title: 'Drink water', icon: 'water-outline', reminderTime: null },
];

export const SENTENCES = [
  'First snow. We built a very small dog and let it sleep indoors.',
  'Dumplings at Grandma’s, fireworks after.',
  'Finished the bookshelf at last.',
  'Walked to the lighthouse and back before breakfast.',
  'A long lunch at the café by the river.',
  'The tomatoes have finally turned red.',
  'Rain all day, so we stayed in and made soup.',
  '一家人一起看月亮。',
  'Missed the last train and did not mind at all.',
];
