import { moveItem } from '@/services/items/move';
import { applyWidgetCheckIn } from '@/services/widgets/check-in';
import { createSyncedPair, DAY, GOAL, syncInOrder } from '@/test/sync/support/devices';

import { refreshAllWidgets } from './support';

describe('a widget check-in pulls a Day that another device archived', () => {
  let phone;

  beforeEach(async () => {
    const pair = await createSyncedPair();
    phone = pair.phone;
    phone.ports.notifier.permission = 'granted';
    await refreshAllWidgets(phone);
    await moveItem(pair.tablet, DAY, 'archive');
    await syncInOrder(pair.tablet);
    await applyWidgetCheckIn(phone, { goalId: GOAL.id, day: '2027-01-07', isChecked: true });
  });

  test('the Day leaves the widgets', () => {
    expect(JSON.stringify(phone.ports.widgetHost.timelines)).not.toContain('Trip');
  });

  test('its reminder is cancelled', async () => {
    expect(await phone.reminders.listUpcoming()).toEqual([]);
  });
});
