import { objectOf, optional, parseStoredValue, text } from '@/domain/stored-value';
import { SyncError } from '@/services/ports/sync-store';

import {
  CursorExpiredError,
  type BlobChanges,
  type BlobDriver,
  type BlobMetadata,
} from './blob-driver';
import { createDriveClient, DriveHttpError, type DriveOptions } from './drive-client';
import { mapConsentError } from './drive-token';
import { uploadFile } from './drive-upload';

const LIST_QUERY = { spaces: 'appDataFolder', pageSize: '1000' };

interface DriveCursor {
  readonly changesToken: string;
  /** Present while the initial file listing has more pages. */
  readonly filesToken?: string;
}

const isDriveCursor = objectOf({ changesToken: text(), filesToken: optional(text()) });

interface DriveFile {
  readonly id: string;
  readonly name: string;
  readonly size?: string;
}

interface FileList {
  readonly files: readonly DriveFile[];
  readonly nextPageToken?: string;
}

interface ChangeList {
  readonly changes: readonly { fileId: string; removed: boolean; file?: DriveFile }[];
  readonly nextPageToken?: string;
  readonly newStartPageToken?: string;
}

function toBlobMetadata({ id, name, size }: DriveFile): BlobMetadata {
  return { ref: id, name, size: Number(size ?? 0) };
}

function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof DriveHttpError && statuses.includes(error.status);
}

/** Stores blobs as files in the hidden app data folder. A blob's ref is its file id. */
export function createDriveDriver(options: DriveOptions): BlobDriver {
  const { authorization } = options;
  const client = createDriveClient(options);
  const buildFileUrl = (ref: string, query?: Record<string, string>) =>
    client.buildUrl(`/drive/v3/files/${encodeURIComponent(ref)}`, query);

  async function getAccountId(): Promise<string | null> {
    if ((await client.refreshToken()) === null) return null;
    try {
      const { user } = await client.getJson<{ user: { permissionId: string } }>('/drive/v3/about', {
        fields: 'user(permissionId)',
      });
      return user.permissionId;
    } catch (error) {
      if (error instanceof SyncError && error.code === 'signedOut') return null;
      throw error;
    }
  }

  async function listFiles({ changesToken, filesToken }: DriveCursor): Promise<BlobChanges> {
    const { files, nextPageToken } = await client.getJson<FileList>('/drive/v3/files', {
      ...LIST_QUERY,
      ...(filesToken && { pageToken: filesToken }),
      fields: 'nextPageToken,files(id,name,size)',
    });
    return {
      added: files.map(toBlobMetadata),
      removedRefs: [],
      cursor: JSON.stringify({ changesToken, filesToken: nextPageToken }),
      // The change feed follows, with whatever changed during the listing.
      hasMore: true,
    };
  }

  async function listFileChanges(changesToken: string): Promise<BlobChanges> {
    const page = await client.getJson<ChangeList>('/drive/v3/changes', {
      ...LIST_QUERY,
      pageToken: changesToken,
      fields: 'nextPageToken,newStartPageToken,changes(fileId,removed,file(id,name,size))',
    });
    const latestChanges = [
      ...new Map(page.changes.map((change) => [change.fileId, change])).values(),
    ];
    return {
      added: latestChanges.flatMap(({ removed, file }) =>
        file && !removed ? toBlobMetadata(file) : [],
      ),
      removedRefs: latestChanges.filter(({ removed }) => removed).map(({ fileId }) => fileId),
      cursor: JSON.stringify({ changesToken: page.nextPageToken ?? page.newStartPageToken }),
      hasMore: page.nextPageToken !== undefined,
    };
  }

  async function startListing(): Promise<BlobChanges> {
    const { startPageToken } = await client.getJson<{ startPageToken: string }>(
      '/drive/v3/changes/startPageToken',
    );
    return listFiles({ changesToken: startPageToken });
  }

  async function continueListing(json: string): Promise<BlobChanges> {
    const cursor = parseStoredValue<DriveCursor>(json, isDriveCursor);
    if (!cursor) throw new CursorExpiredError();
    try {
      return await (cursor.filesToken ? listFiles(cursor) : listFileChanges(cursor.changesToken));
    } catch (error) {
      throw hasStatus(error, 400, 404, 410) ? new CursorExpiredError() : error;
    }
  }

  return {
    providerName: 'Google Drive',
    getAccount: async () => ({
      accountId: await getAccountId(),
      canConnect: authorization.isAvailable(),
    }),
    requestConsent: () =>
      authorization.requestConsent().catch((error: unknown) => {
        throw mapConsentError(error);
      }),
    revokeConsent: client.revokeConsent,
    listChanges: (cursor) => (cursor === null ? startListing() : continueListing(cursor)),
    putBlob: (name, bytes) => uploadFile(client, name, bytes),
    async getBlob(ref, timeoutMs) {
      try {
        const url = buildFileUrl(ref, { alt: 'media' });
        return (await client.sendRequest(url, { timeoutMs })).bytes;
      } catch (error) {
        if (hasStatus(error, 404)) return null;
        throw error;
      }
    },
    async removeBlob(ref) {
      try {
        await client.sendRequest(buildFileUrl(ref), { method: 'DELETE' });
      } catch (error) {
        if (!hasStatus(error, 404)) throw error;
      }
    },
  };
}
