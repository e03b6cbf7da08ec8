import { createCodedError } from '../runtime/native-module';

const IOS_ONLY_FIELDS = ['birthday', 'nonGregorianBirthday'];
const NS_DATE_COMPONENT_UNDEFINED = 2 ** 63;

/** expo-contacts. */
export function createContactsDouble({ lifecycle, platform }) {
  /** `ContactDate.kt` throws on any other form, which fails the query that met it. */
  function parseDate(text) {
    const [, year, month, day] = /^(\d{4}|-)-(\d\d)-(\d\d)$/.exec(text) ?? [];
    if (!day) throw createCodedError('ERR_UNEXPECTED', 'Invalid date format.');
    return { year: Number(year) || null, month: Number(month), day: Number(day) };
  }

  function listLabelledDates({ dates = {} }) {
    return Object.entries(dates)
      .filter(([label]) => platform === 'android' || label !== 'birthday')
      .map(([label, text]) => {
        const date = parseDate(text);
        if (platform === 'ios') date.year ??= NS_DATE_COMPONENT_UNDEFINED;
        return { id: label, label, date };
      });
  }

  const FIELD_READERS = {
    fullName: ({ name }) => name,
    company: () => null,
    dates: listLabelledDates,
    birthday: ({ dates }) => (dates?.birthday ? parseDate(dates.birthday) : null),
    nonGregorianBirthday: ({ nonGregorianBirthday = null }) => nonGregorianBirthday,
  };

  function getAllDetails(fields) {
    if (contacts.requestCount === 0 || contacts.access === 'none')
      throw createCodedError('ERR_MISSING_PERMISSION');
    if (platform === 'android' && fields.some((field) => IOS_ONLY_FIELDS.includes(field))) {
      throw createCodedError('ERR_ENUM_NO_SUCH_VALUE');
    }
    return contacts.addressBook.map((contact, index) => ({
      id: String(index),
      ...Object.fromEntries(fields.map((field) => [field, FIELD_READERS[field](contact)])),
    }));
  }

  function requestPermission() {
    contacts.requestCount++;
    return lifecycle.presentSystemSheet(() => ({
      granted: contacts.access !== 'none',
      ...(platform === 'ios' && { accessPrivileges: contacts.access }),
    }));
  }

  const contacts = {
    /** Each is `{ name, dates, nonGregorianBirthday }`. `dates` maps a label to an ISO date. */
    addressBook: [],
    /** The answer to the prompt: `all`, `none`, or on iOS `limited`. */
    access: 'all',
    requestCount: 0,
    install(runtime) {
      runtime.defineExpoModule('ExpoContactsNext', {
        classes: {
          [platform === 'ios' ? 'ContactNext' : 'Contact']: {
            construct: (id) => contacts.addressBook[id],
            asyncFunctions: { getDates: listLabelledDates },
            statics: { asyncFunctions: { getAllDetails } },
          },
          ...(platform === 'ios' && { Group: {}, Container: {} }),
        },
        asyncFunctions: { requestPermissionsAsync: requestPermission },
        absent: ['Group', 'Container'],
      });
      runtime.defineExpoModule('ExpoContactAccessButton', {
        platform: 'ios',
        absent: ['ViewPrototypes'],
      });
      runtime.defineExpoView('ExpoContactAccessButton', { props: ['query'] });
    },
  };
  return contacts;
}
