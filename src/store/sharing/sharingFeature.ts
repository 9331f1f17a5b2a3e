import { selectActiveOverlay } from '../overlay/overlaySelectors';
import type { StoreFeature } from '../types';

export const sharingFeature: StoreFeature = {
  startListeners: ({ ports: { shareSheetControl }, watchState }) => {
    if (shareSheetControl === null) {
      return;
    }
    // An open sheet would let anyone send its file from the locked app.
    watchState(selectActiveOverlay, (overlay) => {
      if (overlay !== null) {
        shareSheetControl.dismissShareSheet();
      }
    });
  },
};
