import { scryptAsync } from '@noble/hashes/scrypt.js';

import {
  SCRYPT_MAX_MEMORY_BYTES,
  type AesGcmParameters,
  type Cryptography,
} from '../../src/ports/cryptography';

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, nonce, additionalData = new Uint8Array() }: AesGcmParameters,
): Promise<Uint8Array> {
  const aesKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [operation]);
  const algorithm = { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, aesKey, input.slice()));
}

/** Real cryptography for the browser preview. */
export function createWebCryptography(): Cryptography {
  return {
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => crypto.randomUUID(),
    encryptAesGcm: async (plaintext, parameters) => {
      const output = await runAesGcm('encrypt', plaintext, parameters);
      return {
        ciphertext: output.subarray(0, plaintext.length),
        tag: output.subarray(plaintext.length),
      };
    },
    decryptAesGcm: (ciphertext, parameters) =>
      runAesGcm('decrypt', ciphertext, parameters).catch(() => null),
    deriveScryptKey: (password, { salt, cost, blockSize, parallelization, outputLength }) =>
      scryptAsync(password, salt, {
        N: cost,
        r: blockSize,
        p: parallelization,
        dkLen: outputLength,
        maxmem: SCRYPT_MAX_MEMORY_BYTES,
      }),
    deriveHkdfKey: async (inputKey, { salt, info, outputLength }) => {
      const hkdfKey = await crypto.subtle.importKey('raw', inputKey.slice(), 'HKDF', false, [
        'deriveBits',
      ]);
      const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: salt.slice(), info: info.slice() };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, hkdfKey, outputLength * 8));
    },
  };
}
