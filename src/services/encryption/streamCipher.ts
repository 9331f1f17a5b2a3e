import {
  CIPHERTEXT_SEGMENT_LENGTH,
  encodeNonce,
  encodePreamble,
  type FileRole,
  FORMAT_VERSION,
  HEADER_LENGTH,
  KEY_LENGTH,
  MAGIC,
  parseHeader,
  PLAINTEXT_SEGMENT_LENGTH,
  PREAMBLE_LENGTH,
} from './fileFormat';
import {
  type ByteSink,
  type ByteSource,
  createSegmentReader,
  pipeSegments,
  type Segment,
  type SegmentOutput,
  type SegmentTransform,
  type StreamOptions,
  type StreamResult,
  writeSegment,
} from './segmentPipeline';
import type { AesGcmParameters, Cryptography } from '../../ports/cryptography';

/** A file decrypts only with the `key`, `role` and `itemId` that it was encrypted with. */
export interface CipherParameters {
  cryptography: Cryptography;
  /** 32 bytes. */
  key: Uint8Array;
  role: FileRole;
  /** A UUID. */
  itemId: string;
}

export type EncryptionResult = Exclude<StreamResult, { status: 'damaged' }>;

/** `damaged` also covers another key, role or item. `newerFormat` needs a later release. */
export type DecryptionResult = StreamResult | { status: 'newerFormat' };

interface SegmentCipher {
  encryptSegment: (segment: Segment) => Promise<SegmentOutput>;
  decryptSegment: SegmentTransform;
}

async function createSegmentCipher(
  { cryptography, key }: CipherParameters,
  preamble: Uint8Array,
  header: Uint8Array,
): Promise<SegmentCipher> {
  if (key.length !== KEY_LENGTH) {
    throw new RangeError(`key.length ${key.length} is not KEY_LENGTH ${KEY_LENGTH}`);
  }
  const { salt, noncePrefix } = parseHeader(header);
  const segmentKey = await cryptography.deriveHkdfKey(key, {
    salt,
    info: preamble,
    outputLength: KEY_LENGTH,
  });
  const getParameters = (segment: Segment): AesGcmParameters => ({
    key: segmentKey,
    nonce: encodeNonce(noncePrefix, segment),
  });
  return {
    encryptSegment: async (segment) => {
      const output = await cryptography.encryptAesGcm(segment.bytes, getParameters(segment));
      return { bytes: output.ciphertext, tag: output.tag };
    },
    decryptSegment: async (segment) => {
      const bytes = await cryptography.decryptAesGcm(segment.bytes, getParameters(segment));
      return bytes && { bytes };
    },
  };
}

/** Writes the preamble and a random header, and resolves to the cipher of the segments. */
async function startEncryptedFile(
  sink: ByteSink,
  parameters: CipherParameters,
): Promise<SegmentCipher> {
  const preamble = encodePreamble(parameters.role, parameters.itemId);
  const saltAndNoncePrefix = parameters.cryptography.getRandomBytes(HEADER_LENGTH - 1);
  const header = Uint8Array.of(HEADER_LENGTH, ...saltAndNoncePrefix);
  const cipher = await createSegmentCipher(parameters, preamble, header);
  await sink.writeBytes(Uint8Array.of(...preamble, ...header));
  return cipher;
}

function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/**
 * Encrypts `source` into `sink` in constant memory, and rejects on an I/O failure. The caller
 * closes both, and discards the output unless the status is `success`.
 */
export async function encryptStream(
  source: ByteSource,
  sink: ByteSink,
  parameters: CipherParameters,
  options: StreamOptions = {},
): Promise<EncryptionResult> {
  const { encryptSegment } = await startEncryptedFile(sink, parameters);
  const readSegment = createSegmentReader(source, PLAINTEXT_SEGMENT_LENGTH);
  const result = await pipeSegments(readSegment, encryptSegment, sink, options);
  if (result.status === 'damaged') {
    throw new Error('encryptAesGcm resolved to null');
  }
  return result;
}

/**
 * Decrypts `source` into `sink` in constant memory, and rejects on an I/O failure. `sink` receives
 * only authenticated bytes, but they are the whole plaintext only when the status is `success`.
 * The caller closes both.
 */
export async function decryptStream(
  source: ByteSource,
  sink: ByteSink,
  parameters: CipherParameters,
  options: StreamOptions = {},
): Promise<DecryptionResult> {
  const expectedPreamble = encodePreamble(parameters.role, parameters.itemId);
  const prefix = await source.readBytes(PREAMBLE_LENGTH + HEADER_LENGTH);
  if (prefix.length < PREAMBLE_LENGTH + HEADER_LENGTH || !hasPrefix(prefix, MAGIC)) {
    return { status: 'damaged' };
  }
  const header = prefix.subarray(PREAMBLE_LENGTH);
  const { decryptSegment } = await createSegmentCipher(parameters, expectedPreamble, header);
  const readSegment = createSegmentReader(source, CIPHERTEXT_SEGMENT_LENGTH);

  const formatVersion = prefix[MAGIC.length] ?? 0;
  if (formatVersion > FORMAT_VERSION) {
    // A file that authenticates under the current version has a damaged version byte.
    const isCurrentFormat = (await decryptSegment(await readSegment())) !== null;
    return { status: isCurrentFormat ? 'damaged' : 'newerFormat' };
  }
  if (!hasPrefix(prefix, expectedPreamble) || header[0] !== HEADER_LENGTH) {
    return { status: 'damaged' };
  }
  return pipeSegments(readSegment, decryptSegment, sink, options);
}

/** Authenticates all of `source` as `decryptStream` does, and discards the plaintext. */
export function verifyStream(
  source: ByteSource,
  parameters: CipherParameters,
  options: StreamOptions = {},
): Promise<DecryptionResult> {
  return decryptStream(source, { writeBytes: () => Promise.resolve() }, parameters, options);
}

/**
 * Copies the encrypted file in `source` to `sink` under `newKey`, with its plaintext in memory
 * only. The caller closes both, and discards the output unless the status is `success`.
 */
export async function reencryptStream(
  source: ByteSource,
  sink: ByteSink,
  { newKey, ...parameters }: CipherParameters & { newKey: Uint8Array },
  options: StreamOptions = {},
): Promise<DecryptionResult> {
  const { encryptSegment } = await startEncryptedFile(sink, { ...parameters, key: newKey });
  // `decryptStream` writes one segment per call. Each is held until it is known to be last or not.
  let heldBytes: Uint8Array | null = null;
  let nextIndex = 0;

  async function writeHeldSegment(isLast: boolean): Promise<void> {
    if (heldBytes !== null) {
      const output = await encryptSegment({ bytes: heldBytes, index: nextIndex++, isLast });
      await writeSegment(sink, output);
    }
  }

  const plaintextSink: ByteSink = {
    writeBytes: async (bytes) => {
      await writeHeldSegment(false);
      heldBytes = bytes;
    },
  };
  const result = await decryptStream(source, plaintextSink, parameters, options);
  if (result.status === 'success') {
    await writeHeldSegment(true);
  }
  return result;
}
