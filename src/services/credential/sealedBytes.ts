import { base64 } from '@scure/base';
import { z } from 'zod';

import type { Cryptography } from '../../ports/cryptography';

export const KEY_SIZE_BYTES = 32;
export const SALT_SIZE_BYTES = 32;
const NONCE_SIZE_BYTES = 12;

/** A short secret under AES-256-GCM. `ciphertext` ends with the tag. */
export const sealedBytesSchema = z.object({ nonce: z.base64(), ciphertext: z.base64() });

export type SealedBytes = z.infer<typeof sealedBytesSchema>;

export async function sealBytes(
  cryptography: Cryptography,
  key: Uint8Array,
  plaintext: Uint8Array,
): Promise<SealedBytes> {
  const nonce = cryptography.getRandomBytes(NONCE_SIZE_BYTES);
  const { ciphertext, tag } = await cryptography.encryptAesGcm(plaintext, { key, nonce });
  return {
    nonce: base64.encode(nonce),
    ciphertext: base64.encode(Uint8Array.from([...ciphertext, ...tag])),
  };
}

/** Resolves to null when `key` is wrong or `sealed` was changed. */
export function unsealBytes(
  cryptography: Cryptography,
  key: Uint8Array,
  sealed: SealedBytes,
): Promise<Uint8Array | null> {
  const nonce = base64.decode(sealed.nonce);
  return cryptography.decryptAesGcm(base64.decode(sealed.ciphertext), { key, nonce });
}
