import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ArchiveBanner from './ArchiveBanner';
import FailureList from './FailureList';
import { getReportTitle } from './getReportTitle';
import TransferCard from './TransferCard';
import { useArchives } from './useArchives';
import { useVault } from './useVault';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { BackupSearchResult } from '../../services/vault/restoreSource';
import { pickBackup, restoreWithCode } from '../../store/vault/backupThunks';
import { dismissReport } from '../../store/vault/transferThunks';
import type { TransferReport } from '../../store/vault/vaultSession';
import { selectIsTransferring } from '../../store/vault/vaultSlice';
import Banner from '../Banner';
import Button from '../Button';
import RecoveryCodeForm from '../credential/RecoveryCodeForm';
import Hero, { SMALL_RESERVED_HEIGHT } from '../Hero';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

type Props = {
  onClose: () => void;
  /** Offers "Skip for now" in place of the back button. */
  isOnboarding?: boolean;
};

/** A whole screen: choose a backup or an archive, enter its code, then see the result. */
export default function RestoreFlow({ onClose, isOnboarding = false }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const archives = useArchives();
  const { report } = useVault();
  const isTransferring = useAppSelector(selectIsTransferring);
  const [search, setSearch] = useState<BackupSearchResult | null>(null);
  const [isSearching, setIsSearching] = useState(false);

  async function chooseBackup(): Promise<void> {
    setIsSearching(true);
    setSearch(await dispatch(pickBackup()));
    setIsSearching(false);
  }

  function closeResult(shownReport: TransferReport): void {
    dispatch(dismissReport(shownReport));
    onClose();
  }

  const title = t('vault.restore.title');
  const header = <ScreenHeader title={title} onBack={isOnboarding ? undefined : onClose} />;
  if (report?.kind === 'restore') {
    const isComplete = !report.isCancelled && !report.fatalReason && report.failures.length === 0;
    return (
      <Screen footer={<Button label={t('common.done')} onPress={() => closeResult(report)} />}>
        <Hero
          icon={isComplete ? 'checkmark' : 'alert-circle-outline'}
          tone={isComplete ? 'safe' : 'unknown'}
          title={getReportTitle(report, t)}
          message={t(isComplete ? 'vault.restore.doneMessage' : 'vault.restore.incompleteMessage')}
          reservedHeight={SMALL_RESERVED_HEIGHT}
        />
        <FailureList report={report} />
      </Screen>
    );
  }
  if (isTransferring) {
    return (
      <Screen header={header}>
        <Hero
          icon="refresh-outline"
          title={t('vault.restore.runningTitle')}
          message={t('vault.restore.runningMessage')}
          reservedHeight={SMALL_RESERVED_HEIGHT}
        />
        <TransferCard />
      </Screen>
    );
  }
  if (search?.status === 'found') {
    const { source } = search;
    return (
      <Screen header={<ScreenHeader title={title} onBack={() => setSearch(null)} />}>
        <Hero
          icon="key-outline"
          title={t('vault.restore.codeTitle', { count: source.itemCount })}
          message={t('vault.restore.codeMessage')}
        />
        <RecoveryCodeForm
          checkCode={(codeText) => dispatch(restoreWithCode(source, codeText))}
          onAccepted={() => setSearch(null)}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button
        icon="folder-outline"
        label={t('vault.restore.choose')}
        isLoading={isSearching}
        onPress={chooseBackup}
      />
      {isOnboarding && <Button variant="text" label={t('onboarding.skip')} onPress={onClose} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Hero
        icon="refresh-outline"
        title={t('vault.restore.chooseTitle')}
        message={t('vault.restore.chooseMessage')}
        reservedHeight={SMALL_RESERVED_HEIGHT}
      />
      {search && (
        <Banner
          tone="unknown"
          icon="alert-circle-outline"
          title={t(`vault.restore.searchErrors.${search.status}.title`)}
          message={t(`vault.restore.searchErrors.${search.status}.message`)}
        />
      )}
      {archives.map((source) => (
        <ArchiveBanner
          key={source.archivePath}
          itemCount={source.itemCount}
          onRestore={() => setSearch({ status: 'found', source })}
        />
      ))}
    </Screen>
  );
}
