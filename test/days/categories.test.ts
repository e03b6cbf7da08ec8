import { buildCategoryFormSchema } from '@/domain/days/category-form';
import { deleteCategory, readCategories, saveCategory } from '@/services/days/categories';
import { reorderCategory } from '@/services/days/reorder';
import { importContent } from '@/test/import/run-import';
import { createSeededPhone } from '@/test/support/phone';

import { TODAY } from './support';

const ROSE = '#B52F5B';

function createPhoneWithCategories() {
  return createSeededPhone({
    categories: [
      { id: 'family', name: 'Family' },
      { id: 'work', name: 'Work' },
    ],
  });
}

const readNames = async (device) => (await readCategories(device.library)).map(({ name }) => name);

test('a new category is appended', async () => {
  const device = await createPhoneWithCategories();
  await saveCategory(device, { id: 'art', name: 'Art', color: ROSE });
  expect(await readNames(device)).toEqual(['Family', 'Work', 'Art']);
});

test('an edited category keeps its position', async () => {
  const device = await createPhoneWithCategories();
  await saveCategory(device, { id: 'family', name: 'Home', color: ROSE });
  expect(await readCategories(device.library)).toMatchObject([
    { name: 'Home', color: ROSE },
    { name: 'Work' },
  ]);
});

test('categories can be reordered', async () => {
  const device = await createPhoneWithCategories();
  await reorderCategory(device, 'work', 'family');
  expect(await readNames(device)).toEqual(['Work', 'Family']);
});

test.each(['active', 'archived'])(
  'deleting a category uncategorises its %s Days while the Archive is locked',
  async (state) => {
    const device = await createPhoneWithCategories();
    await device.seed({
      days: [{ id: 'day', title: 'Day', date: TODAY, categoryId: 'family', state }],
    });
    await device.settings.update({ archiveLock: true });
    await deleteCategory(device, 'family');
    expect(await device.library.get('day', 'day')).toMatchObject({ categoryId: null, state });
  },
);

test.each([
  [' family ', 'nameTaken'],
  ['   ', 'required'],
  ['x'.repeat(21), 'tooLong:20'],
])('the name "%s" fails the %s rule', (name, rule) => {
  const schema = buildCategoryFormSchema([{ name: 'Family' }]);
  expect(() => schema.validateSync({ name, color: ROSE })).toThrow(rule);
});

test.each(['All', ' ALL ', 'uncategorised', 'Uncategorized', '全部', '未分类'])(
  'the filter name "%s" is reserved',
  (name) => {
    const schema = buildCategoryFormSchema([]);
    expect(() => schema.validateSync({ name, color: ROSE })).toThrow('nameReserved');
  },
);

test('an import creates no category with a reserved name', async () => {
  const device = await createSeededPhone({});
  await importContent(
    device,
    'Title,Date,Category\nTrip,2027-05-16,Uncategorised\nGig,2027-05-17,Music',
  );
  expect(await readNames(device)).toEqual(['Music']);
});
