import { ACCENTS, PALETTES, SIZE } from '@/constants/tokens';
import { isoInstant } from '@/domain/calendar/local-time';
import { WIDGET_NAMES } from '@/domain/widgets/feed';
import { createWidgetHost } from '@/lib/widget-host.android';
import { moveItem } from '@/services/items/move';
import { readSelection, saveSelection } from '@/services/widgets/selection';
import { createSeededPhone } from '@/test/support/phone';
import { createTestKeyValue } from '@/test/support/ports/key-value';
import { registerAndroidWidgets } from '@/widgets/android/register';

import { createDays, listNodes, listTexts, ONE_OF_EACH, READ, READ_STREAK, WATER } from './support';

const mockLauncher = {
  instance: null,
  drawing: null,
  landscapeDrawing: null,
  alarms: {},
  runTask: null,
};

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: {
    registerComponent: jest.fn(),
    registerHeadlessTask: (_, getTask) => (mockLauncher.runTask = getTask()),
  },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (name) =>
        [mockLauncher.instance].filter(({ widgetName }) => widgetName === name),
      // Our patched `RNWidget.drawWidget`.
      drawWidgetById({ light, dark }) {
        mockLauncher.drawing = { light: light.children[0], dark: dark.children[0] };
        mockLauncher.landscapeDrawing = { light: light.children[1], dark: dark.children[1] };
      },
    },
  },
}));
jest.mock('@/modules/widget-alarm', () => ({
  widgetAlarm: { scheduleUpdate: (name, instant) => (mockLauncher.alarms[name] = instant) },
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  glyphMap: { 'star-outline': 0xf04d2 },
  getFontFamily: () => 'material-community',
}));
jest.mock('@/widgets/android/configuration-screen', () => jest.fn());

const WIDGET_ID = 7;
const SIZES = {
  minimum: { width: 110, height: 110 },
  small: { width: 158, height: 200 },
  landscape: { width: 554, height: 117 },
  medium: { width: 338, height: 200 },
  large: { width: 338, height: 420 },
};
const ALL_SIZES = WIDGET_NAMES.flatMap((name) => Object.keys(SIZES).map((size) => [name, size]));

function sendAction(widgetAction, extras = {}) {
  return mockLauncher.runTask({ ...mockLauncher.instance, widgetAction, ...extras });
}

/** Adds a widget on a device whose app has no screen and no running listener. */
async function addWidget(widgetName, size, records, options = {}) {
  const keyValue = createTestKeyValue();
  const ports = { keyValue, widgetHost: createWidgetHost(keyValue) };
  const device = await createSeededPhone(records, { ...options, ports });
  const { width: landscapeWidth, height: landscapeHeight } = SIZES.landscape;
  const instance = {
    widgetName,
    widgetId: WIDGET_ID,
    ...SIZES[size],
    landscapeWidth,
    landscapeHeight,
  };
  Object.assign(mockLauncher, { instance, drawing: null, alarms: {} });
  registerAndroidWidgets({ services: device });
  await sendAction('WIDGET_ADDED');
  return device;
}

/** Omits the icons, which are private-use characters. */
const getTexts = () =>
  listTexts(mockLauncher.drawing.light).filter((text) => !/\p{Co}/u.test(text));

function listClickTargets(clickAction) {
  return listNodes(mockLauncher.drawing.light)
    .map(({ props }) => props)
    .filter((props) => props.clickAction === clickAction);
}

const listUris = () =>
  listClickTargets('OPEN_URI').map(({ clickActionData }) => clickActionData.uri);
const getCheckButton = () => listClickTargets('CHECK_IN')[0];

