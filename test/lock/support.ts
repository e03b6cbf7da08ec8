import { createPhone } from '@/test/support/phone';

export const ARCHIVED = { state: 'archived' };

/** One archived item of each kind, whose id is its kind. */
const ARCHIVED_ITEMS = {
  days: [{ ...ARCHIVED, id: 'day', title: 'Secret', date: '2027-01-17' }],
  moments: [{ ...ARCHIVED, id: 'moment', title: 'Secret', targetAt: '2027-01-17T12:00:00.000Z' }],
  entries: [{ ...ARCHIVED, id: 'entry', text: 'Secret', date: '2027-01-02' }],
  goals: [{ ...ARCHIVED, id: 'goal', title: 'Secret', reminderTime: '21:00' }],
};

export async function createLockedPhone() {
  const phone = await createPhone();
  await phone.seed(ARCHIVED_ITEMS);
  await phone.lock.enable();
  phone.lock.start();
  return phone;
}
