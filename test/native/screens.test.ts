import { LINKS } from '@/app/links';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

import { describeEachPlatform, launchApp } from './rig';

const LIBRARY = {
  categories: [{ id: 'family', name: 'Family' }],
  photos: [{ id: 'lake' }, { id: 'hill' }],
  days: [{ id: 'trip', title: 'Café 生日', date: '2027-01-17', coverImageId: 'lake' }],
  moments: [{ id: 'bread', title: 'Bread', targetAt: '2027-01-07T18:00:00.000Z' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic', photoIds: ['lake', 'hill'] }],
  goals: [{ id: 'read', title: 'Read', reminderTime: '21:00' }],
};

/** For each route: a link to it, and a text that it shows. */
const SCREENS = {
  Days: ['days', 'Café 生日'],
  Day: ['days/trip', 'Next occurrence'],
  Moments: ['moments', 'Bread'],
  Moment: ['moments/bread', 'Studio'],
  Timelines: ['timeline', 'Default Timeline'],
  Timeline: [`timeline/${DEFAULT_TIMELINE_ID}`, 'Picnic'],
  Entry: ['entries/picnic', 'Studio'],
  Goals: ['goals', 'Read'],
  Goal: ['goals/read', 'best streak'],
  Settings: ['settings', 'Battery Saver'],
  Item: ['items/day/trip', 'Next occurrence'],
  Studio: ['studio/day/trip', 'Save to Photos'],
  NewDay: ['days/new', 'New day'],
  EditDay: ['days/trip/edit', 'Edit day'],
  NewMoment: ['moments/new', 'New moment'],
  EditMoment: ['moments/bread/edit', 'Edit moment'],
  NewEntry: ['entries/new', 'New memory'],
  FromPhotos: ['entries/from-photos', 'Choose photos'],
  EditEntry: ['entries/picnic/edit', 'Edit memory'],
  NewGoal: ['goals/new', 'New goal'],
  EditGoal: ['goals/read/edit', 'Edit goal'],
  EditCheckIn: ['goals/read/days/2027-01-06', 'Not done'],
  PhotoViewer: ['entries/picnic/photos/1', '2 of 2'],
  Categories: ['categories', 'Family'],
  Calculator: ['calculator', 'Between two dates'],
  Calendar: ['calendar', 'January 2027'],
  Holidays: ['holidays', 'Solar terms'],
  Search: ['search', 'Find anything'],
  Archive: ['archive', 'Nothing archived'],
  Trash: ['trash', 'The Trash is empty'],
  Backup: ['backup', 'Import Backup'],
  MemoryExport: ['export', 'Save PDF'],
  Import: ['import', 'Import from another app'],
  Reminders: ['reminders', 'Send a test'],
  Cloud: ['cloud', 'Local only'],
  Paywall: ['paywall', '£4.99'],
  More: ['settings/more', 'Battery Saver'],
  Background: ['settings/background', 'Sundial'],
  Sounds: ['settings/sounds', 'Haptics'],
  TextSize: ['settings/text-size', 'Text size'],
  About: ['about', 'Countdown Memory'],
  Privacy: ['about/privacy', 'Privacy policy'],
  Licences: ['about/licences', 'Open-source licences'],
  NotFound: ['unknown-link', 'This link leads nowhere'],
};

const listRouteNames = (screens) =>
  Object.entries(screens).flatMap(([name, route]) =>
    route.screens ? listRouteNames(route.screens) : name,
  );

test('SCREENS lists every route after Welcome', () => {
  expect(['Welcome', ...Object.keys(SCREENS)].sort()).toEqual(
    listRouteNames(LINKS.config.screens).sort(),
  );
});

describeEachPlatform((platform) => {
  test.each([
    ['phone', { width: 390, height: 844 }],
    ['tablet', { width: 1024, height: 768 }],
  ])('every screen opens from its link on a %s', async (_name, window) => {
    const app = await launchApp(platform, 'days', { seed: LIBRARY, window });
    for (const [link, text] of Object.values(SCREENS)) {
      app.open(link);
      expect({ link, texts: app.readTexts() }).toEqual({
        link,
        texts: expect.arrayContaining([text]),
      });
      if (app.findAll(/^(Back|Close)$/).length > 0) app.goBack();
    }
  });

  test('every background style can be chosen', async () => {
    const app = await launchApp(platform, 'settings/background');
    for (const name of app.findAll(/./, { role: 'radio' }).map(app.getLabel)) {
      app.tap(name);
      expect(app.getState(name).checked).toBe(true);
    }
    expect.assertions(6);
  });
});
