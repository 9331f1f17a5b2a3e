import { DIRECTORIES } from '../../constants/directories';
import { MINUTE_MS } from '../../constants/time';
import { logError } from '../../utils/logError';
import type { AppThunk } from '../types';

/** On Android the share sheet can close before the receiving app has read the file. */
export const SHARED_FILE_LIFETIME_MS = 5 * MINUTE_MS;

export interface SharedBytes {
  /** The name that the receiving app shows, with its extension and without a directory. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/**
 * Opens the share sheet for a temporary copy of `bytes`. Resolves to false when the copy cannot be
 * written or the sheet cannot open; never rejects. The system does not report a cancellation.
 */
export function shareBytes({ fileName, mimeType, bytes }: SharedBytes): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { ports }) => {
    const directory = `${DIRECTORIES.staging}/share-${ports.cryptography.createUuid()}`;
    const path = `${directory}/${fileName}`;
    const deleteCopy = (): Promise<void> =>
      ports.privateFiles.deletePath(directory).catch(logError);

    try {
      await ports.privateFiles.replaceFile(path, bytes);
      await ports.fileSharing.shareFile(ports.privateFiles.getUri(path), mimeType);
    } catch (error) {
      logError(error);
      await deleteCopy();
      return false;
    }
    ports.scheduler.scheduleTask(SHARED_FILE_LIFETIME_MS, () => void deleteCopy());
    return true;
  };
}
