import { ACCENTS } from '@/constants/tokens';
import { addDays } from '@/domain/calendar/iso-date';

export const NOW = '2027-01-21T18:41:03.000Z';

const TODAY = NOW.slice(0, 10);
const ARCHIVED = { state: 'archived' };
const TRASHED = { state: 'trashed', trashedFrom: 'active', trashedAt: '2027-01-15T09:00:00.000Z' };
const [teal, indigo, , rose] = ACCENTS.map(({ light }) => light);

/** `history` has one character per day and ends today; `x` is a check-in. */
function buildCheckIns(goalId, history) {
  return [...history]
    .reverse()
    .flatMap((mark, age) => (mark === 'x' ? [{ goalId, day: addDays(TODAY, -age) }] : []));
}

function buildMoment(title, startedAt, targetAt, fields = {}) {
  return { title, startedAt: `${startedAt}.000Z`, targetAt: `${targetAt}.000Z`, ...fields };
}

/** The records behind `SCREENS`, whose paths name these ids. */
export const LIBRARY = {
  photos: Array.from({ length: 12 }, (_, index) => ({ id: `photo-${index}` })),
  categories: [
    { id: 'family', name: 'Family', color: rose },
    { id: 'travel', name: 'Travel', color: teal },
    { id: 'paperwork', name: 'Paperwork', color: indigo },
  ],
  days: [
    {
      id: 'trip',
      title: 'Kyoto trip',
      date: '2027-01-31',
      categoryId: 'travel',
      coverImageId: 'photo-0',
      note: 'Rail passes are in the blue folder.\nBook the tea house.',
      reminderOffsets: [0, 3],
      pinned: true,
    },
    { title: 'Mia’s birthday', date: '2021-01-21', repeat: 'yearly', categoryId: 'family' },
    {
      id: 'lunar',
      title: 'Lunar New Year',
      date: '2027-02-06',
      repeat: 'yearly',
      isLunar: true,
      lunarMonth: 1,
      lunarDay: 1,
      categoryId: 'family',
      coverImageId: 'photo-3',
    },
    { id: 'count-up', title: 'Together', date: '2019-09-14', coverImageId: 'photo-2' },
    { title: 'Visa renewal', date: '2027-04-30', categoryId: 'paperwork' },
    { title: 'Moved house', date: '2026-06-01', categoryId: 'family' },
    { title: 'Graduation', date: '2018-07-12', ...ARCHIVED },
    { id: 'trashed', title: 'Dentist', date: '2027-01-12', ...TRASHED },
  ],
  moments: [
    buildMoment('Bread out of the oven', '2027-01-21T18:00:00', '2027-01-21T18:52:30', {
      id: 'bread',
      note: 'Let it cool on the rack.',
    }),
    buildMoment('Concert tickets on sale', '2027-01-21T00:00:00', '2027-01-22T10:00:00'),
    buildMoment('Flight to Osaka', '2027-01-19T09:00:00', '2027-01-31T07:25:00'),
    buildMoment('Exam results', '2027-01-20T09:00:00', '2027-01-21T16:00:00'),
    buildMoment('Midnight', '2026-12-31T09:00:00', '2027-01-01T00:00:00', ARCHIVED),
  ],
  timelines: [{ id: 'travels', name: 'Travels', icon: 'airplane' }],
  entries: [
    {
      id: 'snow',
      date: '2027-01-02',
      text: 'First snow. Mia built a very small dog and insisted that it sleep indoors.',
      photoIds: ['photo-6', 'photo-7', 'photo-5', 'photo-8'],
    },
    {
      date: '2026-12-31',
      text: 'Dumplings at Grandma’s, fireworks after.',
      photoIds: ['photo-4', 'photo-1'],
    },
    { date: '2026-12-13', text: 'Finished the bookshelf at last.' },
    { date: '2024-01-21', text: 'Three candles, one breath.', photoIds: ['photo-9'] },
    {
      date: '2026-08-09',
      text: 'Walked to the lighthouse before breakfast.',
      timelineId: 'travels',
      photoIds: ['photo-10', 'photo-11'],
    },
    { date: '2026-11-02', text: 'Rain all day, so we stayed in and made soup.', ...TRASHED },
    { id: 'snow-copy', date: '2027-01-02', text: 'A very big dog.', ...TRASHED, copyOf: 'snow' },
  ],
  goals: [
    { id: 'read', title: 'Read 20 pages', icon: 'book-open-variant', reminderTime: '21:00' },
    {
      id: 'run',
      title: 'Morning run',
      icon: 'run',
      color: '#35702E',
      unit: 'km',
      schedules: [{ from: '2026-12-01', kind: 'weekdays', weekdays: [1, 3, 5], target: 5 }],
    },
    { id: 'piano', title: 'Practise piano', icon: 'piano' },
    { title: 'No sugar', icon: 'candy-off-outline' },
    {
      id: 'paused',
      title: 'Swim',
      icon: 'swim',
      schedules: [
        { from: '2026-12-01', kind: 'daily' },
        { from: '2027-01-10', kind: 'paused' },
      ],
    },
    { title: 'Cycle to work', icon: 'bike', ...ARCHIVED },
  ].map((goal) => ({ startDate: '2026-12-01', ...goal })),
  checkIns: [
    ...buildCheckIns('read', 'xxxxxxxxxxxxxxxxxxxxxxx-xxx--xxxxxxxxxxxx'),
    ...buildCheckIns('run', 'x--xxx-'),
    ...buildCheckIns('piano', 'x-xxxxx'),
  ],
};

const LONG_TITLE = 'Grandmother’s wonderful anniversary trip';
const LONG_NAME = 'Neighbourhood events';
const EXTREME_DATES = { trip: '2099-12-30', 'count-up': '1931-09-23' };

/** `LIBRARY` with titles and names at their length limits, and five-digit day counts. */
export const EXTREME_LIBRARY = {
  ...LIBRARY,
  categories: LIBRARY.categories.with(1, { ...LIBRARY.categories[1], name: LONG_NAME }),
  timelines: LIBRARY.timelines.map((timeline) => ({ ...timeline, name: LONG_NAME })),
  days: LIBRARY.days.map((day) => ({
    ...day,
    title: LONG_TITLE,
    date: EXTREME_DATES[day.id] ?? day.date,
  })),
  moments: LIBRARY.moments.map((moment, index) => ({
    ...moment,
    title: LONG_TITLE,
    targetAt: index === 0 ? '2099-12-30T08:00:00.000Z' : moment.targetAt,
  })),
  goals: LIBRARY.goals.map((goal) => ({
    ...goal,
    title: 'Practise conversational French',
    startDate: '2023-01-01',
  })),
  checkIns: buildCheckIns('read', 'x'.repeat(1000)),
};
