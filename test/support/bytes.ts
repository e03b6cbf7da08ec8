import { createHash } from 'node:crypto';

/** Deterministic, incompressible bytes. */
export function generateBytes(seed, length) {
  return new Uint8Array(createHash('shake256', { outputLength: length }).update(seed).digest());
}

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createMemorySource(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => {},
  };
}
