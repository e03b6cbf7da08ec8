import { number, object, ref, string, type InferType } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
/** Needs 32 MB, and about 4 s on Hermes. */
export const DEFAULT_SCRYPT_COST = { N: 2 ** 15, r: 8, p: 1 };
/** Decrypts to a zip that holds data.json, because ciphertext cannot be compressed. */
export const DATA_ARCHIVE_NAME = 'data.zip';

/** The `encryption` field of data.json. Its bounds limit a file to 128 MB and 8 times our cost. */
export const encryptionHeaderSchema = object({
  cipher: string().required().oneOf(['AES-256-GCM']),
  kdf: string().required().oneOf(['scrypt']),
  N: number()
    .required()
    .oneOf([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
  r: number().required().oneOf([8]),
  p: number().required().oneOf([1, 2]),
  salt: string().required().max(128),
  /** Distinguishes a wrong password from a modified entry. */
  verifier: string()
    .required()
    .matches(/^[0-9a-f]{32}$/),
}).required();

export type EncryptionHeader = InferType<typeof encryptionHeaderSchema>;

export const newPasswordSchema = object({
  password: string().defined().min(MIN_PASSWORD_LENGTH, `tooShort:${MIN_PASSWORD_LENGTH}`),
  confirmation: string()
    .defined()
    .oneOf([ref('password')], 'passwordMismatch'),
});

export function getEncryptedEntryName(name: string): string {
  return `${name}.enc`;
}
