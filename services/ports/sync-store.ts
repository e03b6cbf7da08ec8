import type { Change } from '@/domain/sync/change';

/** Compaction merges batches below this size. */
export const SMALL_BATCH_BYTES = 64_000;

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

export interface PullPage {
  /** Not yet validated. */
  readonly changes: readonly unknown[];
  readonly hasUnreadableBatch: boolean;
  /** A listed batch no longer exists, normally because it was compacted. */
  readonly hasMissingBatch: boolean;
  /** True on the first page of a full listing, which replaces all previously listed blobs. */
  readonly isListingStart: boolean;
  readonly addedBlobs: readonly CloudBlob[];
  readonly removedRefs: readonly string[];
  readonly cursor: string;
  readonly hasMore: boolean;
}

export interface CompactionRequest {
  /** Records whose old versions must leave every batch, not only the small ones. */
  readonly erasedIds: readonly string[];
  /** The items among `erasedIds` whose child records may leave too. */
  readonly expiredItemIds: readonly string[];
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
  /** `since` is the cursor of the last applied page. Null or an expired cursor lists everything. */
  pull(since: string | null): Promise<PullPage>;
  push(changes: readonly Change[]): Promise<void>;
  /** Prepares an empty account for uploads and returns its new marker. */
  initialize(): Promise<CloudBlob>;
  /** Fetches the marker itself, because a change feed may not report its removal. */
  hasMarker(ref: string): Promise<boolean>;
  uploadPhoto(id: string, bytes: Uint8Array): Promise<CloudBlob>;
  /** Null when the blob no longer exists. Rejects when fewer than `size` bytes arrive. */
  downloadPhoto(blob: ListedBlob): Promise<Uint8Array | null>;
  removePhoto(ref: string): Promise<void>;
  compact(request: CompactionRequest): Promise<void>;
  listBlobs(): Promise<CloudBlob[]>;
  /** Deletes every blob, markers first. A rejection of `onProgress` stops the deletion. */
  deleteAll(onProgress: (fraction: number) => Promise<void>): Promise<void>;
}
