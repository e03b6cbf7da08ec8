import fc from 'fast-check';

import { MINUTE_MS } from '@/constants/time';
import { setCheckIn } from '@/services/goals/check-ins';
import { moveItem } from '@/services/items/move';

import { createDeliveryModel, formatDelivery, getNextSlot, SLOT_MS } from './delivery-model';
import { NIGHT_WINDOW, startDevice } from './support';

const SEED = 2027;
const RUN_COUNT = 30;
// Actions happen between two slots, so that none coincides with a delivery.
const ACTION_OFFSET_MS = 10 * MINUTE_MS;
const ZONE_OFFSETS = { UTC: 0, 'Europe/Moscow': 3, 'America/Sao_Paulo': -3 };

const anyTime = fc.constantFrom('06:00', '09:00', '12:00', '21:00', '23:00');
const anyAction = (name, fields = {}) => fc.record({ name: fc.constant(name), ...fields });

const anyStep = fc.record({
  action: fc.oneof(
    anyAction('changeSettings', { changes: fc.record({ dayReminderTime: anyTime }) }),
    anyAction('changeSettings', {
      changes: fc.record({ notificationsOn: fc.constantFrom(true, true, true, false) }),
    }),
    anyAction('changeSettings', {
      changes: fc.constantFrom(
        NIGHT_WINDOW,
        { dndStart: null, dndEnd: null },
        { dndStart: '22:00', dndEnd: '01:00' },
        { dndStart: '05:00', dndEnd: '13:00' },
      ),
    }),
    anyAction('editItem', {
      kind: fc.constant('goal'),
      changes: fc.record({ reminderTime: anyTime }),
    }),
    anyAction('editItem', {
      kind: fc.constant('moment'),
      changes: fc.record({ ignoresDnd: fc.boolean(), alertMinutes: fc.subarray([180]) }),
    }),
    anyAction('moveMoment', { slotsAhead: fc.nat(30) }),
    anyAction('toggleTrashed', { kind: fc.constantFrom('day', 'goal', 'moment') }),
    anyAction('toggleCheckIn'),
    anyAction('changeZone', { zone: fc.constantFrom(...Object.keys(ZONE_OFFSETS)) }),
  ),
  waitSlots: fc.integer({ min: 1, max: 20 }),
  isClosedDuringWait: fc.boolean(),
});

function editItem(device, state, { kind, changes }) {
  Object.assign(state[kind], changes);
  return device.library.write(async (tx) =>
    tx.save(kind, { ...(await tx.get(kind, state[kind].id)), ...changes }),
  );
}

/** Each applies one action to the device and to the model's state. */
const ACTIONS = {
  editItem,
  changeSettings(device, state, { changes }) {
    Object.assign(state.settings, changes);
    return device.settings.update(changes);
  },
  moveMoment(device, state, { slotsAhead }) {
    const targetAt = new Date(getNextSlot(device.time.now()) + slotsAhead * SLOT_MS).toISOString();
    return editItem(device, state, { kind: 'moment', changes: { targetAt } });
  },
  toggleTrashed(device, state, { kind }) {
    const isActive = state[kind].state === 'active';
    state[kind].state = isActive ? 'trashed' : 'active';
    return moveItem(device, { kind, id: state[kind].id }, isActive ? 'trash' : 'restore');
  },
  toggleCheckIn(device, { goal, checkedDates }) {
    if (goal.state !== 'active') return;
    const today = device.time.today();
    if (!checkedDates.delete(today)) checkedDates.add(today);
    return setCheckIn(device, goal.id, today, checkedDates.has(today));
  },
  changeZone(device, state, { zone }) {
    state.offsetHours = ZONE_OFFSETS[zone];
    device.ports.clock.setZone(zone);
  },
};

function createInitialState() {
  return {
    offsetHours: 0,
    checkedDates: new Set(),
    settings: { notificationsOn: true, dayReminderTime: '09:00', ...NIGHT_WINDOW },
    day: { id: 'pill', title: 'Pill', state: 'active', date: '2027-01-01', repeat: 'daily' },
    goal: {
      id: 'read',
      title: 'Read',
      state: 'active',
      startDate: '2027-01-01',
      reminderTime: '21:00',
    },
    moment: {
      id: 'launch',
      title: 'Launch',
      state: 'active',
      targetAt: '2027-01-07T23:00:00.000Z',
      alertMinutes: [180],
      ignoresDnd: false,
    },
  };
}

async function checkScenario(steps) {
  const state = createInitialState();
  const model = createDeliveryModel(state);
  let device = await startDevice({
    now: '2027-01-07T19:10:00Z',
    zone: 'UTC',
    settings: { ...state.settings },
    seed: { days: [state.day], goals: [state.goal], moments: [state.moment] },
  });
  const { clock, notifier } = device.ports;
  model.update(clock.now());

  for (const { action, waitSlots, isClosedDuringWait } of steps) {
    await ACTIONS[action.name](device, state, action);
    model.update(clock.now());
    await clock.advance(MINUTE_MS);

    if (isClosedDuringWait) device.terminate();
    for (let slot = 0; slot < waitSlots; slot++) {
      await clock.advance(getNextSlot(clock.now()) - clock.now());
      model.update(clock.now());
    }
    await clock.advance(ACTION_OFFSET_MS);
    if (isClosedDuringWait) device = await device.relaunch();
  }
  device.terminate();

  const deliveries = notifier.deliveries.map(({ title, deliveredAt }) =>
    formatDelivery(title, deliveredAt),
  );
  expect(deliveries.sort()).toEqual(model.listDeliveries());
}

test('every due reminder is delivered exactly once, and no other is', () => {
  const anyScenario = fc.array(anyStep, { maxLength: 20, size: 'max' });
  return fc.assert(fc.asyncProperty(anyScenario, checkScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
}, 120_000);
