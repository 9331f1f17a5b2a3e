import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconLine from './IconLine';
import { useInstalledApp } from './useInstalledApp';
import { getStoreName } from '../../services/scan/appStores';
import { formatDate } from '../../utils/formatTime';
import Banner from '../Banner';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import LoadingPlaceholder from '../LoadingPlaceholder';
import SectionLabel from '../SectionLabel';

type Props = { packageName: string };

const PERMISSION_GROUPS = [
  { key: 'camera', icon: 'camera-outline', names: ['CAMERA'] },
  { key: 'microphone', icon: 'mic-outline', names: ['RECORD_AUDIO'] },
  {
    key: 'location',
    icon: 'location-outline',
    names: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
  },
  { key: 'texts', icon: 'chatbubble-outline', names: ['READ_SMS', 'RECEIVE_SMS', 'SEND_SMS'] },
  { key: 'calls', icon: 'call-outline', names: ['READ_CALL_LOG'] },
  { key: 'contacts', icon: 'people-outline', names: ['READ_CONTACTS'] },
  { key: 'photos', icon: 'images-outline', names: ['READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE'] },
] as const;

export default function AppFacts({ packageName }: Props): ReactElement {
  const { t } = useTranslation();
  const { app, retryRead } = useInstalledApp(packageName);
  if (app === 'loading') {
    return <LoadingPlaceholder rowCount={3} />;
  }
  if (app === 'unreadable') {
    return (
      <Banner
        tone="unknown"
        icon="alert-circle-outline"
        title={t('scan.detail.unreadable')}
        actionLabel={t('common.tryAgain')}
        onAction={retryRead}
      />
    );
  }
  const grantedGroups = PERMISSION_GROUPS.filter(({ names }) =>
    names.some((name) => app.grantedPermissions.includes(`android.permission.${name}`)),
  );
  const source = app.isSystemApp
    ? t('scan.apps.preinstalled')
    : (getStoreName(app.installerPackageName) ?? t('scan.detail.outsideStore'));
  return (
    <>
      {grantedGroups.length > 0 && (
        <>
          <SectionLabel label={t('scan.detail.access')} />
          <Card>
            {grantedGroups.map(({ key, icon }) => (
              <IconLine key={key} icon={icon} text={t(`scan.detail.permissions.${key}`)} />
            ))}
          </Card>
        </>
      )}
      <SectionLabel label={t('scan.detail.about')} />
      <ListGroup>
        <ListRow title={t('scan.detail.source')} trailing={source} />
        {app.versionName ? (
          <ListRow title={t('scan.detail.version')} trailing={app.versionName} />
        ) : null}
        <ListRow title={t('scan.detail.updated')} trailing={formatDate(app.updatedAtMs)} />
        <ListRow title={t('scan.detail.packageName')} trailing={packageName} />
      </ListGroup>
    </>
  );
}
