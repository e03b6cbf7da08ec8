import { decryptBytes, encryptBytes } from '@/test/support/aes-gcm';

import { createCodedError } from '../runtime/native-module';

/** expo-crypto's `AesCryptoModule`, in Swift and Kotlin. */
export function createCipherDouble({ platform }) {
  // `CipherExtensions.kt` returns a whole buffer of `getOutputSize`, which is only an upper bound.
  const padding = Buffer.alloc(platform === 'android' ? 16 : 0);

  function decrypt(sealedData, key, { additionalData }) {
    try {
      const plaintext = decryptBytes(
        key.bytes,
        sealedData.bytes,
        Buffer.from(additionalData, 'base64'),
      );
      return Buffer.concat([plaintext, padding]);
    } catch {
      throw createCodedError(platform === 'ios' ? 'ERR_UNEXPECTED' : 'ERR_DECRYPTION_FAILED');
    }
  }

  return {
    install(runtime) {
      const createSealedData = (bytes) =>
        runtime.createSharedObject(
          'SealedData',
          { asyncFunctions: { combined: () => bytes } },
          { bytes },
        );
      const importKey = (bytes) => runtime.createSharedObject('EncryptionKey', {}, { bytes });

      runtime.defineExpoModule('ExpoCryptoAES', {
        asyncFunctions: {
          decryptAsync: decrypt,
          encryptAsync: (plaintext, key, { additionalData }) =>
            createSealedData(
              encryptBytes(key.bytes, plaintext, Buffer.from(additionalData, 'base64')),
            ),
        },
        classes: {
          EncryptionKey: { statics: { asyncFunctions: { import: importKey } } },
          SealedData: { statics: { functions: { fromCombined: createSealedData } } },
        },
      });
    },
  };
}
