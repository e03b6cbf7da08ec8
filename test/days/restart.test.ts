import { listEarlierRuns } from '@/domain/days/runs';
import { restartDay, undoRestart } from '@/services/days/restart';
import { createSeededPhone } from '@/test/support/phone';

import { TODAY } from './support';

const DAY = { id: 'smoke', title: 'Smoked', date: '2026-12-01', previousStarts: ['2026-01-01'] };

test('restarting twice on one day keeps one run', async () => {
  const device = await createSeededPhone({ days: [DAY] });
  await Promise.all([restartDay(device, DAY.id), restartDay(device, DAY.id)]);
  expect(await device.library.get('day', DAY.id)).toMatchObject({
    date: TODAY,
    previousStarts: ['2026-01-01', '2026-12-01'],
  });
});

test('undoing a restart restores the date and the earlier runs', async () => {
  const device = await createSeededPhone({ days: [DAY] });
  await restartDay(device, DAY.id);
  await undoRestart(device, DAY.id);
  expect(await device.library.get('day', DAY.id)).toMatchObject(DAY);
});

test('a date edited to before a restart gives no negative run', () => {
  const day = { date: '2026-01-11', previousStarts: ['2026-01-01', '2026-06-01'] };
  expect(listEarlierRuns(day)).toEqual([{ start: '2026-01-01', end: '2026-01-11', days: 10 }]);
});
