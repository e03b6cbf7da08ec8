import { addDays } from '@/domain/calendar/iso-date';
import { MAX_LISTED_CHECK_INS } from '@/services/library/changes';
import { GOAL_HISTORY_QUERY } from '@/stores/goal-queries';
import { createPhone } from '@/test/support/phone';

test("a write with more check-ins than a change set lists rereads the Goal's history", async () => {
  const phone = await createPhone();
  await phone.seed({ goals: [{ id: 'read', title: 'Read' }] });
  const history = await GOAL_HISTORY_QUERY.read(phone, 'read');
  const changeSets = [];
  phone.events.on('changed', (changeSet) => changeSets.push(changeSet));
  await phone.seed({
    checkIns: Array.from({ length: MAX_LISTED_CHECK_INS + 1 }, (_, index) => ({
      goalId: 'read',
      day: addDays('2027-01-01', -index),
    })),
  });

  expect(changeSets[0].records.checkIn.size).toBe(MAX_LISTED_CHECK_INS);
  expect(GOAL_HISTORY_QUERY.patch(history, changeSets[0])).toBeUndefined();
});
