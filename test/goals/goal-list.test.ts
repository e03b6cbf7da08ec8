import { summarizeGoal } from '@/domain/goals/summary';
import { getGoalDefaults } from '@/domain/records/defaults';
import { setCheckIn } from '@/services/goals/check-ins';
import { saveGoal } from '@/services/goals/save';
import { goalListStore } from '@/stores/goal-queries';
import { pendingCheckInStore } from '@/stores/pending-check-in-store';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

import { createPhoneWithGoal, GOAL_ID, listConsecutiveDays } from './support';

const TODAY = '2027-01-07';

/** Returns the store's data once its queued reads have completed. */
async function readGoalList(phone) {
  const store = goalListStore(phone);
  await phone.ports.clock.advance(0);
  return store.getState().data;
}

const readTitles = async (phone) => (await readGoalList(phone)).map(({ goal }) => goal.title);

test('a new Goal is appended to the list', async () => {
  const phone = await createPhoneWithGoal();
  await saveGoal(phone, { ...getGoalDefaults(TODAY), id: 'a', title: '' }, { title: 'Run' });
  expect(await readTitles(phone)).toEqual(['Read', 'Run']);
});

test('an empty list is loading while arriving Goals are read', async () => {
  const phone = await createPhone();
  await readGoalList(phone);
  const statuses = [];
  goalListStore(phone).subscribe(({ status }) => statuses.push(status));

  await phone.seed({ goals: [{ title: 'Read' }, { title: 'Run' }] });
  await readGoalList(phone);

  expect(statuses).toEqual(['loading', 'ready']);
});

test('the list excludes archived and trashed Goals', async () => {
  const phone = await createPhoneWithGoal();
  await phone.seed(shelvedItems('Hidden', TODAY));
  expect(await readTitles(phone)).toEqual(['Read']);
});

test("a check-in replaces only its own Goal's history", async () => {
  const phone = await createPhoneWithGoal();
  await phone.seed({ goals: [{ title: 'Run' }] });
  const before = await readGoalList(phone);

  await setCheckIn(phone, GOAL_ID, TODAY, true);

  const after = await readGoalList(phone);
  expect(summarizeGoal(after[0], TODAY).isCompleted).toBe(true);
  expect(after[1]).toBe(before[1]);
});

test('unchecking a day before the last seven shortens the listed streak', async () => {
  const phone = await createPhoneWithGoal(listConsecutiveDays(TODAY, 30));
  await readGoalList(phone);

  await setCheckIn(phone, GOAL_ID, '2026-12-28', false);

  const [history] = await readGoalList(phone);
  expect(summarizeGoal(history, TODAY).streak).toBe(10);
});

test('a change is pending from its submission until its write commits', async () => {
  const store = pendingCheckInStore(await createPhoneWithGoal());
  const check = { goalId: GOAL_ID, day: TODAY, value: 'done' };
  const uncheck = { ...check, value: undefined };
  const states = [];
  store.subscribe(({ changes }) => states.push(changes));

  await Promise.all([check, uncheck].map(store.getState().submitChange));

  expect(states).toEqual([[check], [check, uncheck], [uncheck], []]);
});
