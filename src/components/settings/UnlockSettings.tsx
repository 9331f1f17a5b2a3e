import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useIsBiometricEnrolled } from '../../hooks/useIsBiometricEnrolled';
import { disableBiometrics } from '../../store/session/biometricThunks';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import Badge from '../Badge';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SwitchRow from '../SwitchRow';

export default function UnlockSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const method = useAppSelector(selectCredentialMethod);
  const { isBiometricEnabled, isRecoveryCodeConfirmed } = useAppSelector(selectSettings);
  const sensor = useBiometricSensor();
  const lacksEnrollment = useIsBiometricEnrolled() === false;
  return (
    <ListGroup>
      <ListRow
        icon="lock-closed-outline"
        title={t('settings.changeCredential')}
        subtitle={t(`settings.currentMethods.${method}`)}
        onPress={() => navigation.navigate('ChangeCredential')}
      />
      <SwitchRow
        icon={sensor.icon}
        title={t(`credential.${sensor.textKey}.label`)}
        subtitle={t(
          lacksEnrollment ? 'settings.biometricNotEnrolled' : 'settings.biometricSummary',
        )}
        value={isBiometricEnabled}
        isDisabled={lacksEnrollment && !isBiometricEnabled}
        onValueChange={(isEnabled) =>
          isEnabled ? navigation.navigate('EnableBiometric') : dispatch(disableBiometrics())
        }
      />
      <ListRow
        icon="key-outline"
        title={t('credential.recovery.title')}
        subtitle={t('settings.recoverySummary')}
        trailing={
          !isRecoveryCodeConfirmed && (
            <Badge tone="unknown" label={t('settings.recoveryUnconfirmed')} />
          )
        }
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </ListGroup>
  );
}
