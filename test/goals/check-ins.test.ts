import fc from 'fast-check';

import { addDays } from '@/domain/calendar/iso-date';
import { summarizeGoal } from '@/domain/goals/summary';
import {
  applyGoalTap,
  moveCheckInToPreviousDay,
  saveCheckIn,
  setCheckIn,
} from '@/services/goals/check-ins';
import { readGoalHistory, readRecentHistories } from '@/services/goals/history';
import { searchNotes } from '@/services/goals/notes';
import { moveItem } from '@/services/items/move';
import { readTrashedContent } from '@/services/items/trash';
import { createSeededPhone } from '@/test/support/phone';

import { createPhoneWithGoal, GOAL_ID } from './support';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

const readCheckIns = ({ library }) => library.select('checkIn', 'ORDER BY day');

function createPhoneWithTarget(target) {
  const schedules = [{ from: YESTERDAY, kind: 'daily', target }];
  return createSeededPhone({ goals: [{ id: GOAL_ID, title: 'Water', schedules }] });
}

test('simultaneous taps each add one to an amount', async () => {
  const phone = await createPhoneWithTarget(8);
  await saveCheckIn(phone, GOAL_ID, TODAY, { value: 0.57 });
  await Promise.all([1, 2].map(() => applyGoalTap(phone, GOAL_ID, TODAY)));
  expect(await readCheckIns(phone)).toMatchObject([{ amount: 2.57 }]);
});

test('a second tap removes a check-in without a target', async () => {
  const phone = await createPhoneWithGoal([TODAY]);
  await applyGoalTap(phone, GOAL_ID, TODAY);
  expect(await readCheckIns(phone)).toEqual([]);
});

test('unchecking a day keeps its note', async () => {
  const phone = await createPhoneWithGoal([TODAY]);
  await saveCheckIn(phone, GOAL_ID, TODAY, { note: 'Chapter 3' });
  await setCheckIn(phone, GOAL_ID, TODAY, false);
  expect(await readCheckIns(phone)).toMatchObject([{ amount: 0, note: 'Chapter 3' }]);
});

test('a note that arrived during an edit is kept', async () => {
  const phone = await createPhoneWithGoal([TODAY]);
  await saveCheckIn(phone, GOAL_ID, TODAY, { note: 'From the tablet' });
  await saveCheckIn(phone, GOAL_ID, TODAY, { note: 'From the phone' }, '');
  expect(await readCheckIns(phone)).toMatchObject([{ note: 'From the tablet\n\nFrom the phone' }]);
});

test("an amount that moves to yesterday adds to yesterday's", async () => {
  const phone = await createPhoneWithTarget(8);
  await saveCheckIn(phone, GOAL_ID, YESTERDAY, { value: 6 });
  await saveCheckIn(phone, GOAL_ID, TODAY, { value: 2 });
  await moveCheckInToPreviousDay(phone, GOAL_ID, TODAY);
  expect(await readCheckIns(phone)).toMatchObject([{ day: YESTERDAY, amount: 8 }]);
});

test("an archived Goal's notes are not found", async () => {
  const phone = await createPhoneWithGoal();
  await saveCheckIn(phone, GOAL_ID, TODAY, { note: 'At the CAFÉ' });
  expect(await searchNotes(phone.library, ['cafe', 'read'], 5)).toHaveLength(1);

  await moveItem(phone, { kind: 'goal', id: GOAL_ID }, 'archive');
  expect(await searchNotes(phone.library, ['cafe'], 5)).toEqual([]);
});

test('a recent history gives the same summaries as the whole history', async () => {
  const phone = await createPhoneWithGoal();
  const { library } = phone;
  const anyRule = fc.constantFrom(
    { kind: 'daily' },
    { kind: 'daily', target: 3 },
    { kind: 'weekdays', weekdays: [2] },
    { kind: 'weekly', times: 2, weekStart: 7 },
    { kind: 'monthly', times: 9 },
    { kind: 'paused' },
  );
  const anyRun = fc.tuple(
    fc.constantFrom({}, {}, { amount: 2 }, { isSkipped: true }, null),
    fc.nat(25),
  );
  const anyRules = fc.array(anyRule, { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(anyRules, fc.array(anyRun, { minLength: 6 }), async (rules, runs) => {
      const id = phone.ports.device.randomId();
      const days = runs.flatMap(([fields, length]) => Array(length).fill(fields));
      const schedules = rules.map((rule, index) => ({
        ...rule,
        from: addDays(TODAY, 40 * index - 90),
      }));
      await phone.seed({
        goals: [{ id, title: 'Run', startDate: addDays(TODAY, -20), schedules }],
        checkIns: days.flatMap((fields, age) =>
          fields ? [{ ...fields, goalId: id, day: addDays(TODAY, -age) }] : [],
        ),
      });
      const goal = await library.get('goal', id);
      const [recent] = await readRecentHistories(library, [goal], TODAY);
      const whole = await readGoalHistory(library, goal);

      for (const day of [TODAY, addDays(TODAY, 30)]) {
        expect(summarizeGoal(recent, day)).toEqual(summarizeGoal(whole, day));
      }
    }),
    { numRuns: 40 },
  );
});

test('the Trash counts only completed days as check-ins', async () => {
  const phone = await createPhoneWithTarget(8);
  const goalRef = { kind: 'goal', id: GOAL_ID } as const;
  await saveCheckIn(phone, GOAL_ID, TODAY, { value: 8 });
  await saveCheckIn(phone, GOAL_ID, YESTERDAY, { value: 3 });
  await saveCheckIn(phone, GOAL_ID, '2027-01-05', { note: 'Fever' });
  await moveItem(phone, goalRef, 'trash');

  expect(await readTrashedContent(phone, goalRef)).toMatchObject({ checkInCount: 1 });
});
