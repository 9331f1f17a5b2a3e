import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import {
  MAX_PHOTO_COUNT,
  selectAreScreenLockPhotosPaused,
  selectIntruderPhotos,
  selectIsGalleryFull,
} from '../../store/intruders/intruderSelectors';
import Banner from '../Banner';
import PermissionNeeded from '../permissions/PermissionNeeded';

const ALMOST_FULL_PHOTO_COUNT = MAX_PHOTO_COUNT * 0.9;

/** A banner for each condition that would prevent the next photo. */
export default function CaptureWarnings(): ReactElement {
  const { t } = useTranslation();
  const photoCount = useAppSelector(selectIntruderPhotos).length;
  const isGalleryFull = useAppSelector(selectIsGalleryFull);
  const isPaused = useAppSelector(selectAreScreenLockPhotosPaused);
  const capacity = isGalleryFull ? 'full' : 'almostFull';
  const counts = { photoCount, maxPhotoCount: MAX_PHOTO_COUNT };
  return (
    <>
      <PermissionNeeded
        kinds={['camera', 'deviceAdmin']}
        reasons={{ deviceAdmin: t('intruders.adminReason') }}
      />
      {isPaused && (
        <Banner
          tone="unknown"
          icon="pause-circle-outline"
          title={t('intruders.paused.title')}
          message={t('intruders.paused.message')}
        />
      )}
      {photoCount >= ALMOST_FULL_PHOTO_COUNT && (
        <Banner
          tone={isGalleryFull ? 'dangerous' : 'unknown'}
          icon="images-outline"
          title={t(`intruders.${capacity}.title`, counts)}
          message={t(`intruders.${capacity}.message`, counts)}
        />
      )}
    </>
  );
}
