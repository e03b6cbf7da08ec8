import { generateBytes } from '@/test/support/bytes';
import { createPhone } from '@/test/support/phone';

export const PHOTO_IDS = ['cover', 'beach', 'sunset'];
const SAMPLE_SETTINGS = { appearance: 'dark', dndStart: '22:00', dndEnd: '07:00' };

export function generatePhoto(id) {
  return generateBytes(id, 300);
}

/** Every kind of record and every item state. */
const SAMPLE_RECORDS = {
  categories: [{ id: 'family', name: 'Family' }],
  timelines: [{ id: 'travel', name: 'Travel' }],
  photos: PHOTO_IDS.map((id) => ({ id })),
  days: [
    {
      id: 'trip',
      title: 'Trip 👨‍👩‍👧',
      date: '2027-01-17',
      categoryId: 'family',
      coverImageId: 'cover',
      note: 'Pack "everything"\nand more',
      reminderOffsets: [0, 3],
      pinned: true,
    },
    {
      id: 'new-year',
      title: '春节',
      date: '2026-02-17',
      repeat: 'yearly',
      isLunar: true,
      lunarMonth: 1,
      lunarDay: 1,
      state: 'archived',
    },
  ],
  moments: [
    {
      id: 'launch',
      title: 'Launch',
      targetAt: '2027-03-01T10:20:30.000Z',
      state: 'trashed',
      trashedFrom: 'archived',
      trashedAt: '2027-01-07T12:00:00.000Z',
    },
  ],
  entries: [
    {
      id: 'eve',
      date: '2025-12-31',
      text: 'Last swim',
      photoIds: ['beach', 'sunset'],
      timelineId: 'travel',
    },
    { id: 'first', date: '2026-01-01', text: 'First snow' },
  ],
  goals: [{ id: 'read', title: 'Read', reminderTime: '21:00', startDate: '2027-01-01' }],
  checkIns: ['2027-01-05', '2027-01-06'].map((day) => ({ goalId: 'read', day })),
};

/** The sync batch fixture holds a tombstone for each of these. */
export const ERASED_RECORDS = {
  days: [{ id: 'erased', title: 'Erased', date: '2027-01-01' }],
  checkIns: [{ goalId: 'read', day: '2027-01-04' }],
};

export async function createSamplePhone(options = {}) {
  const phone = await createPhone(options);
  await phone.seed(SAMPLE_RECORDS, PHOTO_IDS.map(generatePhoto));
  await phone.library.write((tx) =>
    tx.save('cardStyle', {
      id: 'trip',
      layout: 'split',
      textColor: '#FFFFFF',
      backdrop: null,
      format: 'story',
      message: 'See you there',
    }),
  );
  await phone.settings.update(SAMPLE_SETTINGS);
  return phone;
}
