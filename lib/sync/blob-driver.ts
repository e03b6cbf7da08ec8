import type { AccountStatus } from '@/services/ports/sync-store';

export interface BlobMetadata {
  readonly ref: string;
  readonly name: string;
  readonly size: number;
}

/** A ref appears in at most one of `added` and `removedRefs`. */
export interface BlobChanges {
  readonly added: readonly BlobMetadata[];
  readonly removedRefs: readonly string[];
  /** Null when the container does not exist yet. */
  readonly cursor: string | null;
  readonly hasMore: boolean;
}

export class CursorExpiredError extends Error {}

/** One provider's storage, as a flat set of immutable blobs. Expected failures are `SyncError`s. */
export interface BlobDriver {
  readonly providerName: string;
  getAccount(): Promise<AccountStatus>;
  requestConsent?(): Promise<void>;
  revokeConsent?(): Promise<void>;
  createContainer?(): Promise<void>;
  /** Deletes every blob in one request. Succeeds when the container does not exist. */
  deleteContainer?(): Promise<void>;
  /** A null `cursor` lists every blob. Throws `CursorExpiredError` when `cursor` is rejected. */
  listChanges(cursor: string | null): Promise<BlobChanges>;
  /** Returns the blob's ref. */
  putBlob(name: string, bytes: Uint8Array): Promise<string>;
  /** Null when the blob does not exist. */
  getBlob(ref: string, timeoutMs: number): Promise<Uint8Array | null>;
  /** Succeeds when the blob does not exist. */
  removeBlob(ref: string): Promise<void>;
}
