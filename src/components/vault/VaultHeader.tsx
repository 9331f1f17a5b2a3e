import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTotalSizeBytes, type VaultItem } from '../../services/vault/vaultItem';
import { formatByteCount } from '../../utils/formatByteCount';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';

type Props = {
  /** Undefined while the vault is not open. */
  items: readonly VaultItem[] | undefined;
  isSearching: boolean;
  onToggleSearch: () => void;
  onOpenOptions: () => void;
};

export default function VaultHeader({
  items,
  isSearching,
  onToggleSearch,
  onOpenOptions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = items?.length ?? 0;
  const size = formatByteCount(getTotalSizeBytes(items ?? []));
  const summary = count === 0 ? t('vault.noItems') : t('vault.summary', { count, size });
  return (
    <ScreenHeader
      title={t('vault.title')}
      subtitle={items ? summary : t('vault.encrypted')}
      onBack={() => navigation.goBack()}
      trailing={
        <View style={styles.buttons}>
          {count > 0 && (
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={t(isSearching ? 'vault.closeSearch' : 'vault.search')}
              onPress={onToggleSearch}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('vault.options')}
            onPress={onOpenOptions}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6 },
});
