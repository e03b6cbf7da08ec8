import type { Batch } from '@/domain/sync/batch';

export type SyncErrorCode = 'offline' | 'unavailable' | 'signedOut' | 'quotaExceeded';

/** An expected failure of the cloud provider. Retrying later can succeed. */
export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    /** The minimum delay before the next request, when the provider specifies one. */
    readonly retryAfterMs = 0,
  ) {
    super(`Cloud request failed with code ${code}.`);
  }
}

export type ConsentFailure =
  'denied' | 'noAccount' | 'servicesOutdated' | 'appNotRegistered' | 'unknown';

/** The provider did not grant access. */
export class ConsentError extends Error {
  constructor(
    readonly reason: ConsentFailure,
    readonly providerCode: string,
  ) {
    super(`Consent failed with reason ${reason} (${providerCode}).`);
  }
}

export interface AccountStatus {
  /** Null when no cloud account is signed in. */
  readonly accountId: string | null;
  /** Whether `connect` can obtain an account from inside the app. */
  readonly canConnect: boolean;
}

export interface CloudBlob {
  /** The provider's handle. */
  readonly ref: string;
  /** A marker has no content. Its absence shows that the user wiped the cloud data. */
  readonly type: 'batch' | 'photo' | 'marker';
  readonly id: string;
  readonly size: number;
}

export type ListedBlob = Pick<CloudBlob, 'ref' | 'size'>;

export type UploadedBatch = Batch & CloudBlob;

/** Returns those of `refs` whose changes the caller already has. */
export type FindKnownRefs = (refs: readonly string[]) => Promise<ReadonlySet<string>>;

export interface PullPage {
  readonly batches: readonly Batch[];
  readonly hasUnreadableBatch: boolean;
  /** True on the first page of a full listing, which replaces all previously listed blobs. */
  readonly isListingStart: boolean;
  readonly addedBlobs: readonly CloudBlob[];
  /** Includes each listed batch that no longer exists, normally because it was compacted. */
  readonly removedRefs: readonly string[];
  readonly cursor: string;
  readonly hasMore: boolean;
}

export interface BatchDownload {
  /** Leaves out the missing and the corrupt ones. */
  readonly batches: readonly Batch[];
  readonly missingRefs: readonly string[];
}

/** The user's cloud account. Every call is safe to repeat after a failure. */
export interface SyncStore {
  /** The provider's product name, for display. */
  readonly providerName: string;
  /** Whether access is granted inside the app, and so can be revoked there. */
  readonly canDisconnect: boolean;
  status(): Promise<AccountStatus>;
  /** Shows the provider's consent screen. Rejects with a `ConsentError` without consent. */
  connect(): Promise<void>;
  /** Revokes the app's access to the account. */
  disconnect(): Promise<void>;
  /**
   * `since` is the cursor of the last applied page. Null or an expired cursor lists everything,
   * and downloads the known batches too.
   */
  pull(since: string | null, findKnownRefs: FindKnownRefs): Promise<PullPage>;
  /** Uploads `changes` in one or more batches of just over `batchBytes`. */
  push(changes: readonly unknown[], batchBytes: number): Promise<UploadedBatch[]>;
  downloadBatches(blobs: readonly ListedBlob[]): Promise<BatchDownload>;
  /** Prepares an empty account for uploads and returns its new marker. */
  initialize(): Promise<CloudBlob>;
  /** Fetches the marker itself, because a change feed may not report its removal. */
  hasMarker(ref: string): Promise<boolean>;
  uploadPhoto(id: string, bytes: Uint8Array): Promise<CloudBlob>;
  /** Null when the blob no longer exists. Rejects when fewer than `size` bytes arrive. */
  downloadPhoto(blob: ListedBlob): Promise<Uint8Array | null>;
  removeBlobs(refs: readonly string[]): Promise<void>;
  listBlobs(): Promise<CloudBlob[]>;
  /** Deletes every blob, markers first. A rejection of `onProgress` stops the deletion. */
  deleteAll(onProgress: (fraction: number) => Promise<void>): Promise<void>;
}
