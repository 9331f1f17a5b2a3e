import { utf8 } from '@scure/base';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEvidence } from './formatEvidence';
import { useAppDispatch } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import type { AppResult } from '../../services/scan/appResult';
import { shareBytes } from '../../store/sharing/sharingThunks';
import AppText from '../AppText';
import Button from '../Button';

type Props = { result: AppResult };

/** The name shows in recent files, so it reveals nothing. */
const FILE_NAME = 'app-report.txt';

export default function SaveEvidenceButton({ result }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock, packageInventory } = usePorts();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function shareReport(): Promise<boolean> {
    const app = await packageInventory?.getApp(result.packageName);
    if (!app) {
      return false;
    }
    const bytes = utf8.decode(formatEvidence(app, result.reasons, clock.getWallTimeMs(), t));
    return dispatch(shareBytes({ fileName: FILE_NAME, mimeType: 'text/plain', bytes }));
  }

  async function saveEvidence(): Promise<void> {
    setStatus('saving');
    const isShared = await shareReport().catch(() => false);
    setStatus(isShared ? 'idle' : 'failed');
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="share-outline"
        label={t('scan.removal.saveEvidence')}
        isLoading={status === 'saving'}
        onPress={saveEvidence}
      />
      {status === 'failed' && (
        <AppText role="alert" variant="caption" tone="dangerous">
          {t('scan.removal.evidenceFailed')}
        </AppText>
      )}
    </>
  );
}
