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

/** Writes the output of each segment to `sink`, in order, and stops at the first failure. */
export async function pipeSegments(
  readSegment: () => Promise<Segment>,
  transformSegment: SegmentTransform,
  sink: ByteSink,
  { maxSizeBytes = Infinity, onProgress, signal }: StreamOptions,
): Promise<StreamResult> {
  const pendingOutputs: Promise<SegmentOutput | null>[] = [];
  let hasReadLastSegment = false;
  let sizeBytes = 0;

  while (true) {
    while (!hasReadLastSegment && pendingOutputs.length < MAX_PENDING_SEGMENT_COUNT) {
      const segment = await readSegment();
      const output = transformSegment(segment);
      // A rejection is reported by the `await` below, unless an earlier segment ends the stream.
      output.catch(() => undefined);
      pendingOutputs.push(output);
      hasReadLastSegment = segment.isLast;
    }

    const oldestOutput = pendingOutputs.shift();
    if (oldestOutput === undefined) {
      return { status: 'success', sizeBytes };
    }
    const output = await oldestOutput;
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
    await writeSegment(sink, output);
    onProgress?.(sizeBytes);
  }
}
