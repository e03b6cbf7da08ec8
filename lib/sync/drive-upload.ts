import { concatBytes } from '@/domain/concat-bytes';

import { parseJsonBody, type DriveClient } from './drive-client';
import { TRANSFER_TIMEOUT_MS } from './timeout';

const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_MULTIPART_BYTES = 5_000_000;
const JSON_TYPE = 'application/json; charset=UTF-8';
const CONTENT_TYPE = 'application/octet-stream';
// A delimiter starts with a line break, which JSON always escapes, so user text cannot forge one.
const BOUNDARY = 'countdown-memory-3f9c1e7a5b2d4086';

function sendMultipart(client: DriveClient, metadata: string, bytes: Uint8Array) {
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${BOUNDARY}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${metadata}\r\n` +
      `--${BOUNDARY}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${BOUNDARY}--`);
  return client.sendRequest(client.buildUrl(UPLOAD_PATH, { uploadType: 'multipart' }), {
    method: 'POST',
    headers: { 'Content-Type': `multipart/related; boundary=${BOUNDARY}` },
    body: concatBytes([prefix, bytes, suffix]),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

async function sendResumable(client: DriveClient, metadata: string, bytes: Uint8Array) {
  const { headers } = await client.sendRequest(
    client.buildUrl(UPLOAD_PATH, { uploadType: 'resumable' }),
    {
      method: 'POST',
      headers: { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Type': CONTENT_TYPE },
      body: metadata,
    },
  );
  const sessionUrl = headers.get('Location');
  if (!sessionUrl) throw new Error('The resumable upload response has no Location header.');
  return client.sendRequest(sessionUrl, {
    method: 'PUT',
    headers: { 'Content-Type': CONTENT_TYPE },
    body: bytes,
    timeoutMs: TRANSFER_TIMEOUT_MS * Math.ceil(bytes.length / MAX_MULTIPART_BYTES),
  });
}

/** Creates a file in the app data folder and returns its id. */
export async function uploadFile(
  client: DriveClient,
  name: string,
  bytes: Uint8Array,
): Promise<string> {
  const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
  const sendUpload = bytes.length <= MAX_MULTIPART_BYTES ? sendMultipart : sendResumable;
  return parseJsonBody<{ id: string }>(await sendUpload(client, metadata, bytes)).id;
}
