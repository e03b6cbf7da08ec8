import JSZip from 'jszip';

export const buildVCard = (...lines) =>
  ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');

export const buildEvent = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

export const buildCalendar = (...components) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');

export const WINDOWS_TIME_ZONE = `BEGIN:VTIMEZONE
TZID:Central Standard Time
BEGIN:STANDARD
DTSTART:20001105T020000
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
TZOFFSETFROM:-0500
TZOFFSETTO:-0600
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:20000312T020000
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
TZOFFSETFROM:-0600
TZOFFSETTO:-0500
END:DAYLIGHT
END:VTIMEZONE`;

export const buildJournal = (...entries) =>
  JSON.stringify({
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: '2021-06-10T12:00:00Z',
      ...entry,
    })),
  });

export const LOOP_FILES = {
  'Habits.csv': [
    'Position,Name,Type,Question,Description,Target Type,Target Value,Archived?',
    '001,Stretch,YES_NO,,,,,false',
    '002,Coffee,NUMERICAL,,,AT_MOST,2.0,true',
  ].join('\n'),
  '001 Stretch/Checkmarks.csv': [
    'Date,Value,Notes',
    '2027-01-06,YES_MANUAL,',
    '2027-01-05,YES_MANUAL,',
    '2027-01-04,YES_AUTO,',
    '2027-01-03,SKIP,',
    '2027-01-02,NO,',
  ].join('\n'),
  '002 Coffee/Checkmarks.csv':
    'Date,Value,Notes\n2027-01-03,2000,\n2027-01-02,3000,\n2027-01-01,UNKNOWN,',
};

export function buildZip(contentByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries<string>(contentByPath)) zip.file(path, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

export function buildBirthdayVCards(count) {
  return Array.from({ length: count }, (_, index) => {
    const birthday = new Date(Date.UTC(1950, 0, 1 + ((index * 37) % 25_000)));
    return buildVCard(
      `N:Number ${index};Contact;;;`,
      `FN:Contact Number ${index}`,
      `TEL;TYPE=CELL:+1 555 ${index}`,
      `BDAY:${birthday.toISOString().slice(0, 10)}`,
    );
  }).join('');
}
