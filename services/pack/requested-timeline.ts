import { objectOf, parseStoredValue, text } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import {
  insertTimeline,
  isSameTimelineName,
  listTimelines,
  type TimelineFields,
} from '@/services/timeline/timelines';

// Persisted, since a pending purchase can complete after the app has been closed.
const META_KEY = 'requestedTimeline';

/** Records the timeline to create once the pack is owned. Null clears the request. */
export function setRequestedTimeline({ library }: Core, fields: TimelineFields | null) {
  return library.write((tx) => tx.setMeta(META_KEY, fields && JSON.stringify(fields)));
}

export function createRequestedTimeline({ library, ports }: Core): Promise<void> {
  return library.write(async (tx) => {
    const request = await tx.meta(META_KEY);
    if (request === null) return;
    const fields = parseStoredValue(request, objectOf({ name: text(), icon: text() }));
    const timelines = await listTimelines(tx);
    // A timeline of this name can sync in while the purchase is pending.
    if (fields && !timelines.some(({ name }) => isSameTimelineName(name, fields.name))) {
      await insertTimeline(tx, ports.device.randomId(), fields);
    }
    await tx.setMeta(META_KEY, null);
  });
}
