import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectAppLockStatus } from '../../store/appLock/appLockSelectors';
import ListRow from '../ListRow';
import PermissionNeededCaption from '../permissions/PermissionNeededCaption';

export default function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectAppLockStatus);
  return (
    <ListRow
      icon="apps-outline"
      title={t('appLock.title')}
      subtitle={status === 'permissionNeeded' ? <PermissionNeededCaption /> : t('appLock.summary')}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
}
