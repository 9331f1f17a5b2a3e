import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import CaptureWarnings from '../../components/intruders/CaptureWarnings';
import DeletePhotosDialog from '../../components/intruders/DeletePhotosDialog';
import MissedPhotoList from '../../components/intruders/MissedPhotoList';
import PhotoGrid from '../../components/intruders/PhotoGrid';
import LoadingPlaceholder from '../../components/LoadingPlaceholder';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import {
  selectGalleryStatus,
  selectIntruderPhotos,
  selectIsLatestPhotoMissed,
} from '../../store/intruders/intruderSelectors';
import { galleryClosed } from '../../store/intruders/intrudersSlice';
import { loadGallery } from '../../store/intruders/photoThunks';
import { selectIsUnlocked } from '../../store/session/sessionSlice';

export default function IntrudersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const photos = useAppSelector(selectIntruderPhotos);
  const galleryStatus = useAppSelector(selectGalleryStatus);
  const isLatestPhotoMissed = useAppSelector(selectIsLatestPhotoMissed);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [photosToDelete, setPhotosToDelete] = useState<IntruderPhoto[]>([]);
  const hasPhotos = galleryStatus === 'loaded' && photos.length > 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(galleryClosed())),
    [dispatch, navigation],
  );

  function renderContent(): ReactElement {
    if (galleryStatus === 'loading') {
      return <LoadingPlaceholder />;
    }
    if (galleryStatus === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('intruders.loadFailed.title')}
          message={t('intruders.loadFailed.message')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(loadGallery())}
        />
      );
    }
    if (hasPhotos) {
      return (
        <PhotoGrid
          photos={photos}
          header={
            <>
              <CaptureWarnings />
              {isLatestPhotoMissed && <MissedPhotoList />}
            </>
          }
          footer={!isLatestPhotoMissed && <MissedPhotoList />}
          onPhotoPress={({ id }) => navigation.navigate('IntruderPhoto', { photoId: id })}
        />
      );
    }
    return (
      <>
        <CaptureWarnings />
        <MissedPhotoList />
        <EmptyState
          icon="camera-outline"
          title={t('intruders.empty.title')}
          message={t('intruders.empty.message')}
          actionLabel={t('intruders.empty.action')}
          actionIcon="options-outline"
          onAction={() => navigation.navigate('Settings')}
        />
      </>
    );
  }

  return (
    <Screen
      isScrollable={!hasPhotos}
      header={
        <ScreenHeader
          title={t('intruders.title')}
          subtitle={
            hasPhotos ? t('intruders.photoCount', { count: photos.length }) : t('intruders.summary')
          }
          onBack={() => navigation.goBack()}
          trailing={
            hasPhotos && (
              <IconButton
                icon="trash-outline"
                label={t('intruders.deleteAll')}
                onPress={() => setPhotosToDelete(photos)}
              />
            )
          }
        />
      }
    >
      {/* Unmounting the tiles at a relock drops their plaintext. */}
      {isUnlocked && renderContent()}
      <DeletePhotosDialog photos={photosToDelete} onDismiss={() => setPhotosToDelete([])} />
    </Screen>
  );
}
