import { hex, utf8 } from '@scure/base';

/*
 * An encrypted file is a preamble, then Tink's AES256_GCM_HKDF_1MB streaming format with the
 * preamble as its associated data:
 *
 *   preamble = "LAPWING"(7) | formatVersion(1) | role(1) | itemId(16)
 *   header   = 0x28 | salt(32) | noncePrefix(7)
 *   segment  = ciphertext | tag(16)     1 MiB each; the first is shorter by the header
 *
 *   segment key = HKDF-SHA256(key, salt, info = preamble)
 *   nonce       = noncePrefix | uint32be(segmentIndex) | isLastSegment(1)
 */

export const FORMAT_VERSION = 1;
export const MAGIC = utf8.decode('LAPWING');
export const PREAMBLE_LENGTH = 25;
export const HEADER_LENGTH = 40;
export const KEY_LENGTH = 32;
export const TAG_LENGTH = 16;
export const CIPHERTEXT_SEGMENT_LENGTH = 1024 * 1024;
export const PLAINTEXT_SEGMENT_LENGTH = CIPHERTEXT_SEGMENT_LENGTH - TAG_LENGTH;

/** The `itemId` of a file that belongs to no item, such as an index. */
export const NIL_ITEM_ID = '00000000-0000-0000-0000-000000000000';

const ROLE_CODES = { content: 1, metadata: 2, thumbnail: 3, index: 4 } as const;
const SALT_LENGTH = 32;
const NONCE_LENGTH = 12;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export type FileRole = keyof typeof ROLE_CODES;

export interface SegmentPosition {
  index: number;
  isLast: boolean;
}

export function isItemId(text: string): boolean {
  return UUID_PATTERN.test(text);
}

export function encodePreamble(role: FileRole, itemId: string): Uint8Array {
  if (!isItemId(itemId)) {
    throw new RangeError(`itemId ${itemId} is not a UUID`);
  }
  const itemIdBytes = hex.decode(itemId.replaceAll('-', ''));
  return Uint8Array.of(...MAGIC, FORMAT_VERSION, ROLE_CODES[role], ...itemIdBytes);
}

export function parseHeader(header: Uint8Array): { salt: Uint8Array; noncePrefix: Uint8Array } {
  return { salt: header.slice(1, 1 + SALT_LENGTH), noncePrefix: header.slice(1 + SALT_LENGTH) };
}

export function encodeNonce(
  noncePrefix: Uint8Array,
  { index, isLast }: SegmentPosition,
): Uint8Array {
  const nonce = new Uint8Array(NONCE_LENGTH);
  nonce.set(noncePrefix);
  new DataView(nonce.buffer).setUint32(noncePrefix.length, index);
  nonce[NONCE_LENGTH - 1] = isLast ? 1 : 0;
  return nonce;
}

/** Returns the exact size of the file that `plaintextSizeBytes` encrypt to. */
export function getEncryptedSizeBytes(plaintextSizeBytes: number): number {
  const segmentCount = Math.ceil((HEADER_LENGTH + plaintextSizeBytes) / PLAINTEXT_SEGMENT_LENGTH);
  return PREAMBLE_LENGTH + HEADER_LENGTH + plaintextSizeBytes + segmentCount * TAG_LENGTH;
}
