import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DeletePhotosDialog from '../../components/intruders/DeletePhotosDialog';
import Toast from '../../components/Toast';
import ImageViewer from '../../components/viewer/ImageViewer';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { selectIntruderPhotos } from '../../store/intruders/intruderSelectors';
import { photoViewed } from '../../store/intruders/intrudersSlice';
import { loadPhotoUri, sharePhoto } from '../../store/intruders/photoThunks';
import { formatDateTime } from '../../utils/formatTime';

type Props = StaticScreenProps<{ photoId: string }>;

/** Returns `selectedPhoto` or, once that is deleted, the next older photo or else the oldest. */
function findNearestPhoto(
  photos: IntruderPhoto[],
  selectedPhoto: IntruderPhoto,
): IntruderPhoto | undefined {
  return (
    photos.find(({ id }) => id === selectedPhoto.id) ??
    photos.find(({ takenAtMs }) => takenAtMs <= selectedPhoto.takenAtMs) ??
    photos.at(-1)
  );
}

export default function IntruderPhotoScreen({ route }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const photos = useAppSelector(selectIntruderPhotos);
  const [selectedPhoto, setSelectedPhoto] = useState(() =>
    photos.find(({ id }) => id === route.params.photoId),
  );
  const [photosToDelete, setPhotosToDelete] = useState<IntruderPhoto[]>([]);
  const [shareStatus, setShareStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const photo = selectedPhoto && findNearestPhoto(photos, selectedPhoto);

  useEffect(() => {
    if (photo) {
      dispatch(photoViewed(photo.id));
    } else {
      navigation.goBack();
    }
  }, [dispatch, navigation, photo]);

  async function startSharing(sharedPhoto: IntruderPhoto): Promise<void> {
    setShareStatus('sharing');
    const isShared = await dispatch(sharePhoto(sharedPhoto));
    setShareStatus(isShared ? 'idle' : 'failed');
  }

  if (!photo) {
    return null;
  }
  return (
    <ImageViewer
      items={photos}
      index={photos.indexOf(photo)}
      onIndexChange={(index) => setSelectedPhoto(photos[index])}
      title={t(`intruders.triggers.${photo.trigger}`)}
      subtitle={formatDateTime(photo.takenAtMs)}
      loadImageUri={(item) => dispatch(loadPhotoUri(item))}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <ButtonRow>
            <Button
              variant="outline"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setPhotosToDelete([photo])}
            />
            <Button
              icon="share-social-outline"
              label={t('intruders.share')}
              isLoading={shareStatus === 'sharing'}
              onPress={() => startSharing(photo)}
            />
          </ButtonRow>
          <DeletePhotosDialog photos={photosToDelete} onDismiss={() => setPhotosToDelete([])} />
          <Toast
            message={shareStatus === 'failed' ? t('intruders.shareFailed') : null}
            onDismiss={() => setShareStatus('idle')}
          />
        </>
      }
    />
  );
}
