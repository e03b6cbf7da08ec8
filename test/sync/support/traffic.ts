/** Counts the bytes of the batches and photos that `device` transfers from now on. */
export function meterTraffic({ ports }) {
  const { driver } = ports.syncStore;
  const { getBlob, putBlob } = driver;
  const traffic = { downloadedBytes: 0, uploadedBytes: 0 };
  driver.getBlob = async (ref, timeoutMs) => {
    const bytes = await getBlob(ref, timeoutMs);
    if (!ref.startsWith('marker')) traffic.downloadedBytes += bytes?.length ?? 0;
    return bytes;
  };
  driver.putBlob = (name, bytes) => {
    traffic.uploadedBytes += bytes.length;
    return putBlob(name, bytes);
  };
  return traffic;
}

export function measureCloudBytes({ blobs }) {
  return [...blobs.values()].reduce((sum, { length }) => sum + length, 0);
}
