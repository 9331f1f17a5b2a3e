import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../../utils/logError';

export type ImageState =
  { status: 'loading' } | { status: 'loaded'; uri: string } | { status: 'damaged' };

/** Calls `loadUri` once for each `imageId`. A null result or a rejection means a damaged image. */
export function useImageUri(imageId: string, loadUri: () => Promise<string | null>): ImageState {
  const [result, setResult] = useState<{ imageId: string; uri: string | null } | null>(null);
  const loadLatestUri = useEffectEvent(() =>
    loadUri().catch((error: unknown) => {
      logError(error);
      return null;
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    void loadLatestUri().then((uri) => {
      if (isCurrent) {
        setResult({ imageId, uri });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [imageId]);

  if (result?.imageId !== imageId) {
    return { status: 'loading' };
  }
  return result.uri === null ? { status: 'damaged' } : { status: 'loaded', uri: result.uri };
}
