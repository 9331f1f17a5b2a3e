import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import RecoveryCodeRequiredDialog from '../../components/credential/RecoveryCodeRequiredDialog';
import Hero from '../../components/Hero';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TransferCard from '../../components/vault/TransferCard';
import TransferOutcome from '../../components/vault/TransferOutcome';
import { useVault } from '../../components/vault/useVault';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/settings/settingsSlice';
import { backUpVault } from '../../store/vault/backupThunks';
import { selectIsTransferring, selectVaultSummary } from '../../store/vault/vaultSlice';
import { formatDateTime } from '../../utils/formatTime';

const FACTS = [
  { name: 'encrypted', icon: 'key-outline' },
  { name: 'checked', icon: 'checkmark-done-outline' },
  { name: 'elsewhere', icon: 'laptop-outline' },
] as const;

export default function VaultBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lastBackup = useVault().index?.lastBackup;
  const { itemCount, withoutBackupCount } = useAppSelector(selectVaultSummary);
  const { isRecoveryCodeConfirmed } = useAppSelector(selectSettings);
  const isTransferring = useAppSelector(selectIsTransferring);
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const isComplete = itemCount > 0 && withoutBackupCount === 0;

  function startBackup(): void {
    if (isRecoveryCodeConfirmed) {
      void dispatch(backUpVault());
    } else {
      setIsCodeRequired(true);
    }
  }

  function getStatusTitle(): string {
    if (withoutBackupCount > 0) {
      return t('vault.backup.withoutBackup', { count: withoutBackupCount });
    }
    return t(isComplete ? 'vault.backup.complete' : 'vault.backup.empty');
  }

  const footer = isTransferring ? (
    <TransferCard />
  ) : (
    <Button
      icon="folder-outline"
      label={t('vault.backup.start')}
      isDisabled={itemCount === 0}
      onPress={startBackup}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('vault.backup.title')}
          subtitle={t('vault.backup.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <Hero
        icon={isComplete ? 'checkmark' : 'archive-outline'}
        tone={isComplete ? 'safe' : 'information'}
        title={getStatusTitle()}
        message={
          lastBackup
            ? t('vault.backup.lastBackup', { date: formatDateTime(lastBackup.createdAtMs) })
            : t('vault.backup.noBackup')
        }
      />
      <ListGroup>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`vault.backup.${name}Title`)}
            subtitle={t(`vault.backup.${name}Detail`)}
          />
        ))}
      </ListGroup>
      <RecoveryCodeRequiredDialog
        isVisible={isCodeRequired}
        onDismiss={() => setIsCodeRequired(false)}
      />
      <TransferOutcome />
    </Screen>
  );
}
