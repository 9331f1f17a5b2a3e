import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsBiometricEnrolled } from '../../hooks/useIsBiometricEnrolled';
import { selectLockMethod } from '../../store/appLock/appLockSelectors';
import type { LockMethod } from '../../store/appLock/appLockSlice';
import { createAppReference, type AppReference } from '../../store/appLock/appReference';
import { saveLock } from '../../store/appLock/lockThunks';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import BottomSheet from '../BottomSheet';
import ListGroup from '../ListGroup';
import OptionRow from '../OptionRow';

type Props = { app: AppReference; onDismiss: () => void };

export default function LockMethodSheet({ app, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentMethod = useAppSelector((state) => selectLockMethod(state, app.packageName));
  const credentialMethod = useAppSelector(selectCredentialMethod);
  const { isBiometricEnabled } = useAppSelector(selectSettings);
  const isBiometricMissing = useIsBiometricEnrolled() === false;
  const title = t('appLock.methodSheet.title', { label: app.label });

  function chooseMethod(method: LockMethod): void {
    onDismiss();
    if (method === 'pattern') {
      navigation.navigate('PatternSetup', createAppReference(app));
      return;
    }
    dispatch(saveLock(app, { method }));
    if (method === 'biometric' && !isBiometricEnabled) {
      navigation.navigate('EnableBiometric');
    }
  }

  function getBiometricSubtitle(): string {
    if (isBiometricMissing) {
      return t('appLock.methodSheet.biometricMissing');
    }
    return t(`appLock.methodSheet.${isBiometricEnabled ? 'biometric' : 'biometricOff'}`);
  }

  const hasPattern = currentMethod === 'pattern';
  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <ListGroup role="radiogroup" aria-label={title}>
        <OptionRow
          icon="keypad-outline"
          title={t(`appLock.methods.${credentialMethod}`)}
          subtitle={t('appLock.methodSheet.credential')}
          isSelected={currentMethod === 'pin'}
          onPress={() => chooseMethod('pin')}
        />
        <OptionRow
          icon="share-social-outline"
          title={t('appLock.methods.pattern')}
          subtitle={t(`appLock.methodSheet.${hasPattern ? 'changePattern' : 'pattern'}`)}
          isSelected={hasPattern}
          onPress={() => chooseMethod('pattern')}
        />
        <OptionRow
          icon="finger-print"
          title={t('appLock.methods.biometric')}
          subtitle={getBiometricSubtitle()}
          isSelected={currentMethod === 'biometric'}
          isDisabled={isBiometricMissing}
          onPress={() => chooseMethod('biometric')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
