import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { DEFAULT_SCRYPT_COST, type EncryptionHeader } from '@/domain/backup/encryption';
import type { Ports } from '@/services/ports';
import type { Cipher } from '@/services/ports/cipher';
import { CancellationError, type Task } from '@/services/task';

import { InvalidBackupError } from './errors';

const KEY_SIZE = 32;
const VERIFIER_SIZE = 16;
/** Each pause between two slices waits for a timer, which costs a frame. */
const SCRYPT_SLICE_MS = 100;

/** Authenticates `name` with the content, so that entries cannot be exchanged. */
export interface BackupKey {
  readonly header: EncryptionHeader;
  encryptEntry(name: string, content: Uint8Array): Promise<Uint8Array>;
  decryptEntry(name: string, sealedData: Uint8Array): Promise<Uint8Array>;
}

type KeyParameters = Omit<EncryptionHeader, 'verifier'>;

function runScrypt(password: string, { salt, N, r, p }: KeyParameters, task: Task) {
  let isCancelled = false;
  let reportedFraction = 0;

  function handleProgress(fraction: number) {
    if (isCancelled) throw new CancellationError();
    if (fraction - reportedFraction < 0.01) return;
    reportedFraction = fraction;
    task.reportProgress(fraction).catch(() => (isCancelled = true));
  }

  // Keyboards differ in how they compose accented and full-width characters.
  return scryptAsync(password.normalize('NFKC'), salt, {
    N,
    r,
    p,
    dkLen: KEY_SIZE + VERIFIER_SIZE,
    asyncTick: SCRYPT_SLICE_MS,
    onProgress: handleProgress,
  });
}

async function deriveKey(
  cipher: Cipher,
  password: string,
  parameters: KeyParameters,
  task: Task,
): Promise<BackupKey> {
  const derivedBytes = await runScrypt(password, parameters, task);
  const key = await cipher.importKey(derivedBytes.slice(0, KEY_SIZE));
  const encoder = new TextEncoder();
  return {
    header: { ...parameters, verifier: bytesToHex(derivedBytes.subarray(KEY_SIZE)) },
    encryptEntry: (name, content) => key.encrypt(content, encoder.encode(name)),
    decryptEntry: (name, sealedData) =>
      key.decrypt(sealedData, encoder.encode(name)).catch(() => {
        throw new InvalidBackupError('modified');
      }),
  };
}

/** Derives a key with a new salt. */
export function createBackupKey(
  { cipher, device }: Ports,
  password: string,
  task: Task,
): Promise<BackupKey> {
  const parameters = {
    cipher: 'AES-256-GCM',
    kdf: 'scrypt',
    ...DEFAULT_SCRYPT_COST,
    salt: device.randomId(),
  };
  return deriveKey(cipher, password, parameters, task);
}

/** Derives the key of an existing backup. Null if `password` is wrong. */
export async function recoverBackupKey(
  cipher: Cipher,
  password: string,
  header: EncryptionHeader,
  task: Task,
): Promise<BackupKey | null> {
  const key = await deriveKey(cipher, password, header, task);
  return key.header.verifier === header.verifier ? key : null;
}
