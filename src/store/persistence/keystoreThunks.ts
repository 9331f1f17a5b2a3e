import { sliceStatusChanged } from './persistenceSlice';
import type { AppThunk } from '../types';

/** Writes state that also lives in memory. A failure is reported like a slice's, and never rejects. */
export function writeKeystoreEntry(entryName: string, value: object): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const name = `keystore.${entryName}`;
    try {
      await ports.keystore.setEntry(entryName, JSON.stringify(value));
      dispatch(sliceStatusChanged({ name, status: 'saved' }));
    } catch {
      dispatch(sliceStatusChanged({ name, status: 'writeFailed' }));
    }
  };
}
