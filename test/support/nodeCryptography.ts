import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
  randomUUID,
  scryptSync,
} from 'node:crypto';

import { SCRYPT_MAX_MEMORY_BYTES, type Cryptography } from '../../src/ports/cryptography';

const TAG_SIZE_BYTES = 16;

function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

/** Real cryptography that settles without the thread pool, so that tests are deterministic. */
export function createNodeCryptography(): Cryptography {
  return {
    getRandomBytes: (byteCount) => toUint8Array(randomBytes(byteCount)),
    createUuid: () => randomUUID(),
    encryptAesGcm: async (plaintext, { key, nonce, additionalData = new Uint8Array() }) => {
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return { ciphertext: toUint8Array(ciphertext), tag: toUint8Array(cipher.getAuthTag()) };
    },
    decryptAesGcm: async (ciphertext, { key, nonce, additionalData = new Uint8Array() }) => {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
        authTagLength: TAG_SIZE_BYTES,
      });
      try {
        decipher.setAAD(additionalData).setAuthTag(ciphertext.subarray(-TAG_SIZE_BYTES));
        const plaintext = decipher.update(ciphertext.subarray(0, -TAG_SIZE_BYTES));
        decipher.final();
        return toUint8Array(plaintext);
      } catch {
        return null;
      }
    },
    deriveScryptKey: async (password, { salt, outputLength, ...costs }) =>
      toUint8Array(
        scryptSync(password, salt, outputLength, { ...costs, maxmem: SCRYPT_MAX_MEMORY_BYTES }),
      ),
    deriveHkdfKey: async (inputKey, { salt, info, outputLength }) =>
      new Uint8Array(hkdfSync('sha256', inputKey, salt, info, outputLength)),
  };
}
