import { HEADER_LENGTH, type SegmentPosition } from './fileFormat';
import type { FileReader, FileWriter } from '../../ports/privateFiles';

/** Several results are in use at once, so `readBytes` must not reuse a buffer. */
export type ByteSource = Pick<FileReader, 'readBytes'>;

export type ByteSink = Pick<FileWriter, 'writeBytes'>;

export interface Segment extends SegmentPosition {
  bytes: Uint8Array;
}

export interface SegmentOutput {
  /** As long as the segment's plaintext, in either direction. */
  bytes: Uint8Array;
  /** Follows `bytes` when they are ciphertext. */
  tag?: Uint8Array;
}

/** Resolves to null when the segment fails authentication. */
export type SegmentTransform = (segment: Segment) => Promise<SegmentOutput | null>;

export interface StreamOptions {
  /** The limit on plaintext, counted while streaming: a source can misreport its size. */
  maxSizeBytes?: number;
  /** Called after each segment with the number of plaintext bytes processed so far. */
  onProgress?: (processedBytes: number) => void;
  /** Checked before each segment is written. */
  signal?: Pick<AbortSignal, 'aborted'>;
}

export type StreamResult =
  /** `sizeBytes` is the size of the plaintext. */
  | { status: 'success'; sizeBytes: number }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'damaged' };

/** Lets the cipher work on the next segment during a read or write. It bounds the memory in use. */
const MAX_PENDING_SEGMENT_COUNT = 2;

/** Returns a function that reads the next segment. It reads one ahead to recognize the last one. */
export function createSegmentReader(
  source: ByteSource,
  segmentLength: number,
): () => Promise<Segment> {
  let nextIndex = 0;
  let nextBytes: Uint8Array | null = null;

  return async () => {
    const bytes = nextBytes ?? (await source.readBytes(segmentLength - HEADER_LENGTH));
    nextBytes = await source.readBytes(segmentLength);
    return { bytes, index: nextIndex++, isLast: nextBytes.length === 0 };
  };
}

export async function writeSegment(sink: ByteSink, { bytes, tag }: SegmentOutput): Promise<void> {
  await sink.writeBytes(bytes);
  if (tag) {
    await sink.writeBytes(tag);
  }
}

/** Keeps a rejection of `promise` from counting as unhandled before `promise` is awaited. */
function deferRejection<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
}

/**
 * Writes the output of each segment to `sink`, in order, and stops at the first failure. One read,
 * the cipher and one write run at the same time.
 */
export async function pipeSegments(
  readSegment: () => Promise<Segment>,
  transformSegment: SegmentTransform,
  sink: ByteSink,
  { maxSizeBytes = Infinity, onProgress, signal }: StreamOptions,
): Promise<StreamResult> {
  const pendingOutputs: Promise<SegmentOutput | null>[] = [];
  let pendingRead: Promise<Segment> | null = readSegment();
  let pendingWrite = Promise.resolve();
  let sizeBytes = 0;

  try {
    while (true) {
      while (pendingRead !== null && pendingOutputs.length < MAX_PENDING_SEGMENT_COUNT) {
        const segment: Segment = await pendingRead;
        pendingOutputs.push(deferRejection(transformSegment(segment)));
        pendingRead = segment.isLast ? null : deferRejection(readSegment());
      }

      const output = await pendingOutputs.shift();
      await pendingWrite;
      if (output === undefined) {
        return { status: 'success', sizeBytes };
      }
      if (signal?.aborted) {
        return { status: 'cancelled' };
      }
      if (output === null) {
        return { status: 'damaged' };
      }
      sizeBytes += output.bytes.length;
      if (sizeBytes > maxSizeBytes) {
        return { status: 'tooLarge' };
      }
      pendingWrite = deferRejection(writeSegment(sink, output).then(() => onProgress?.(sizeBytes)));
    }
  } finally {
    // The caller closes the source and the sink next.
    await Promise.allSettled([pendingRead, pendingWrite]);
  }
}
