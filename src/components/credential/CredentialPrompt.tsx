import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CredentialEntry from './CredentialEntry';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useLockoutMessage } from '../../hooks/useLockoutMessage';
import { usePorts } from '../../hooks/usePorts';
import { selectIsForeground } from '../../store/app/appSlice';
import type { AttemptResult } from '../../store/attempts/attemptThunks';
import type { BiometricStatus } from '../../store/session/biometricThunks';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import Button from '../Button';

export type PromptAction = { label: string; onPress: () => void };

type Props = {
  heading: ReactNode;
  /** Text buttons below the entry, such as "Forgot PIN?". */
  actions?: PromptAction[];
  /** Opens the fingerprint prompt once, as soon as the app is in front. */
  shouldPromptBiometric?: boolean;
  onSubmitSecret: (secret: string) => Promise<AttemptResult>;
  /** Without it, or while the setting is off, no fingerprint is offered. */
  onRequestBiometric?: () => Promise<BiometricStatus>;
};

/** Asks for the existing credential, with its lockout, haptics and fingerprint. Fills a `Screen`. */
export default function CredentialPrompt({
  heading,
  actions = [],
  shouldPromptBiometric = false,
  onSubmitSecret,
  onRequestBiometric,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const method = useAppSelector(selectCredentialMethod);
  const isForeground = useAppSelector(selectIsForeground);
  const hasBiometric = useAppSelector(selectSettings).isBiometricEnabled && !!onRequestBiometric;
  const sensor = useBiometricSensor();
  const lockoutMessage = useLockoutMessage('credential');
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const hasPrompted = useRef(false);

  async function submitSecret(secret: string): Promise<void> {
    setError(null);
    const result = await onSubmitSecret(secret);
    haptics.playFeedback(result === 'accepted' ? 'success' : 'error');
    if (result === 'rejected') {
      setError(t(`credential.${method}.wrong`));
      setRejectionCount((count) => count + 1);
    } else if (result === 'unavailable') {
      setError(t('credential.checkFailed'));
    }
  }

  async function requestBiometric(): Promise<void> {
    const status = await onRequestBiometric?.();
    if (status === 'unavailable' || status === 'invalidated') {
      setError(t(`credential.${sensor.textKey}.${status}`));
    }
  }

  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) {
      hasPrompted.current = true;
      void requestBiometric();
    }
  });
  useEffect(() => {
    if (shouldPromptBiometric && hasBiometric && isForeground) {
      promptOnce();
    }
  }, [shouldPromptBiometric, hasBiometric, isForeground]);

  const biometricButton = hasBiometric && (
    <Button
      variant="text"
      icon={sensor.icon}
      label={t(`credential.${sensor.textKey}.label`)}
      onPress={requestBiometric}
    />
  );
  const isActionRowFull = actions.length > 1;
  return (
    <>
      {heading}
      <CredentialEntry
        method={method}
        error={lockoutMessage ?? error}
        rejectionCount={rejectionCount}
        isDisabled={lockoutMessage !== null}
        accessory={isActionRowFull && biometricButton}
        onSubmit={submitSecret}
      />
      <View style={styles.actions}>
        {!isActionRowFull && biometricButton}
        {actions.map(({ label, onPress }) => (
          <Button key={label} variant="text" label={label} onPress={onPress} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
