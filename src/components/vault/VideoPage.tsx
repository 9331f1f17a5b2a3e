import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentPage from './DocumentPage';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePorts } from '../../hooks/usePorts';
import type { VaultItem } from '../../services/vault/vaultItem';
import { viewAsFile, type ViewFailure } from '../../store/vault/viewThunks';
import PageNotice from '../viewer/PageNotice';

type Props = { item: VaultItem };

/** Plays a video from a temporary file, which is deleted when the page unmounts. */
export default function VideoPage({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { VideoPlayer } = usePorts().mediaViewer;
  const isVisible = useIsScreenVisible();
  const [progress, setProgress] = useState(0);
  const [uri, setUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<ViewFailure | null>(null);

  // Reloading the index replaces `item` with an equal object, which must not restart playback.
  const [video] = useState(item);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const playback = viewAsFile(video, { signal, onProgress: setProgress }, async (fileUri) => {
      setUri(fileUri);
      await abortEvent;
    });
    void dispatch(playback).then(setFailure);
    return () => controller.abort();
  }, [dispatch, video]);

  if (failure === 'noViewer') {
    return <DocumentPage item={item} />;
  }
  if (failure !== null) {
    return (
      <PageNotice
        icon="alert-circle-outline"
        title={t('vault.viewer.failedTitle')}
        message={t(`vault.reasons.${failure}`)}
      />
    );
  }
  if (uri === null) {
    return (
      <PageNotice
        icon="videocam-outline"
        title={t('vault.viewer.decrypting')}
        progress={progress}
      />
    );
  }
  return <VideoPlayer uri={uri} isVisible={isVisible} onError={() => setFailure('noViewer')} />;
}
