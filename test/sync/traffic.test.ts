import { DAY_MS } from '@/constants/time';

import { createDailyUse, USAGE_PATTERNS } from './support/daily-use';
import { createSyncedPair, DAY, eraseItem, putBatch, syncInOrder } from './support/devices';
import { measureCloudBytes, meterTraffic } from './support/traffic';

describe('erasing one memory of a 2 MB library', () => {
  const entries = Array.from({ length: 400 }, (_, index) => ({
    id: `entry-${index}`,
    date: '2026-01-01',
    text: 'x'.repeat(5000),
  }));
  let pair;

  /** Returns the traffic of the phone and of the tablet, up to the runs after the purge. */
  async function measureErasure(id) {
    const { phone, tablet, advanceClocks } = pair;
    const traffic = [phone, tablet].map(meterTraffic);
    await eraseItem(phone, { kind: 'entry', id });
    await syncInOrder(phone, tablet);
    for (const dayCount of [15, 1]) {
      await advanceClocks(dayCount * DAY_MS);
      await syncInOrder(phone, tablet);
    }
    return traffic;
  }

  beforeEach(async () => {
    pair = await createSyncedPair({ entries });
  });

  test('downloads one pushed batch on each device', async () => {
    for (const { downloadedBytes } of await measureErasure('entry-0')) {
      expect(downloadedBytes).toBeLessThan(270_000);
    }
  });

  test('downloads one compacted batch once that has been split', async () => {
    await measureErasure('entry-0');
    for (const { downloadedBytes } of await measureErasure('entry-1')) {
      expect(downloadedBytes).toBeLessThan(40_000);
    }
  });

  test('is not purged again by the second device', async () => {
    const [, tabletTraffic] = await measureErasure('entry-0');
    expect(tabletTraffic.uploadedBytes).toBe(0);
  });
});

test('an erased version that must stay is not downloaded again', async () => {
  const { phone, cloud, advanceClocks } = await createSyncedPair();
  await eraseItem(phone, DAY);
  putBatch(cloud, [{ kind: 'day', record: { id: DAY.id } }], 99);
  await advanceClocks(15 * DAY_MS);
  await syncInOrder(phone);
  const traffic = meterTraffic(phone);
  await advanceClocks(DAY_MS);
  await syncInOrder(phone);
  expect(traffic.downloadedBytes).toBe(0);
});

test('two months of ordinary use download under 0.6 MB on each device', async () => {
  const { cloud, traffic, runDay } = await createDailyUse(USAGE_PATTERNS.ordinary);
  for (let day = 0; day < 60; day++) await runDay();
  expect(measureCloudBytes(cloud)).toBeGreaterThan(90_000);
  expect(traffic.phone.downloadedBytes).toBeLessThan(600_000);
  expect(traffic.tablet.downloadedBytes).toBeLessThan(600_000);
});
