import { runBackgroundRefresh } from '@/services/background-refresh';
import { moveItem } from '@/services/items/move';
import { createSeededPhone } from '@/test/support/phone';
import { createTestWidgetHost } from '@/test/support/ports/widget-host';

import { refreshAllWidgets, TEA, TRIP } from './support';

test('a background refresh ends the Live Activity of a deleted Moment', async () => {
  const widgetHost = { ...createTestWidgetHost(), setLiveActivity: jest.fn() };
  const device = await createSeededPhone({ moments: [TEA] }, { ports: { widgetHost } });
  device.ports.lifecycle.become('background');
  await moveItem(device, { kind: 'moment', id: TEA.id }, 'trash');
  await runBackgroundRefresh(device);
  expect(widgetHost.setLiveActivity).toHaveBeenLastCalledWith(null, { canStart: false });
});

test.each([
  ['cover', ['DaysWidget', 'OverviewWidget']],
  ['other', []],
])('the arrival of photo "%s" rebuilds %j', async (photoId, expected) => {
  const device = await createSeededPhone({
    photos: [{ id: 'cover' }],
    days: [{ ...TRIP, coverImageId: 'cover' }],
  });
  const { widgetHost, lifecycle } = device.ports;
  lifecycle.become('background');
  device.widgets.start();
  await refreshAllWidgets(device);
  widgetHost.publishedNames.length = 0;

  device.events.emit('photoArrived', photoId);
  // Builds run in order, so this one ends last.
  await device.widgets.refresh('MomentsWidget');
  expect(widgetHost.publishedNames).toEqual([...expected, 'MomentsWidget']);
});
