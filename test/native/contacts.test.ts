import { describeEachPlatform, launchApp } from './rig';

const ADDRESS_BOOK = [
  { name: 'Ann Lee', dates: { birthday: '1980-01-17', anniversary: '--06-20' } },
  { name: 'Dentist' },
];

async function previewContacts(platform, contactsState = {}) {
  const app = await launchApp(platform, 'import');
  Object.assign(app.device.contacts, { addressBook: ADDRESS_BOOK, ...contactsState });
  app.tap('Birthdays from Contacts');
  return app;
}

describeEachPlatform((platform) => {
  test('a birthday from Contacts becomes a Day that counts an age', async () => {
    const app = await previewContacts(platform);
    expect(app).toShow(/^Ann Lee's anniversary, 20 June?, Yearly/);
    for (const label of ['Import', 'Done']) app.tap(label);

    expect(app).toShow(/^Ann Lee's birthday, .*turns 47/);
  });

  test('the link reads Contacts again, and selects only what is new', async () => {
    const app = await previewContacts(platform);
    for (const label of ['Import', 'Done']) app.tap(label);
    app.device.contacts.addressBook = [
      ...ADDRESS_BOOK,
      { name: 'Bo', dates: { birthday: '--05-09' } },
    ];

    app.open('import?source=contacts');

    expect(app).toShow('1 selected');
    expect(app.getState(/^Bo's birthday/).checked).toBe(true);
  });

  test('a refusal offers Settings and a file, and can be retried', async () => {
    const app = await previewContacts(platform, { access: 'none' });
    expect(app).toShow('Open Settings');
    expect(app).toShow('Choose a file');

    app.device.contacts.access = 'all';
    app.tap('Try again');

    expect(app).toShow('2 selected');
  });
});

test('opening the Import screen does not ask for Contacts', async () => {
  const app = await launchApp('ios', 'import');

  expect(app.device.contacts.requestCount).toBe(0);
});

test('a Chinese birthday on iOS becomes a lunar Day', async () => {
  const nonGregorianBirthday = { calendar: 'chinese', year: 27, month: 1, day: 1 };
  const app = await previewContacts('ios', {
    addressBook: [{ name: 'Grandma', nonGregorianBirthday }],
  });
  for (const label of ['Import', 'Done']) app.tap(label);

  expect(app).toShow(/^Grandma's birthday, 30 days left/);
});

test('limited access on iOS is explained', async () => {
  const app = await previewContacts('ios', { access: 'limited' });

  expect(app).toShow(/Only the contacts that you shared/);
});

test('a malformed date on Android does not hide the other contacts', async () => {
  const addressBook = [{ name: 'Cy', dates: { birthday: '12 April' } }, ...ADDRESS_BOOK];
  const app = await previewContacts('android', { addressBook });

  expect(app).toShow('2 selected');
  expect(app).toShow(/One of its dates can't be read/);
});
