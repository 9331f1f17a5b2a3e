import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../ListRow';

export default function VaultRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="images-outline"
      title={t('vault.title')}
      subtitle={t('vault.rowSubtitle')}
      onPress={() => navigation.navigate('Vault')}
    />
  );
}
