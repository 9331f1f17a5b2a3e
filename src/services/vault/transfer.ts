import type { StreamOptions } from '../encryption/segmentPipeline';
import type { DecryptionResult } from '../encryption/streamCipher';

export type FailureReason =
  | 'changed'
  | 'damaged'
  | 'missing'
  | 'newerFormat'
  | 'noSpace'
  | 'tooLarge'
  | 'unreadable'
  | 'unverified'
  | 'writeFailed';

/** Carries no file name or URI, and no cause that could contain one. */
export class TransferError extends Error {
  constructor(readonly reason: FailureReason | 'cancelled') {
    super(`The transfer ended with reason ${reason}`);
  }
}

export interface TransferFailure {
  name: string;
  reason: FailureReason;
}

export interface BatchResult {
  completedCount: number;
  failures: TransferFailure[];
  isCancelled: boolean;
}

export interface BatchControl {
  signal: Pick<AbortSignal, 'aborted'>;
  /** `itemProgress` runs from 0 to 1 for each `itemIndex`. */
  onProgress: (itemIndex: number, itemCount: number, itemProgress: number) => void;
  /** A failure for one of these reasons rejects the whole batch. */
  fatalReasons?: readonly FailureReason[];
}

/** Returns the stream options of one of the two passes over an item of `sizeBytes`. */
export type GetPassOptions = (pass: 'copy' | 'verify', sizeBytes: number) => StreamOptions;

/** Every read is wrapped in a `TransferError`, so any other error comes from a write. */
export function getFailureReason(error: unknown): TransferError['reason'] {
  return error instanceof TransferError ? error.reason : 'writeFailed';
}

/** Returns the plaintext size of a successful `result`, and throws for any other. */
export function requireSuccess(result: DecryptionResult): number {
  if (result.status !== 'success') {
    throw new TransferError(result.status);
  }
  return result.sizeBytes;
}

/** Awaits the read-back of a new copy, whose failure says nothing about the source. */
export async function requireVerification(verification: Promise<unknown>): Promise<void> {
  try {
    await verification;
  } catch (error) {
    throw new TransferError(getFailureReason(error) === 'cancelled' ? 'cancelled' : 'unverified');
  }
}

/** For work whose failure must not change a result, such as a cleanup that start-up repeats. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}

/** Processes `entries` in order. A failed entry does not stop the others; a cancellation does. */
export async function runBatch<Entry extends { name: string }>(
  entries: readonly Entry[],
  { signal, onProgress, fatalReasons = [] }: BatchControl,
  processEntry: (entry: Entry, getPassOptions: GetPassOptions) => Promise<void>,
): Promise<BatchResult> {
  const failures: TransferFailure[] = [];
  let completedCount = 0;
  for (const [index, entry] of entries.entries()) {
    if (signal.aborted) {
      break;
    }
    onProgress(index, entries.length, 0);
    const getPassOptions: GetPassOptions = (pass, sizeBytes) => ({
      signal,
      onProgress: (processedBytes) => {
        const passProgress = processedBytes / Math.max(sizeBytes, processedBytes, 1);
        onProgress(index, entries.length, (pass === 'copy' ? passProgress : 1 + passProgress) / 2);
      },
    });
    try {
      await processEntry(entry, getPassOptions);
      completedCount += 1;
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'cancelled') {
        break;
      }
      if (fatalReasons.includes(reason)) {
        throw error;
      }
      failures.push({ name: entry.name, reason });
    }
  }
  const isCancelled = completedCount + failures.length < entries.length;
  return { completedCount, failures, isCancelled };
}
