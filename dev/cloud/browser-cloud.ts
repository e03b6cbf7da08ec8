import { createMemoryCloud, type MemoryCloud } from './memory-cloud';

/** A `MemoryCloud` mirrored to the browser's cache storage, so a reload does not look like a wipe. */
export async function loadBrowserCloud(accountId: string): Promise<MemoryCloud> {
  const cloud = createMemoryCloud({ accountId });
  const cache = await caches.open(`dev-cloud-${accountId}`);
  for (const request of await cache.keys()) {
    const buffer = await (await cache.match(request))?.arrayBuffer();
    if (buffer) cloud.putBlob(new URL(request.url).pathname.slice(1), new Uint8Array(buffer));
  }

  function removeBlob(name: string) {
    cloud.removeBlob(name);
    void cache.delete(`/${name}`);
  }

  return {
    ...cloud,
    removeBlob,
    removeAllBlobs: () => [...cloud.blobs.keys()].forEach(removeBlob),
    putBlob(name, bytes) {
      cloud.putBlob(name, bytes);
      void cache.put(`/${name}`, new Response(bytes as Uint8Array<ArrayBuffer>));
    },
  };
}
