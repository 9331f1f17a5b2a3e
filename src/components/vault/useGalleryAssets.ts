import { useEffect, useState } from 'react';

import { usePorts } from '../../hooks/usePorts';
import type { GalleryAsset } from '../../ports/gallery';

const INITIAL_LIMIT = 120;

interface GalleryContents {
  /** Null until the first page has loaded. */
  assets: GalleryAsset[] | null;
  isAccessLimited: boolean;
  hasFailed: boolean;
}

interface GalleryAssets extends GalleryContents {
  loadMore: () => void;
  reloadAssets: () => void;
}

const INITIAL_CONTENTS: GalleryContents = {
  assets: null,
  isAccessLimited: false,
  hasFailed: false,
};

/** Each load starts at the newest asset, so a changing gallery cannot skip or repeat one. */
export function useGalleryAssets(isEnabled: boolean): GalleryAssets {
  const { gallery } = usePorts();
  const [request, setRequest] = useState({ limit: INITIAL_LIMIT });
  const [contents, setContents] = useState(INITIAL_CONTENTS);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    void Promise.all([gallery.listAssets(request.limit), gallery.isAccessLimited()])
      .then(([assets, isAccessLimited]) => ({ assets, isAccessLimited, hasFailed: false }))
      .catch(() => ({ ...INITIAL_CONTENTS, hasFailed: true }))
      .then((loadedContents) => isCurrent && setContents(loadedContents));
    const unsubscribe = gallery.onChange(() => setRequest({ ...request }));
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [gallery, isEnabled, request]);

  return {
    ...contents,
    loadMore: () => {
      if (contents.assets?.length === request.limit) {
        setRequest({ limit: 2 * request.limit });
      }
    },
    reloadAssets: () => setRequest({ ...request }),
  };
}
