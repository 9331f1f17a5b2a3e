import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PermissionFixButton from './PermissionFixButton';
import { useOpenFeature } from './useOpenFeature';
import { usePorts } from '../../hooks/usePorts';
import { isPermissionCause, type Cause } from '../../services/protection/featureStatus';
import { logError } from '../../utils/logError';
import Button from '../Button';

type Props = { cause: Cause };

export default function FixButton({ cause }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { backgroundPolicy, permissions } = usePorts();
  const openFeature = useOpenFeature();
  if (isPermissionCause(cause)) {
    return <PermissionFixButton kind={cause} />;
  }
  // The first two end by themselves, and `StorageBanner` offers the repair.
  if (cause === 'microphoneBusy' || cause === 'foregroundNeeded' || cause === 'storageUnreadable') {
    return null;
  }
  const restartService = backgroundPolicy && (() => backgroundPolicy.restartGuardService());
  const applyFix = {
    backgroundRestricted: () => void permissions.openAppSettings().catch(logError),
    alarmsMuted:
      backgroundPolicy && (() => void backgroundPolicy.openDoNotDisturbSettings().catch(logError)),
    serviceStopped: restartService,
    microphonePaused: restartService,
    cameraPaused: restartService,
    passphraseUnavailable: () => openFeature('smsCommands'),
    galleryFull: () => openFeature('intruderPhotos'),
    sensorStalled: () => openFeature('motion'),
    pocketNotDetected: () => openFeature('pocket'),
  }[cause];
  return (
    applyFix && (
      <Button isCompact label={t(`protection.causes.${cause}.action`)} onPress={applyFix} />
    )
  );
}
