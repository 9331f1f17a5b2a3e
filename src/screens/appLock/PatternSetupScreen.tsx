import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import AppIcon from '../../components/AppIcon';
import PatternEntry from '../../components/appLock/PatternEntry';
import Button from '../../components/Button';
import CredentialHeading from '../../components/credential/CredentialHeading';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { serializePattern, type Pattern } from '../../services/appLock/pattern';
import { selectLatestPatternLock } from '../../store/appLock/appLockSelectors';
import type { LockedApp } from '../../store/appLock/appLockSlice';
import type { AppReference } from '../../store/appLock/appReference';
import { saveLock, savePatternLock } from '../../store/appLock/lockThunks';

type Props = StaticScreenProps<AppReference>;

export default function PatternSetupScreen({ route: { params: app } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = usePorts();
  const latestLock = useAppSelector((state) => selectLatestPatternLock(state, app.packageName));
  const [firstPattern, setFirstPattern] = useState<Pattern | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const step = firstPattern === null ? 'create' : 'repeat';

  function restartWithError(message: string): void {
    haptics.playFeedback('error');
    setFirstPattern(null);
    setError(message);
    setRejectionCount((count) => count + 1);
  }

  async function submitPattern(pattern: Pattern): Promise<void> {
    setError(null);
    if (firstPattern === null) {
      setFirstPattern(pattern);
      AccessibilityInfo.announceForAccessibility(t('appLock.pattern.repeatTitle'));
    } else if (serializePattern(pattern) !== serializePattern(firstPattern)) {
      restartWithError(t('appLock.pattern.mismatch'));
    } else {
      await dispatch(savePatternLock(app, pattern)).then(
        () => navigation.goBack(),
        () => restartWithError(t('credential.saveFailed')),
      );
    }
  }

  function reusePattern({ patternId }: LockedApp): void {
    dispatch(saveLock(app, { method: 'pattern', patternId }));
    navigation.goBack();
  }

  const reuseButton = latestLock && (
    <Button
      variant="text"
      label={t('appLock.pattern.reuse', { label: latestLock.label })}
      onPress={() => reusePattern(latestLock)}
    />
  );
  const restartButton = (
    <Button
      variant="text"
      label={t('appLock.pattern.restart')}
      onPress={() => setFirstPattern(null)}
    />
  );
  const header = (
    <ScreenHeader
      title={t('appLock.methods.pattern')}
      subtitle={app.label}
      onBack={() => navigation.goBack()}
    />
  );
  return (
    <Screen header={header}>
      <CredentialHeading
        illustration={<AppIcon {...app} size={72} />}
        title={t(`appLock.pattern.${step}Title`)}
        message={t(`appLock.pattern.${step}Message`)}
      />
      <PatternEntry
        error={error}
        rejectionCount={rejectionCount}
        action={step === 'create' ? reuseButton : restartButton}
        onSubmit={submitPattern}
      />
    </Screen>
  );
}
