import { base64 } from '@scure/base';
import { z } from 'zod';

import { normalizeSecret } from './credentialRules';
import { KEY_SIZE_BYTES, SALT_SIZE_BYTES } from './sealedBytes';
import type { Cryptography } from '../../ports/cryptography';

const SCRYPT_COSTS = { cost: 2 ** 15, blockSize: 8, parallelization: 1 };

/** Stored beside each hash, so that a later release can raise the costs. */
export const hashParametersSchema = z.object({
  salt: z.base64(),
  cost: z.int().positive(),
  blockSize: z.int().positive(),
  parallelization: z.int().positive(),
});

export type HashParameters = z.infer<typeof hashParametersSchema>;

export interface HashedSecret {
  /** The first half of the scrypt output, in base64. */
  hash: string;
  /** The second half. It is never stored. */
  wrappingKey: Uint8Array;
}

export function createHashParameters(cryptography: Cryptography): HashParameters {
  return { salt: base64.encode(cryptography.getRandomBytes(SALT_SIZE_BYTES)), ...SCRYPT_COSTS };
}

export async function hashSecret(
  cryptography: Cryptography,
  secret: string,
  parameters: HashParameters,
): Promise<HashedSecret> {
  const output = await cryptography.deriveScryptKey(
    new TextEncoder().encode(normalizeSecret(secret)),
    {
      ...parameters,
      salt: base64.decode(parameters.salt),
      outputLength: 2 * KEY_SIZE_BYTES,
    },
  );
  return {
    hash: base64.encode(output.slice(0, KEY_SIZE_BYTES)),
    wrappingKey: output.slice(KEY_SIZE_BYTES),
  };
}
