import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectVaultSummary } from '../../store/vault/vaultSlice';
import BottomSheet from '../BottomSheet';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { isVisible: boolean; onStartSelection: () => void; onDismiss: () => void };

export default function OptionsSheet({
  isVisible,
  onStartSelection,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itemCount, withoutBackupCount } = useAppSelector(selectVaultSummary);

  function chooseOption(runOption: () => void): void {
    onDismiss();
    runOption();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('vault.options')} onDismiss={onDismiss}>
      <ListGroup>
        {itemCount > 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            title={t('vault.selection.start')}
            subtitle={t('vault.selection.startDetail')}
            onPress={() => chooseOption(onStartSelection)}
          />
        )}
        <ListRow
          icon="archive-outline"
          title={t('vault.backup.action')}
          subtitle={
            withoutBackupCount > 0
              ? t('vault.backup.withoutBackup', { count: withoutBackupCount })
              : t('vault.backup.menuDetail')
          }
          onPress={() => chooseOption(() => navigation.navigate('VaultBackup'))}
        />
        <ListRow
          icon="refresh-outline"
          title={t('vault.restore.action')}
          subtitle={t('vault.restore.menuDetail')}
          onPress={() => chooseOption(() => navigation.navigate('VaultRestore'))}
        />
      </ListGroup>
    </BottomSheet>
  );
}
