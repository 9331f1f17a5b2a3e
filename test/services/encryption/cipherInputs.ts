import { createHash } from 'node:crypto';

import type { CipherParameters } from '../../../src/services/encryption/streamCipher';
import { createWebCryptography } from '../../fakes/webCryptography';

export const MIB = 1024 * 1024;
export const FIRST_BOUNDARY = MIB - 40 - 16;
export const SECOND_BOUNDARY = FIRST_BOUNDARY + MIB - 16;

export const PARAMETERS: CipherParameters = {
  cryptography: createWebCryptography(),
  key: Uint8Array.from({ length: 32 }, (_, index) => index),
  role: 'content',
  itemId: '3f2b8c1e-7a44-4d09-9b6e-52c0d1a8e7f3',
};

/** The pattern's length divides no segment length, so no two segments are equal. */
export function createPlaintext(sizeBytes: number): Buffer {
  return Buffer.alloc(sizeBytes, '0123456789abcdefghijklm');
}

/** Jest takes seconds to compare megabytes element by element. */
export function getDigest(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
