import { HEADER_LENGTH, type SegmentPosition } from './fileFormat';
import type { FileReader, FileWriter } from '../../ports/privateFiles';

/** Several results are in use at once, so `readBytes` must not reuse a buffer. */
export type ByteSource = Pick<FileReader, 'readBytes'>;

export type ByteSink = Pick<FileWriter, 'writeBytes'>;

export interface Segment extends SegmentPosition {
  bytes: Uint8Array;
}

/** Resolves to the segment's output; to null when it fails authentication. */
export type SegmentTransform = (segment: Segment) => Promise<Uint8Array | null>;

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

/** Lets the cipher work on later segments during reads and writes. It bounds the memory in use. */
const MAX_PENDING_SEGMENT_COUNT = 4;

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

/** Writes the output of each segment to `sink`, in order, and stops at the first failure. */
export async function pipeSegments(
  readSegment: () => Promise<Segment>,
  transformSegment: SegmentTransform,
  sink: ByteSink,
  { maxSizeBytes = Infinity, onProgress, signal }: StreamOptions,
): Promise<StreamResult> {
  const pendingSegments: { inputLength: number; output: Promise<Uint8Array | null> }[] = [];
  let hasReadLastSegment = false;
  let sizeBytes = 0;

  while (true) {
    while (!hasReadLastSegment && pendingSegments.length < MAX_PENDING_SEGMENT_COUNT) {
      const segment = await readSegment();
      const output = transformSegment(segment);
      // A rejection is reported by the `await` below, unless an earlier segment ends the stream.
      output.catch(() => undefined);
      pendingSegments.push({ inputLength: segment.bytes.length, output });
      hasReadLastSegment = segment.isLast;
    }

    const oldestSegment = pendingSegments.shift();
    if (!oldestSegment) {
      return { status: 'success', sizeBytes };
    }
    const output = await oldestSegment.output;
    if (signal?.aborted) {
      return { status: 'cancelled' };
    }
    if (output === null) {
      return { status: 'damaged' };
    }
    // In either direction, the plaintext is the side without the tag.
    sizeBytes += Math.min(oldestSegment.inputLength, output.length);
    if (sizeBytes > maxSizeBytes) {
      return { status: 'tooLarge' };
    }
    await sink.writeBytes(output);
    onProgress?.(sizeBytes);
  }
}
