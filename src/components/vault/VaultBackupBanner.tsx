import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVault } from './useVault';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectVaultSummary } from '../../store/vault/vaultSlice';
import Banner from '../Banner';

export default function VaultBackupBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectVaultSummary).withoutBackupCount;
  // Opening the vault corrects the stored counts.
  useVault();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="information"
      icon="archive-outline"
      title={t('vault.backup.withoutBackup', { count })}
      message={t('vault.backup.onlyHere', { count })}
      actionLabel={t('vault.backup.action')}
      onAction={() => navigation.navigate('VaultBackup')}
    />
  );
}
