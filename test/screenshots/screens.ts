import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Settings } from '@/domain/settings';
import { IMAGE_FILES } from '@/test/random-walk/inputs';

import {
  addConflictNotice,
  answerDeviceLock,
  chooseFile,
  fillField,
  leaveAndReturn,
  longPress,
  openWidgetGallery,
  press,
  setDatabaseCondition,
  type Step,
} from './steps';

export interface Screen {
  readonly name: string;
  readonly path: string;
  readonly settings?: Partial<Settings>;
  /** Run in order after `path` has opened. */
  readonly steps?: readonly Step[];
  /** Undo a state that would outlast the navigation to the next screen. */
  readonly exitSteps?: readonly Step[];
}

const DEFAULT_TIMELINE_PATH = `/timeline/${DEFAULT_TIMELINE_ID}`;
const CSV_FILE = {
  name: 'days.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Title,Date\nHalf marathon,2027-05-16\nTemple fair,2027-02-20\nPicnic,soon'),
};

/** Welcome's steps share one route, so each screen continues from the one listed before it. */
function buildWelcomeScreen(name, ...steps: Step[]): Screen {
  return { name, path: '/welcome', settings: { onboarded: false }, steps };
}

export const TAB_SCREENS: readonly Screen[] = [
  'days',
  'moments',
  'timeline',
  'goals',
  'settings',
].map((name) => ({ name, path: `/${name}` }));

export const WIDGET_GALLERY: Screen = {
  name: 'gallery',
  path: '/days',
  steps: [openWidgetGallery],
};

