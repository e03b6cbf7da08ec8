import { DEFAULT_DAY } from '@/domain/records/defaults';
import { createPhone } from '@/test/support/phone';

const saveDay =
  (id, title = id) =>
  (tx) =>
    tx.save('day', { ...DEFAULT_DAY, id, title, date: '2027-01-17' });

/** Each `changed` event, as the titles of its Days. */
function recordChangedTitles(phone) {
  const events = [];
  phone.events.on('changed', ({ records }) =>
    events.push([...records.day.values()].map(({ title }) => title)),
  );
  return events;
}

test('emits one changed event for all steps', async () => {
  const phone = await createPhone();
  const events = recordChangedTitles(phone);
  await phone.library.writeInSteps(async (writeStep) => {
    await writeStep(saveDay('first'));
    await writeStep(saveDay('second'));
  });
  expect(events).toEqual([['first', 'second']]);
});

test('runs a waiting write between two steps', async () => {
  const phone = await createPhone();
  const bulkWrite = phone.library.writeInSteps(async (writeStep) => {
    await writeStep(saveDay('first'));
    return writeStep((tx) => tx.get('day', 'tap'));
  });
  await phone.library.write(saveDay('tap'));
  expect(await bulkWrite).toMatchObject({ title: 'tap' });
});

test('announces the latest version of a record that was edited between steps', async () => {
  const phone = await createPhone();
  const events = recordChangedTitles(phone);
  await phone.library.writeInSteps(async (writeStep) => {
    await writeStep(saveDay('trip', 'Imported'));
    await phone.library.write(saveDay('trip', 'Edited'));
  });
  expect(events).toEqual([['Edited'], ['Edited']]);
});

test('announces the steps that committed before a failure', async () => {
  const phone = await createPhone();
  const events = recordChangedTitles(phone);
  const bulkWrite = phone.library.writeInSteps(async (writeStep) => {
    await writeStep(saveDay('first'));
    await writeStep(saveDay('untitled', ''));
  });
  await expect(bulkWrite).rejects.toThrow('required');
  expect(events).toEqual([['first']]);
});
