import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import ClapAlarmScreen from './ClapAlarmScreen';
import CredentialHeading from '../../components/credential/CredentialHeading';
import CredentialPrompt, { type PromptAction } from '../../components/credential/CredentialPrompt';
import CredentialUnavailable from '../../components/credential/CredentialUnavailable';
import Icon from '../../components/Icon';
import Rings from '../../components/Rings';
import Screen from '../../components/Screen';
import ThemedStatusBar from '../../components/shell/ThemedStatusBar';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { selectAlarmScreenMode, selectIsAlarmSounding } from '../../store/alarms/alarmSelectors';
import { unlockWithBiometrics } from '../../store/session/biometricThunks';
import { unlockWithCredential } from '../../store/session/credentialThunks';
import { selectCredentialMethod, selectCredentialStatus } from '../../store/session/sessionSlice';
import PaletteScope from '../../theme/PaletteScope';
import RecoveryScreen from '../unlock/RecoveryScreen';

const MAX_RINGS_SIZE = 190;
/** The height in dp that the system bars, the texts, the keypad and the buttons need. */
const RESERVED_HEIGHT = 680;

export default function AlarmScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { telephony } = usePorts();
  const mode = useAppSelector(selectAlarmScreenMode);
  const isSounding = useAppSelector(selectIsAlarmSounding);
  const method = useAppSelector(selectCredentialMethod);
  const hasCredential = useAppSelector(selectCredentialStatus) === 'present';
  const ringsSize = Math.min(MAX_RINGS_SIZE, useWindowDimensions().height - RESERVED_HEIGHT);
  const [isRecovering, setIsRecovering] = useState(false);

  if (mode === null) {
    return null;
  }
  if (mode === 'clap') {
    return <ClapAlarmScreen />;
  }
  if (isRecovering) {
    return <RecoveryScreen onBack={() => setIsRecovering(false)} />;
  }

  const openRecovery = (): void => setIsRecovering(true);
  const callActions: PromptAction[] = telephony
    ? [{ label: t('alarms.screen.emergencyCall'), onPress: () => telephony.openEmergencyDialer() }]
    : [];
  const heading = (
    <CredentialHeading
      illustration={
        <Rings size={ringsSize} isPulsing={isSounding}>
          <Icon name="warning" size={ringsSize / 3.6} />
        </Rings>
      }
      title={t(`alarms.modes.${mode}.headline`)}
      message={t(`alarms.screen.instructions.${hasCredential ? method : 'unavailable'}`)}
    />
  );
  return (
    <PaletteScope paletteName="alarm">
      <ThemedStatusBar />
      <Screen>
        {hasCredential ? (
          <CredentialPrompt
            heading={heading}
            actions={[
              ...callActions,
              { label: t(`credential.${method}.forgot`), onPress: openRecovery },
            ]}
            onSubmitSecret={(secret) => dispatch(unlockWithCredential(secret))}
            onRequestBiometric={() => dispatch(unlockWithBiometrics())}
          />
        ) : (
          <>
            {heading}
            <CredentialUnavailable actions={callActions} onRecover={openRecovery} />
          </>
        )}
      </Screen>
    </PaletteScope>
  );
}
