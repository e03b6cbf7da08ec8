import { createHash } from 'node:crypto';

/** Its ids follow from its name, so a seeded run repeats exactly. */
export function createTestDevice(name = 'phone') {
  let made = 0;
  const device = {
    currentLocale: { languages: ['en-GB'], region: 'GB', firstWeekday: 1, uses24Hours: true },
    openedSettings: [],
    randomId: () =>
      createHash('md5')
        .update(`${name}/${made++}`)
        .digest('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    locale: () => device.currentLocale,
    openSettings: async (page) => void device.openedSettings.push(page),
  };
  return device;
}
