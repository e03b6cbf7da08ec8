import type { DeviceContact } from '@/domain/import/device-contacts';
import type { Contacts } from '@/services/ports/contacts';

import { createKnob } from './knob';

export const CONTACTS_ACCESS = ['granted', 'limited', 'denied'] as const;
export const contactsAccess = createKnob<(typeof CONTACTS_ACCESS)[number]>(
  'contactsAccess',
  'granted',
);

const BIRTHDAY = { label: 'birthday', calendar: 'gregorian' };

const SAMPLE_CONTACTS: readonly DeviceContact[] = [
  {
    name: 'Amara Okafor',
    dates: [
      { ...BIRTHDAY, year: 1988, month: 3, day: 14 },
      { label: 'anniversary', calendar: 'gregorian', year: 2016, month: 6, day: 18 },
    ],
  },
  { name: 'Ben Carter', dates: [{ ...BIRTHDAY, year: null, month: 5, day: 9 }] },
  { name: '王秀英', dates: [{ ...BIRTHDAY, calendar: 'chinese', year: null, month: 8, day: 15 }] },
  { name: 'Dentist', dates: [] },
];

/** A sample address book. The developer panel's "Contacts access" grants or denies access. */
export function createDevContacts(): Contacts {
  return {
    requestAccess: async () => contactsAccess.get(),
    listContacts: async () => SAMPLE_CONTACTS,
  };
}
