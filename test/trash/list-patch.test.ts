import { removeMovedItems } from '@/services/items/summaries';

const TRIP = { kind: 'day', id: 'trip' };
const VISA = { kind: 'day', id: 'visa' };

function applyChange(id, record) {
  const changes = { origin: 'owner', records: { day: new Map([[id, record]]) } };
  return removeMovedItems([TRIP, VISA], changes, 'trashed');
}

test('a restored item is removed from the list', () => {
  expect(applyChange('trip', { state: 'active' })).toEqual([VISA]);
});

test('an erased item is removed from the list', () => {
  expect(applyChange('trip', null)).toEqual([VISA]);
});

test('an edit to an item that stays listed requires a new query', () => {
  expect(applyChange('trip', { state: 'trashed' })).toBeUndefined();
});

test('a change to an unlisted item, which may be locked, requires a new query', () => {
  expect(applyChange('secret', null)).toBeUndefined();
});
