import { ignoreFailure, TransferError } from './transfer';
import type { FileReader, FileWriter } from '../../ports/privateFiles';
import type { ByteSink, ByteSource } from '../encryption/segmentPipeline';

export type SizedSource = Pick<FileReader, 'readBytes' | 'sizeBytes'>;

export function throwUnreadable(): never {
  throw new TransferError('unreadable');
}

/** Closes the reader afterwards. A null reader is `missing`, and an I/O failure is `unreadable`. */
export async function readFrom<Result>(
  openingReader: Promise<FileReader | null>,
  readSource: (source: SizedSource) => Promise<Result>,
): Promise<Result> {
  const reader = await openingReader.catch(throwUnreadable);
  if (reader === null) {
    throw new TransferError('missing');
  }
  try {
    return await readSource({
      sizeBytes: reader.sizeBytes,
      readBytes: (byteCount) => reader.readBytes(byteCount).catch(throwUnreadable),
    });
  } finally {
    await ignoreFailure(reader.close());
  }
}

/** Closes and syncs the writer afterwards. */
export async function writeTo<Result>(
  openingWriter: Promise<FileWriter>,
  writeSink: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const writer = await openingWriter;
  try {
    return await writeSink(writer);
  } finally {
    await writer.close();
  }
}

/** Returns an aligned, zero-padded copy. */
function copyToWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

/** Compares four bytes per iteration, because Hermes interprets this loop over whole videos. */
function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  const leftWords = copyToWords(left);
  const rightWords = copyToWords(right);
  for (let index = leftWords.length - 1; index >= 0; index -= 1) {
    if (leftWords[index] !== rightWords[index]) {
      return false;
    }
  }
  return left.length === right.length;
}

/** Rejects unless `source` holds exactly the bytes that `writeExpected` writes. */
export async function compareContent(
  source: ByteSource,
  writeExpected: (sink: ByteSink) => Promise<unknown>,
): Promise<void> {
  await writeExpected({
    writeBytes: async (expectedBytes) => {
      if (!areBytesEqual(expectedBytes, await source.readBytes(expectedBytes.length))) {
        throw new TransferError('unverified');
      }
    },
  });
  if ((await source.readBytes(1)).length > 0) {
    throw new TransferError('unverified');
  }
}
