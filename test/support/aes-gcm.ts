import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { NONCE_SIZE, TAG_SIZE } from '@/services/ports/cipher';

export function encryptBytes(key, plaintext, additionalData) {
  const nonce = randomBytes(NONCE_SIZE);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(key, sealedData, additionalData) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealedData.subarray(0, NONCE_SIZE))
    .setAAD(additionalData)
    .setAuthTag(sealedData.subarray(-TAG_SIZE));
  return Buffer.concat([
    decipher.update(sealedData.subarray(NONCE_SIZE, -TAG_SIZE)),
    decipher.final(),
  ]);
}
