import { base32crockford } from '@scure/base';

export const RECOVERY_CODE_SIZE_BYTES = 16;
const RECOVERY_CODE_LENGTH = 26;

/** Formats a code as 26 Crockford base32 characters, in four groups of 4 and two of 5. */
export function formatRecoveryCode(code: Uint8Array): string {
  return base32crockford.encode(code).replace(/^(.{4})(.{4})(.{5})(.{4})(.{4})/, '$1-$2-$3-$4-$5-');
}

/**
 * Accepts any case, spaces and dashes, and reads O as 0 and I or L as 1.
 * Returns null when `text` is not the encoding of a 128-bit code.
 */
export function parseRecoveryCode(text: string): Uint8Array | null {
  const characters = text.normalize('NFKC').replace(/[^0-9a-z]/gi, '');
  if (characters.length !== RECOVERY_CODE_LENGTH) {
    return null;
  }
  try {
    return base32crockford.decode(characters);
  } catch {
    return null;
  }
}
