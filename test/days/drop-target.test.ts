import { findDropTarget } from '@/domain/drop-target';

const heights = [100, 60, 80, 200];
const rows = { count: heights.length, getHeight: (index) => heights[index] };

test.each([
  [0, { index: 1, offset: 0 }],
  [40, { index: 1, offset: 0 }],
  [41, { index: 2, offset: 80 }],
  [181, { index: 3, offset: 280 }],
  [5000, { index: 3, offset: 280 }],
  [-51, { index: 0, offset: -100 }],
  [-5000, { index: 0, offset: -100 }],
])('the second row dragged by %i lands at %j', (dragOffset, target) => {
  expect(findDropTarget(rows, 1, dragOffset)).toEqual(target);
});
