import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsPermissionMissing } from '../../store/permissions/permissionsSlice';
import { selectScanRecord } from '../../store/scan/scanSlice';
import Banner from '../Banner';
import PermissionNeeded from '../permissions/PermissionNeeded';

/** Renders nothing unless the latest Wi-Fi check could not read the network's name. */
export default function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isNameHidden = useAppSelector((state) => selectScanRecord(state).wifi?.ssid === null);
  const isPermissionMissing = useAppSelector((state) =>
    selectIsPermissionMissing(state, 'location'),
  );
  if (!isNameHidden) {
    return null;
  }
  const title = t('scan.wifi.locationNeeded');
  return isPermissionMissing ? (
    <PermissionNeeded kinds={['location']} reasons={{ location: title }} />
  ) : (
    <Banner
      tone="unknown"
      icon="location-outline"
      title={title}
      message={t('scan.wifi.locationOff')}
    />
  );
}
