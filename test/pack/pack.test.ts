import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { moveItem } from '@/services/items/move';
import { saveItem } from '@/services/items/save';
import { deleteTimeline } from '@/services/timeline/delete-timeline';
import { moveEntryToTimeline } from '@/services/timeline/entries';
import { listTimelines, saveTimeline } from '@/services/timeline/timelines';
import { createPhone } from '@/test/support/phone';

const TRAVEL = { name: 'Travel', icon: 'airplane' };

async function getExtraTimelineNames({ library }) {
  return (await listTimelines(library)).slice(1).map(({ name }) => name);
}

const waitForEvent = ({ events }, name) => new Promise((resolve) => events.on(name, resolve));

let device;
beforeEach(async () => {
  device = await createPhone();
});

describe('purchase', () => {
  test('creating a timeline without the pack is rejected', async () => {
    await expect(saveTimeline(device, 'travel', TRAVEL)).rejects.toThrow('pack.required');
  });

  test('a purchase creates the requested timeline once', async () => {
    await device.pack.requestTimeline(TRAVEL);
    await device.pack.buy();
    await device.pack.refreshOwnership();
    expect(await getExtraTimelineNames(device)).toEqual(['Travel']);
  });

  test('restore creates the requested timeline', async () => {
    await device.ports.billing.buy();
    await device.pack.requestTimeline(TRAVEL);
    await device.pack.restore();
    expect(await getExtraTimelineNames(device)).toEqual(['Travel']);
  });

  test('a purchase approved while the app is closed creates the timeline at launch', async () => {
    device.ports.billing.behavior.set('pending');
    await device.pack.requestTimeline(TRAVEL);
    await device.pack.buy();
    const relaunched = await device.relaunch();
    device.ports.billing.approvePendingPurchase();
    relaunched.pack.start();
    await Promise.all([waitForEvent(relaunched, 'changed'), device.ports.clock.advance(1000)]);
    expect(await getExtraTimelineNames(relaunched)).toEqual(['Travel']);
  });

  test('the entitlement is stored before the transaction is finished', async () => {
    let storedAtFinish;
    device.ports.billing.finishPurchases = async () => {
      storedAtFinish = JSON.parse(await device.ports.keyValue.get('entitlement'));
    };
    await device.pack.buy();
    expect(storedAtFinish).toEqual({ packOwned: true, verifiedAt: '2027-01-07T12:00:00.000Z' });
  });

  test('a query that started before a purchase does not withdraw it', async () => {
    let resolveQuery;
    device.ports.billing.entitlement = () => new Promise((resolve) => (resolveQuery = resolve));
    const refresh = device.pack.refreshOwnership();
    await device.pack.buy();
    resolveQuery('none');
    await refresh;
    expect(await device.pack.owned()).toBe(true);
  });

  test('the pack stays owned after an offline launch', async () => {
    await device.pack.buy();
    device.ports.billing.behavior.set('offline');
    const relaunched = await device.relaunch();
    await relaunched.pack.refreshOwnership();
    expect(await relaunched.pack.owned()).toBe(true);
  });

  test('a refund is detected on foreground', async () => {
    await device.pack.buy();
    device.pack.start();
    device.ports.billing.refundPurchase();
    device.events.emit('foreground');
    await waitForEvent(device, 'pack');
    expect(await device.pack.owned()).toBe(false);
  });
});

describe('an extra timeline without the pack', () => {
  const editText = async (id) =>
    saveItem(device, {
      kind: 'entry',
      opened: await device.library.get('entry', id),
      edited: { text: 'Edited' },
    });

  beforeEach(() =>
    device.seed({
      timelines: [{ id: 'travel', ...TRAVEL }],
      entries: [
        { id: 'kyoto', timelineId: 'travel', date: '2026-04-01' },
        { id: 'home', date: '2026-04-02' },
        { id: 'orphan', timelineId: 'missing', date: '2026-04-03' },
      ],
    }),
  );

  test('cannot be renamed', async () => {
    const rename = saveTimeline(device, 'travel', { ...TRAVEL, name: 'Trips' });
    await expect(rename).rejects.toThrow('pack.required');
  });

  test.each([
    ['editing an entry', () => editText('kyoto')],
    ['trashing an entry', () => moveItem(device, { kind: 'entry', id: 'kyoto' }, 'trash')],
    ['moving an entry in', () => moveEntryToTimeline(device, 'home', 'travel')],
    ['moving an entry out', () => moveEntryToTimeline(device, 'kyoto', DEFAULT_TIMELINE_ID)],
  ])('rejects %s', async (_name, runAction) => {
    await expect(runAction()).rejects.toThrow('pack.readOnlyMessage');
  });

  test.each(['trash', 'moveToDefault'])('can be deleted with %s', async (disposition) => {
    await deleteTimeline(device, 'travel', disposition);
    expect(await getExtraTimelineNames(device)).toEqual([]);
  });

  test('accepts an entry restored from the Trash', async () => {
    const trashed = { state: 'trashed', trashedAt: '2027-01-01T00:00:00.000Z' };
    await device.seed({
      entries: [{ id: 'nara', timelineId: 'travel', date: '2026-04-04', ...trashed }],
    });
    await moveItem(device, { kind: 'entry', id: 'nara' }, 'restore');
    expect(await device.library.get('entry', 'nara')).toMatchObject({ state: 'active' });
  });

  test.each(['home', 'orphan'])('leaves the Default entry "%s" editable', async (id) => {
    await editText(id);
    expect(await device.library.get('entry', id)).toMatchObject({ text: 'Edited' });
  });
});
