import type * as ExpoCrypto from 'expo-crypto';
import type * as QuickCrypto from 'react-native-quick-crypto';

import { type Cryptography, SCRYPT_MAX_MEMORY_BYTES } from '../../ports/cryptography';

type CipherLibrary = Pick<
  typeof ExpoCrypto,
  | 'AESEncryptionKey'
  | 'AESSealedData'
  | 'aesDecryptAsync'
  | 'aesEncryptAsync'
  | 'getRandomValues'
  | 'randomUUID'
>;

type KeyDerivationLibrary = Pick<typeof QuickCrypto, 'hkdf' | 'scrypt'>;

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

const TAG_LENGTH = 16;

/** Android rejects with one error code for a wrong tag and for an `OutOfMemoryError`. */
const OUT_OF_MEMORY_PATTERN = /OutOfMemory|Failed to allocate/;

function deriveKey(startDerivation: (callback: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    startDerivation((error, key) => {
      if (key) {
        resolve(new Uint8Array(key));
      } else {
        reject(error ?? new Error('Key derivation returned no key'));
      }
    });
  });
}

/** AES-GCM runs off the JavaScript thread, so a long transfer yields to alarms at each segment. */
export function createCryptography(
  cipher: CipherLibrary,
  keyDerivation: KeyDerivationLibrary,
): Cryptography {
  return {
    // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => cipher.getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => cipher.randomUUID(),

    encryptAesGcm: async (plaintext, { key, nonce, additionalData }) => {
      const nativeKey = await cipher.AESEncryptionKey.import(key);
      const sealedData = await cipher.aesEncryptAsync(plaintext, nativeKey, {
        nonce: { bytes: nonce },
        additionalData,
      });
      const [ciphertext, tag] = await Promise.all([sealedData.ciphertext(), sealedData.tag()]);
      return { ciphertext, tag };
    },

    decryptAesGcm: async (ciphertext, { key, nonce, additionalData }) => {
      if (ciphertext.length < TAG_LENGTH) {
        return null;
      }
      const nativeKey = await cipher.AESEncryptionKey.import(key);
      const sealedData = cipher.AESSealedData.fromParts(nonce, ciphertext, TAG_LENGTH);
      try {
        const output = await cipher.aesDecryptAsync(sealedData, nativeKey, { additionalData });
        // Android returns a buffer of Cipher.getOutputSize bytes, which is only an upper bound.
        return output.subarray(0, ciphertext.length - TAG_LENGTH);
      } catch (error) {
        if (OUT_OF_MEMORY_PATTERN.test(String(error))) {
          throw error;
        }
        return null;
      }
    },

    deriveScryptKey: (password, { salt, outputLength, ...costs }) => {
      const options = { ...costs, maxmem: SCRYPT_MAX_MEMORY_BYTES };
      return deriveKey((callback) =>
        keyDerivation.scrypt(password, salt, outputLength, options, callback),
      );
    },
    deriveHkdfKey: (inputKey, { salt, info, outputLength }) =>
      deriveKey((callback) =>
        keyDerivation.hkdf('sha256', inputKey, salt, info, outputLength, callback),
      ),
  };
}
