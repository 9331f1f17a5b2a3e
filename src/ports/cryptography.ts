export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  additionalData?: Uint8Array;
}

/** The parts are separate, because joining them would copy the whole ciphertext. */
export interface AesGcmOutput {
  ciphertext: Uint8Array;
  /** 16 bytes. */
  tag: Uint8Array;
}

export interface ScryptParameters {
  salt: Uint8Array;
  /** N in RFC 7914. */
  cost: number;
  /** r in RFC 7914. */
  blockSize: number;
  /** p in RFC 7914. */
  parallelization: number;
  outputLength: number;
}

export interface HkdfParameters {
  salt: Uint8Array;
  info: Uint8Array;
  outputLength: number;
}

/** The default limit of 32 MiB is slightly less than N = 2^15 with r = 8 needs. */
export const SCRYPT_MAX_MEMORY_BYTES = 64 * 1024 * 1024;

export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<AesGcmOutput>;
  /** Resolves to null when `ciphertext`, which ends with the tag, fails authentication. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array | null>;
  deriveScryptKey(password: Uint8Array, parameters: ScryptParameters): Promise<Uint8Array>;
  /** HKDF with SHA-256. */
  deriveHkdfKey(inputKey: Uint8Array, parameters: HkdfParameters): Promise<Uint8Array>;
}
