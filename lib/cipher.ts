import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { NONCE_SIZE, TAG_SIZE, type Cipher } from '@/services/ports/cipher';

export function createCipher(): Cipher {
  return {
    async importKey(keyBytes) {
      const key = await AESEncryptionKey.import(keyBytes);
      return {
        async encrypt(plaintext, additionalData) {
          const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
          return sealed.combined();
        },
        async decrypt(sealedData, additionalData) {
          const sealed = AESSealedData.fromCombined(sealedData);
          const buffer = await aesDecryptAsync(sealed, key, { additionalData });
          // Android returns a buffer of `Cipher.getOutputSize`, which may exceed the plaintext.
          return buffer.subarray(0, sealedData.length - NONCE_SIZE - TAG_SIZE);
        },
      };
    },
  };
}
