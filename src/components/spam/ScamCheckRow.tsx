import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../ListRow';

export default function ScamCheckRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="help-buoy-outline"
      title={t('spam.check.title')}
      subtitle={t('spam.check.summary')}
      onPress={() => navigation.navigate('ScamCheck')}
    />
  );
}
