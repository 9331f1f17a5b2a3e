import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsGalleryFull, selectNewPhotoIds } from '../../store/intruders/intruderSelectors';
import { selectIsPermissionMissing } from '../../store/permissions/permissionsSlice';
import Badge from '../Badge';
import ListRow from '../ListRow';

export default function IntrudersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newPhotoCount = useAppSelector(selectNewPhotoIds).length;
  const isGalleryFull = useAppSelector(selectIsGalleryFull);
  const isCameraMissing = useAppSelector((state) => selectIsPermissionMissing(state, 'camera'));

  function renderBadge(): ReactElement | null {
    if (newPhotoCount > 0) {
      return <Badge tone="dangerous" label={t('intruders.newCount', { count: newPhotoCount })} />;
    }
    if (isCameraMissing) {
      return <Badge tone="unknown" label={t('common.off')} />;
    }
    return isGalleryFull ? <Badge tone="unknown" label={t('intruders.fullBadge')} /> : null;
  }

  return (
    <ListRow
      icon="camera-outline"
      title={t('intruders.title')}
      subtitle={t('intruders.summary')}
      trailing={renderBadge()}
      onPress={() => navigation.navigate('Intruders')}
    />
  );
}
