import { hkdf, scrypt } from 'node:crypto';

import { createCryptography } from '../../../src/adapters/common/cryptography';
import { createWebCryptography } from '../../fakes/webCryptography';

const reference = createWebCryptography();
const SECRET = Uint8Array.of(4, 8, 2, 1);
const SALT = new Uint8Array(16).fill(5);
const AES_PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(12).fill(2),
  additionalData: Uint8Array.of(3),
};

/** expo-crypto's interface over WebCrypto. Its key derivation partner has Node's interface. */
function createAdapter(overrides = {}) {
  const cipher = {
    AESEncryptionKey: { import: async (key) => ({ key }) },
    AESSealedData: { fromParts: (nonce, ciphertext) => ({ nonce, ciphertext }) },
    aesEncryptAsync: async (plaintext, { key }, { nonce, additionalData }) => {
      const { ciphertext, tag } = await reference.encryptAesGcm(plaintext, {
        key,
        nonce: nonce.bytes,
        additionalData,
      });
      return { ciphertext: async () => ciphertext, tag: async () => tag };
    },
    aesDecryptAsync: async ({ nonce, ciphertext }, { key }, { additionalData }) =>
      (await reference.decryptAesGcm(ciphertext, { key, nonce, additionalData })) ??
      Promise.reject(new Error('AES decryption failed: BAD_DECRYPT')),
    ...overrides,
  };
  return createCryptography(cipher, { hkdf, scrypt });
}

describe.each([
  ['an empty plaintext', new Uint8Array()],
  ['a view with a byteOffset', Uint8Array.of(9, 9, 1, 2, 3, 9).subarray(2, 5)],
])('%s', (_, plaintext) => {
  it('encrypts as node:crypto does', async () => {
    const expected = await reference.encryptAesGcm(plaintext, AES_PARAMETERS);

    expect(await createAdapter().encryptAesGcm(plaintext, AES_PARAMETERS)).toEqual(expected);
  });

  it('decrypts', async () => {
    const { ciphertext, tag } = await reference.encryptAesGcm(plaintext, AES_PARAMETERS);
    const input = Uint8Array.of(...ciphertext, ...tag);

    expect(await createAdapter().decryptAesGcm(input, AES_PARAMETERS)).toEqual(plaintext);
  });
});

it.each([0, 15, 16, 40])(
  'resolves to null for %i bytes that fail authentication',
  async (length) => {
    expect(await createAdapter().decryptAesGcm(new Uint8Array(length), AES_PARAMETERS)).toBeNull();
  },
);

it('does not report exhausted memory as failed authentication', async () => {
  const adapter = createAdapter({
    aesDecryptAsync: () => Promise.reject(new Error('AES decryption failed: Failed to allocate')),
  });

  await expect(adapter.decryptAesGcm(new Uint8Array(16), AES_PARAMETERS)).rejects.toThrow(
    'allocate',
  );
});

it('trims an output buffer that is longer than the plaintext', async () => {
  const adapter = createAdapter({ aesDecryptAsync: async () => Uint8Array.of(7, 0, 0) });

  expect(await adapter.decryptAesGcm(new Uint8Array(17), AES_PARAMETERS)).toEqual(Uint8Array.of(7));
});

it('derives a scrypt key that exceeds the default memory limit', async () => {
  const parameters = {
    salt: SALT,
    cost: 2 ** 15,
    blockSize: 8,
    parallelization: 1,
    outputLength: 64,
  };

  const key = await createAdapter().deriveScryptKey(SECRET, parameters);

  expect(Buffer.from(key).toString('base64')).toBe(
    '0CKl4f86N2Z61irNAvz0gnSASxA1N7js6wzEaCvbYUMbn7S9Tn/tFlvIyYau6OA8Cw/BcGO4aaMz98WMlxB+Wg==',
  );
});

it('derives the same HKDF key as WebCrypto', async () => {
  const parameters = { salt: SALT, info: Uint8Array.of(6), outputLength: 32 };

  const key = await createAdapter().deriveHkdfKey(SECRET, parameters);

  expect(key).toEqual(await reference.deriveHkdfKey(SECRET, parameters));
});
