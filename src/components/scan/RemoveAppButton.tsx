import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SystemPageButton from './SystemPageButton';
import { usePorts } from '../../hooks/usePorts';
import { isPossibleSurveillance, type AppResult } from '../../services/scan/appResult';

type Props = {
  result: AppResult;
  /** True on the safety step, to which the button otherwise leads for possible stalkerware. */
  isOwnerWarned?: boolean;
};

export default function RemoveAppButton({ result, isOwnerWarned = false }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packageInventory } = usePorts();
  const { packageName, label, isSystemApp, verdict } = result;
  // A preinstalled app can only be disabled, on its settings page.
  const action = isSystemApp ? 'disable' : 'uninstall';

  async function removeApp(): Promise<void> {
    if (isPossibleSurveillance(result) && !isOwnerWarned) {
      navigation.navigate('SafeRemoval', { packageName });
    } else if (isSystemApp) {
      await packageInventory?.openAppSettings(packageName);
    } else {
      await packageInventory?.requestUninstall(packageName);
    }
  }

  return (
    <SystemPageButton
      variant={verdict === 'dangerous' || isOwnerWarned ? 'danger' : 'secondary'}
      isCompact={!isOwnerWarned}
      label={t(`scan.apps.${action}`)}
      aria-label={t(`scan.apps.${action}Label`, { label })}
      openPage={removeApp}
    />
  );
}
