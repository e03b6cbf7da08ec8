export const NONCE_SIZE = 12;
export const TAG_SIZE = 16;

/** An AES-256-GCM key. Sealed data is the nonce, the ciphertext and the tag, in that order. */
export interface CipherKey {
  /** Uses a new random nonce for each call. */
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the key, `sealedData` or `additionalData` differs from that of `encrypt`. */
  decrypt(sealedData: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Cipher {
  /** `keyBytes` has 32 bytes. */
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
}
