import { getVaultSession } from './vaultSession';
import {
  selectIsTransferring,
  selectVaultSummary,
  vaultSummaryChanged,
  vaultSummarySchema,
} from './vaultSlice';
import { deletePartialExports } from '../../services/vault/partialExports';
import { guardDemandChanged } from '../guard/guardSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { recoveryCodeReplaced, selectIsUnlocked } from '../session/sessionSlice';
import type { StoreFeature } from '../types';

export const vaultFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'vault',
      version: 1,
      schema: vaultSummarySchema,
      selectData: selectVaultSummary,
      createLoadedAction: vaultSummaryChanged,
    }),
  ],
  startListeners: ({ dispatch, ports, startListening, watchState }) => {
    const session = dispatch(getVaultSession());
    watchState(selectIsUnlocked, (isUnlocked) => {
      if (!isUnlocked) {
        session.thumbnailUris.clear();
        session.updateSnapshot({ index: null, hasOpenFailed: false });
      }
    });
    watchState(selectIsTransferring, (isTransferring) => {
      const demand = isTransferring ? { needsWakeLock: true } : null;
      dispatch(guardDemandChanged({ feature: 'vault', demand }));
    });
    startListening({
      actionCreator: recoveryCodeReplaced,
      effect: () => {
        const { index } = session.getSnapshot();
        session.updateSnapshot({ index: index && { ...index, lastBackup: null } });
      },
    });
    // First in the queue, so that it cannot delete the files of a transfer of this process.
    void session.enqueueTransfer(() =>
      Promise.allSettled([
        deletePartialExports(ports),
        ports.galleryWriter.deleteDrafts(),
        ports.gallery.deleteCopies(),
      ]),
    );
  },
};
