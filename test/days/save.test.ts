import { cpSync, readFileSync } from 'node:fs';

import { countDay } from '@/domain/days/count';
import { buildDateFields, buildYearFields, isEndOfShortLunarMonth } from '@/domain/days/edit-date';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { saveDay, setDayPinned } from '@/services/days/save';
import { createPhone } from '@/test/support/phone';
import { makeScratchFolder, writeTempFile } from '@/test/support/scratch';

import { buildDays, readTitles, TODAY } from './support';

const NEW_DAY = { ...DEFAULT_DAY, id: 'new', title: 'new', date: TODAY };

async function saveAndRead(edited) {
  const device = await createPhone();
  await saveDay(device, { opened: NEW_DAY, edited });
  return device.library.get('day', NEW_DAY.id);
}

function pickPhoto(device, content) {
  return device.photos.copyIn(writeTempFile(content, 'picked.jpg'));
}

test('a new Day is the first after the pinned Days', async () => {
  const device = await createPhone();
  await device.seed({ days: buildDays('a', 'b') });
  await setDayPinned(device, 'b', true);
  await saveDay(device, { opened: NEW_DAY, edited: {} });
  expect(await readTitles(device)).toEqual(['b', 'new', 'a']);
});

test('saving twice stores one Day', async () => {
  const device = await createPhone();
  const edit = { opened: NEW_DAY, edited: {} };
  await Promise.all([saveDay(device, edit), saveDay(device, edit)]);
  expect(await readTitles(device)).toEqual(['new']);
});

describe('dates', () => {
  test('turning lunar on keeps the Gregorian date', () => {
    expect(buildDateFields('2025-07-29', true)).toEqual({
      date: '2025-07-29',
      isLunar: true,
      lunarMonth: 6,
      lunarDay: 5,
      lunarLeap: true,
    });
  });

  test.each([
    ['2026-02-16', true],
    ['2020-05-21', false],
    ['2020-05-22', false],
  ])('%s ends a 29-day lunar month: %s', (date, expected) => {
    expect(isEndOfShortLunarMonth(date)).toBe(expected);
  });

  test('29 February of an unknown year occurs before the leap year it was picked in', async () => {
    const day = await saveAndRead({ date: '2028-02-29', repeat: 'yearly', yearKnown: false });
    expect(countDay(day, TODAY).target).toBe('2027-02-28');
    expect(countDay(day, '2027-03-01').target).toBe('2028-02-29');
  });

  test('a new yearless Day also occurs in earlier years', async () => {
    const day = await saveAndRead({ date: '2027-01-03', repeat: 'yearly', yearKnown: false });
    expect(countDay(day, '2015-01-01').target).toBe('2015-01-03');
  });

  test("editing a yearless Day's title leaves its stored date unchanged", async () => {
    const device = await createPhone();
    await device.seed({ days: [{ ...NEW_DAY, repeat: 'yearly', yearKnown: false }] });
    const opened = await device.library.get('day', NEW_DAY.id);
    await saveDay(device, { opened, edited: { title: 'Renamed' } });
    expect(await device.library.get('day', NEW_DAY.id)).toMatchObject({ date: TODAY });
  });

  test('adding a year keeps the 2nd Sunday of May on a Sunday', () => {
    const day = { ...NEW_DAY, date: '2027-05-09', repeat: 'yearly', repeatOn: 'weekday' } as const;
    expect(buildYearFields(day, 2019).date).toBe('2019-05-12');
  });

  test('a lunar date of an unknown year occurs before the year it was picked in', async () => {
    const day = await saveAndRead({
      ...buildDateFields('2030-02-03', true),
      repeat: 'yearly',
      yearKnown: false,
    });
    expect(countDay(day, TODAY).target).toBe('2027-02-06');
  });
});

describe('covers', () => {
  test('only the last picked cover is stored', async () => {
    const device = await createPhone();
    const photos = [await pickPhoto(device, 'first'), await pickPhoto(device, 'second')];
    await saveDay(device, { opened: NEW_DAY, edited: { coverImageId: photos[1].id }, photos });
    expect(await device.library.select('photo')).toMatchObject([{ id: photos[1].id }]);
  });

  test('a cover resolves after the documents directory moves', async () => {
    const device = await createPhone();
    const photo = await pickPhoto(device, 'cover');
    await saveDay(device, { opened: NEW_DAY, edited: { coverImageId: photo.id }, photos: [photo] });
    const newRoot = makeScratchFolder();
    cpSync(device.ports.files.root, newRoot, { recursive: true });
    device.ports.files.root = newRoot;

    const { library, photos } = await device.relaunch();
    const { coverImageId } = await library.get('day', NEW_DAY.id);
    const uri = await photos.uri(coverImageId, 'full');

    expect(uri).toContain(newRoot);
    expect(readFileSync(uri, 'utf8')).toBe('cover');
  });
});