function tapButton({ clickAction, clickActionData }) {
  return sendAction('WIDGET_CLICK', {
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

async function fireAlarm(device) {
  device.ports.clock.set(isoInstant(mockLauncher.alarms[mockLauncher.instance.widgetName]));
  await sendAction('WIDGET_UPDATE');
}

async function listCheckedDays(device) {
  return (await device.library.select('checkIn', 'ORDER BY day')).map(({ day }) => day.slice(5));
}

describe('layout', () => {
  const FIRST_TITLES = {
    DaysWidget: 'Trip',
    MomentsWidget: 'Tea',
    GoalsWidget: 'Read',
    OverviewWidget: 'Tea',
  };

  test.each(ALL_SIZES)('%s at the %s size shows its first item', async (name, size) => {
    await addWidget(name, size, ONE_OF_EACH);
    expect(getTexts()).toContain(FIRST_TITLES[name]);
  });

  test.each([
    ['DaysWidget', 'Add your first day', 'days/new'],
    ['MomentsWidget', 'Add your first moment', 'moments/new'],
    ['GoalsWidget', 'Add your first goal', 'goals/new'],
    ['OverviewWidget', 'Add a day to look forward to', 'days/new'],
  ])('an empty %s links "%s" to %s', async (name, text, path) => {
    await addWidget(name, 'medium', {});
    expect(getTexts()).toEqual([text]);
    expect(listUris()).toEqual([`countdownmemory://${path}`]);
  });

  test.each(['light', 'dark'])('the %s scheme has its page colour and accent', async (scheme) => {
    await addWidget('DaysWidget', 'medium', ONE_OF_EACH);
    const drawing = mockLauncher.drawing[scheme];
    expect(drawing.props.backgroundColor).toBe(PALETTES[scheme].page);
    expect(JSON.stringify(drawing)).toContain(ACCENTS[0][scheme]);
  });

  test('a Goal has no check button before its start date', async () => {
    await addWidget('GoalsWidget', 'medium', { goals: [{ ...READ, startDate: '2027-01-08' }] });
    expect(getTexts()).toContain('Read');
    expect(getCheckButton()).toBeUndefined();
  });

  test('a small widget opens its item', async () => {
    await addWidget('DaysWidget', 'small', ONE_OF_EACH);
    expect(listUris()).toEqual(['countdownmemory://days/trip']);
  });

  test('each row opens its item', async () => {
    await addWidget('OverviewWidget', 'large', ONE_OF_EACH);
    expect(listUris().slice(1)).toEqual([
      'countdownmemory://moments/tea',
      'countdownmemory://goals/read',
      'countdownmemory://days/trip',
    ]);
  });

  test.each([
    ['landscape', '24 more'],
    ['medium', '22 more'],
    ['large', '18 more'],
  ])('a %s list of 25 ends in "%s"', async (size, expected) => {
    await addWidget('DaysWidget', size, { days: createDays(25) });
    expect(getTexts().at(-1)).toBe(expected);
  });

  test.each(Object.keys(SIZES))(
    'the check button is a full touch target at the %s size',
    async (size) => {
      await addWidget('GoalsWidget', size, { goals: Array(12).fill({ title: 'Run' }) });
      const { width, height } = getCheckButton();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(SIZE.touch);
    },
  );
});

describe('updates', () => {
  test('the alarm is set for the next local midnight', async () => {
    await addWidget('DaysWidget', 'small', ONE_OF_EACH, { zone: 'Asia/Shanghai' });
    expect(mockLauncher.alarms).toEqual({ DaysWidget: Date.parse('2027-01-07T16:00Z') });
  });

  test('the midnight alarm recomputes a count', async () => {
    await fireAlarm(await addWidget('DaysWidget', 'small', ONE_OF_EACH));
    expect(getTexts()).toEqual(['9', 'DAYS LEFT', 'Trip']);
  });

  test("the alarm at a Moment's target marks it as reached", async () => {
    await fireAlarm(await addWidget('MomentsWidget', 'small', ONE_OF_EACH));
    expect(getTexts()).toEqual(['Reached', 'TODAY', 'Tea']);
  });

  test('a native drawing error leaves a retry in 30 minutes', async () => {
    await addWidget('DaysWidget', 'small', ONE_OF_EACH);
    mockLauncher.instance.drawError = 'java.lang.IllegalStateException';
    await sendAction('WIDGET_UPDATE');
    expect(mockLauncher.alarms).toEqual({ DaysWidget: Date.parse('2027-01-07T12:30Z') });
  });

  test('a widget that is not on the home screen gets no alarm', async () => {
    const device = await addWidget('DaysWidget', 'small', ONE_OF_EACH);
    await device.widgets.refresh('GoalsWidget');
    expect(Object.keys(mockLauncher.alarms)).toEqual(['DaysWidget']);
  });
});

describe('selection', () => {
  async function selectLastDay() {
    const device = await addWidget('DaysWidget', 'small', { days: createDays(25) });
    await saveSelection(device, WIDGET_ID, 'day-25');
    await device.widgets.refresh('DaysWidget');
    return device;
  }

  test('an item beyond the nearest 12 can be selected', async () => {
    await selectLastDay();
    expect(getTexts().at(-1)).toBe('Day 25');
  });

  test('an archived selection is replaced by a message', async () => {
    const device = await selectLastDay();
    await moveItem(device, { kind: 'day', id: 'day-25' }, 'archive');
    await device.widgets.refresh('DaysWidget');
    expect(getTexts()).toEqual(['This item was archived or deleted']);
  });

  test('deleting the widget deletes its selection', async () => {
    const device = await selectLastDay();
    await sendAction('WIDGET_DELETED');
    expect(await readSelection(device, WIDGET_ID)).toBeNull();
  });
});

describe('check-in', () => {
  test('a tap redraws the streak', async () => {
    await addWidget('GoalsWidget', 'small', { goals: [READ] });
    await tapButton(getCheckButton());
    expect(getTexts()).toEqual(['Read', '1 DAY STREAK']);
  });

  test.each(['GoalsWidget', 'OverviewWidget'])(
    'a second tap in the same place of %s undoes the first',
    async (name) => {
      const device = await addWidget(name, 'medium', { goals: [READ, { title: 'Run' }] });
      await tapButton(getCheckButton());
      await tapButton(getCheckButton());
      expect(await listCheckedDays(device)).toEqual([]);
    },
  );

  test('each tap adds one to an amount', async () => {
    await addWidget('GoalsWidget', 'medium', { goals: [WATER] });
    await tapButton(getCheckButton());
    await tapButton(getCheckButton());
    expect(getTexts()).toContain('2/8');
  });

  test("a tap cancels today's reminder before the task ends", async () => {
    const device = await addWidget('GoalsWidget', 'small', {
      goals: [{ ...READ, reminderTime: '21:00' }],
    });
    device.ports.notifier.permission = 'granted';
    const getNextFireTime = async () =>
      isoInstant((await device.reminders.listUpcoming())[0].fireAt);
    await device.reminders.refresh();
    expect(await getNextFireTime()).toBe('2027-01-07T21:00:00.000Z');
    await tapButton(getCheckButton());
    expect(await getNextFireTime()).toBe('2027-01-08T21:00:00.000Z');
  });

  test("a tap on a checked Goal undoes today's check-in", async () => {
    const device = await addWidget('GoalsWidget', 'medium', READ_STREAK);
    await tapButton(getCheckButton());
    expect(await listCheckedDays(device)).toEqual(['01-05', '01-06']);
  });

  test('two taps before the redraw check in once', async () => {
    const device = await addWidget('GoalsWidget', 'medium', { goals: [READ] });
    await Promise.all([tapButton(getCheckButton()), tapButton(getCheckButton())]);
    expect(await listCheckedDays(device)).toEqual(['01-07']);
  });

  test('a tap after the midnight alarm adds the new day and keeps the previous one', async () => {
    const device = await addWidget('GoalsWidget', 'medium', READ_STREAK, {
      now: '2027-01-07T23:59Z',
    });
    await fireAlarm(device);
    await tapButton(getCheckButton());
    expect(await listCheckedDays(device)).toEqual(['01-05', '01-06', '01-07', '01-08']);
  });

  test("a tap on yesterday's bitmap only redraws it", async () => {
    const device = await addWidget('GoalsWidget', 'medium', READ_STREAK);
    device.ports.clock.set('2027-01-08T00:01Z');
    await tapButton(getCheckButton());
    expect(await listCheckedDays(device)).toEqual(['01-05', '01-06', '01-07']);
    expect(getTexts()).toContain('0 OF 1 TODAY');
  });

  test('a tap on a Goal that has since been trashed writes nothing', async () => {
    const device = await addWidget('GoalsWidget', 'medium', { goals: [READ] });
    await moveItem(device, { kind: 'goal', id: 'read' }, 'trash');
    await tapButton(getCheckButton());
    expect(await listCheckedDays(device)).toEqual([]);
  });
});

describe.each(['light', 'dark'])('the %s landscape drawing', (scheme) => {
  const listTitles = (drawing) => listTexts(drawing[scheme]).filter((text) => /^Day \d/.test(text));

  test('has only the rows that fit the landscape height', async () => {
    await addWidget('DaysWidget', 'large', { days: createDays(5) });
    expect(listTitles(mockLauncher.drawing)).toHaveLength(5);
    expect(listTitles(mockLauncher.landscapeDrawing)).toEqual(['Day 1']);
  });

  test("keeps a small widget's selected item at the width of a list", async () => {
    const device = await addWidget('DaysWidget', 'small', { days: createDays(5) });
    await saveSelection(device, WIDGET_ID, 'day-3');
    await sendAction('WIDGET_UPDATE');
    expect(listTitles(mockLauncher.landscapeDrawing)).toEqual(['Day 3']);
  });
});
