import { decryptBytes, encryptBytes } from '@/test/support/aes-gcm';

export function createTestCipher() {
  return {
    importKey: async (key) => ({
      encrypt: async (plaintext, additionalData) => encryptBytes(key, plaintext, additionalData),
      decrypt: async (sealedData, additionalData) => decryptBytes(key, sealedData, additionalData),
    }),
  };
}
