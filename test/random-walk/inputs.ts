import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import {
  buildBirthdayVCards,
  buildCalendar,
  buildEvent,
  buildJournal,
} from '@/test/import/fixtures';

export const TYPED_TEXTS = [
  'Trip',
  'Family',
  'snow',
  '  ',
  '',
  '月',
  '👨‍👩‍👧‍👦 café',
  `100% _sure_ "it's" <b>{{count}}</b> $t(appName)`,
  'A title that is longer than any limit on a title in the app',
  '0',
  '30',
  '-5',
  '99999999',
  '2027-02-28',
  '29/02/2016',
  '1900-01-01',
  '2100-12-31',
  '0001-01-01',
  '9999-12-31',
];

export const LINK_PATHS = [
  '/archive',
  '/backup',
  '/import',
  '/days/missing',
  '/days/private-day',
  '/entries/private-entry/edit',
  '/goals/private-goal',
  '/studio/moment/private-moment',
];

function createFile(name, content, mimeType = 'application/octet-stream') {
  return { name, mimeType, buffer: Buffer.from(content) };
}

export const IMAGE_FILES = [
  createFile('wide.png', PNG.sync.write(new PNG({ width: 300, height: 100 })), 'image/png'),
  createFile('tall.png', PNG.sync.write(new PNG({ width: 100, height: 300 })), 'image/png'),
];

export const DOCUMENT_FILES = [
  createFile('backup.daymark', readFileSync('test/fixtures/version-1/backup.daymark')),
  createFile('renamed.daymark', 'Plain text'),
  createFile('contacts.vcf', buildBirthdayVCards(3)),
  createFile('dates.csv', 'Title;Date;Lunar\nWedding;03/04/2020;no\nFestival;05/05/2021;yes'),
  createFile('journal.json', buildJournal({ text: 'A day by the sea' })),
  createFile(
    'events.ics',
    buildCalendar(buildEvent('UID:1', 'SUMMARY:Launch', 'DTSTART:20300101T090000Z')),
  ),
];