/** Every screen and main dialog, for the screenshots and the accessibility tests. */
export const SCREENS: readonly Screen[] = [
  ...TAB_SCREENS,
  { name: 'days-menu', path: '/days', steps: [press('More')] },
  { name: 'day-actions', path: '/days', steps: [longPress(/pinned/)] },
  { name: 'day', path: '/days/trip' },
  { name: 'day-count-up', path: '/days/count-up' },
  { name: 'day-new', path: '/days/new' },
  { name: 'day-invalid', path: '/days/new', steps: [press('Save')] },
  {
    name: 'day-custom-repeat',
    path: '/days/trip/edit',
    steps: [press('Custom', 'radio'), press(/^Every/), press('Months', 'radio'), press(/^On, /)],
  },
  { name: 'day-edit', path: '/days/lunar/edit' },
  {
    name: 'day-reminder-dialog',
    path: '/days/trip/edit',
    steps: [press(/^Reminders/), press('Other…')],
  },
  { name: 'categories', path: '/categories' },
  { name: 'category-dialog', path: '/categories', steps: [press('Add a category')] },
  { name: 'moment', path: '/moments/bread' },
  { name: 'moment-new', path: '/moments/new' },
  { name: 'moment-edit', path: '/moments/bread/edit' },
  {
    name: 'moment-pickers',
    path: '/moments/bread/edit',
    steps: [press(/^Date, /), press(/^Early alerts/)],
  },
  {
    name: 'moment-zone-dialog',
    path: '/moments/bread/edit',
    steps: [press(/^Time zone/), fillField('City or country', 'san')],
  },
  { name: 'timeline-dialog', path: '/timeline', steps: [press('New timeline')] },
  {
    name: 'timeline-delete-dialog',
    path: '/timeline/travels',
    steps: [press('Timeline options'), press('Delete')],
  },
  { name: 'timeline-entries', path: DEFAULT_TIMELINE_PATH },
  { name: 'timeline-read-only', path: '/timeline/travels' },
  { name: 'timeline-photos', path: DEFAULT_TIMELINE_PATH, steps: [press('Show as photos')] },
  { name: 'from-photos', path: '/entries/from-photos' },
  {
    name: 'from-photos-groups',
    path: '/entries/from-photos',
    steps: [chooseFile('Choose photos', IMAGE_FILES[0], 'No date in the photo')],
  },
  // Continues with the photo that the previous screen chose.
  { name: 'from-photos-date-dialog', path: '/entries/from-photos', steps: [press('Pick a date')] },
  { name: 'timeline-month-dialog', path: DEFAULT_TIMELINE_PATH, steps: [press(/jump to a month/)] },
  { name: 'entry', path: '/entries/snow' },
  { name: 'entry-new', path: '/entries/new' },
  { name: 'entry-edit', path: '/entries/snow/edit' },
  { name: 'entry-day-dialog', path: '/entries/snow/edit', steps: [press(/^Link to a day/)] },
  { name: 'photo-viewer', path: '/entries/snow/photos/1' },
  { name: 'goal', path: '/goals/read' },
  { name: 'goal-paused', path: '/goals/paused' },
  { name: 'goal-new', path: '/goals/new' },
  { name: 'goal-edit', path: '/goals/read/edit' },
  {
    name: 'goal-scope-dialog',
    path: '/goals/read/edit',
    steps: [press('Times a week', 'radio'), press('Save')],
  },
  { name: 'goal-edit-amount', path: '/goals/run/edit' },
  { name: 'goal-day', path: '/goals/read/days/2027-01-06' },
  { name: 'goal-day-amount', path: '/goals/run/days/2027-01-06' },
  { name: 'studio', path: '/studio/day/trip' },
  { name: 'studio-message-dialog', path: '/studio/day/trip', steps: [press(/^Add your own line/)] },
  { name: 'calendar', path: '/calendar' },
  { name: 'calendar-month-jump', path: '/calendar', steps: [press(/choose a year and month/)] },
  { name: 'calendar-year', path: '/calendar', steps: [press('Year', 'radio')] },
  { name: 'holidays', path: '/holidays' },
  { name: 'calculator', path: '/calculator' },
  {
    name: 'calculator-result',
    path: '/calculator',
    steps: [
      press('Date ± N days', 'radio'),
      press(/^Start date/),
      press(/ 21 January 2027/, 'radio'),
      fillField('Number of days', '10000'),
    ],
  },
  { name: 'search', path: '/search' },
  { name: 'search-results', path: '/search', steps: [fillField('Search', 'er')] },
  { name: 'archive', path: '/archive' },
  { name: 'archive-locked', path: '/archive', settings: { archiveLock: true } },
  { name: 'trash', path: '/trash' },
  {
    name: 'trash-dialog',
    path: '/trash',
    steps: [press('Empty'), (page) => page.getByRole('dialog').waitFor()],
  },
  { name: 'trash-copy-dialog', path: '/trash', steps: [press(/very big dog/)] },
  { name: 'item-trashed', path: '/items/day/trashed' },
  { name: 'backup', path: '/backup' },
  {
    name: 'backup-password',
    path: '/backup',
    steps: [(page) => page.getByRole('switch').click(), press('Export Backup')],
  },
  { name: 'memory-export', path: '/export' },
  {
    name: 'backup-preview-dialog',
    path: '/backup',
    steps: [
      chooseFile('Import Backup', 'test/fixtures/version-1/backup.daymark', 'Import this backup?'),
    ],
  },
  {
    name: 'backup-error-dialog',
    path: '/backup',
    steps: [chooseFile('Import Backup', CSV_FILE, "This backup can't be read")],
  },
  { name: 'import', path: '/import' },
  {
    name: 'import-preview',
    path: '/import',
    steps: [chooseFile('Choose a file', CSV_FILE, 'Temple fair')],
  },
  { name: 'import-contacts', path: '/import?source=contacts' },
  { name: 'reminders', path: '/reminders' },
  { name: 'cloud', path: '/cloud' },
  {
    name: 'cloud-conflict',
    path: '/cloud',
    steps: [press(/^Connect/), addConflictNotice('entry', 'snow-copy')],
    exitSteps: [(page) => page.getByTestId('notice').click()],
  },
  {
    name: 'cloud-deletion-dialog',
    path: '/cloud',
    steps: [press(/^Delete data from/)],
    exitSteps: [press('Cancel'), press('Sync this device', 'switch')],
  },
  { name: 'paywall', path: '/paywall' },
  { name: 'settings-minimal', path: '/settings', settings: { minimalDisplay: true } },
  {
    name: 'settings-more',
    path: '/settings/more',
    settings: { minimalDisplay: true, dndStart: '22:00', dndEnd: '07:00' },
  },
  { name: 'language-dialog', path: '/settings', steps: [press(/^Language/)] },
  { name: 'background', path: '/settings/background' },
  { name: 'sounds', path: '/settings/sounds' },
  { name: 'text-size', path: '/settings/text-size' },
  { name: 'about', path: '/about' },
  { name: 'privacy', path: '/about/privacy' },
  { name: 'licences', path: '/about/licences' },
  { name: 'licence-dialog', path: '/about/licences', steps: [press(/^@babel/)] },
  { name: 'not-found', path: '/unknown' },
  {
    name: 'app-lock-settings',
    path: '/settings',
    steps: [press(/^App Lock/, 'switch'), answerDeviceLock('Unlock')],
  },
  // App Lock is still on.
  {
    name: 'app-lock',
    path: '/settings',
    steps: [leaveAndReturn, answerDeviceLock('Cancel')],
    exitSteps: [press('Unlock'), answerDeviceLock('Unlock')],
  },
  {
    name: 'recovery',
    path: '/settings',
    steps: [
      setDatabaseCondition('damaged'),
      (page) => page.getByText('Try opening again').waitFor(),
    ],
    exitSteps: [setDatabaseCondition('working'), press('Try opening again')],
  },
  // After the other screens with a Days list, because selection mode stays on.
  {
    name: 'days-selection',
    path: '/days',
    steps: [press('More'), press('Select days'), press('Select all')],
  },
  { name: 'days-selection-dialog', path: '/days', steps: [press('Reminders')] },
  buildWelcomeScreen('welcome'),
  buildWelcomeScreen('welcome-accent', press('Get started')),
  buildWelcomeScreen('welcome-appearance', press('Continue')),
  buildWelcomeScreen('welcome-notifications', press('Continue')),
  // Last, because it has its own root and stays open over the app.
  {
    name: 'widget-configuration',
    path: '/days',
    steps: [openWidgetGallery, press('Configure Days')],
  },
];
