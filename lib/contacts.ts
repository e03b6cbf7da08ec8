import {
  Contact,
  ContactField,
  requestPermissionsAsync,
  type ContactDate,
  type ExistingDate,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { DeviceContact, DeviceContactDate } from '@/domain/import/device-contacts';
import type { Contacts } from '@/services/ports/contacts';

/** iOS reports the missing year of a labelled date as NSDateComponentUndefined, a huge number. */
const MAX_YEAR = 9999;

function convertDate(date: ContactDate, label: string, calendar = 'gregorian'): DeviceContactDate {
  const year = date.year && date.year <= MAX_YEAR ? date.year : null;
  return { label, calendar, year, month: date.month, day: date.day };
}

function convertLabelledDates(dates: readonly ExistingDate[] | null): DeviceContactDate[] {
  return (dates ?? []).flatMap(({ date, label }) => (date ? convertDate(date, label ?? '') : []));
}

async function listIosContacts(): Promise<DeviceContact[]> {
  const { FULL_NAME, COMPANY, DATES, BIRTHDAY, NON_GREGORIAN_BIRTHDAY } = ContactField;
  const contacts = await Contact.getAllDetails([
    FULL_NAME,
    COMPANY,
    DATES,
    BIRTHDAY,
    NON_GREGORIAN_BIRTHDAY,
  ]);
  return contacts.map(({ fullName, company, dates, birthday, nonGregorianBirthday }) => {
    const birthdays = birthday ? [convertDate(birthday, 'birthday')] : [];
    if (nonGregorianBirthday) {
      birthdays.push(convertDate(nonGregorianBirthday, 'birthday', nonGregorianBirthday.calendar));
    }
    return {
      name: fullName || company || '',
      dates: [...birthdays, ...convertLabelledDates(dates)],
    };
  });
}

async function listAndroidContactsOneByOne(): Promise<DeviceContact[]> {
  const contacts: DeviceContact[] = [];
  for (const { id, fullName } of await Contact.getAllDetails([ContactField.FULL_NAME])) {
    const dates = await new Contact(id).getDates().then(convertLabelledDates, () => null);
    contacts.push({ name: fullName ?? '', dates });
  }
  return contacts;
}

/** A birthday is one of the labelled dates. */
async function listAndroidContacts(): Promise<DeviceContact[]> {
  try {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.DATES]);
    return contacts.map(({ fullName, dates }) => ({
      name: fullName ?? '',
      dates: convertLabelledDates(dates),
    }));
  } catch {
    // Android stores a date as free text, and `ContactDate.kt` fails the whole query for one that
    // is not in ISO form.
    return listAndroidContactsOneByOne();
  }
}

export function createContacts(): Contacts {
  return {
    async requestAccess() {
      const { granted, accessPrivileges } = await requestPermissionsAsync();
      if (!granted) return 'denied';
      return accessPrivileges === 'limited' ? 'limited' : 'granted';
    },
    listContacts: Platform.OS === 'ios' ? listIosContacts : listAndroidContacts,
  };
}
