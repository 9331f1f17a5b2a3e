import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PatternPrompt from './PatternPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { LockTarget } from '../../services/appLock/lockTargets';
import { selectLockMethod, selectTargetLabel } from '../../store/appLock/appLockSelectors';
import {
  authenticateWithBiometrics,
  authenticateWithCredential,
} from '../../store/appLock/promptThunks';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import AppIcon from '../AppIcon';
import Button from '../Button';
import CredentialHeading from '../credential/CredentialHeading';
import CredentialPrompt, { type PromptAction } from '../credential/CredentialPrompt';

type Props = { target: LockTarget; onForgotCredential: () => void };

/** Why a pattern lock is asking for the credential. */
type FallbackReason = 'requested' | 'patternUnavailable';

/** Asks for the method of the target's lock, or for the credential. Fills a `Screen`. */
export default function LockPrompt({ target, onForgotCredential }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind, packageName } = target;
  const label = useAppSelector((state) => selectTargetLabel(state, target)) ?? t('common.appName');
  const method = useAppSelector((state) =>
    kind === 'app' ? selectLockMethod(state, packageName) : 'pin',
  );
  const credentialMethod = useAppSelector(selectCredentialMethod);
  const [fallbackReason, setFallbackReason] = useState<FallbackReason | null>(null);

  function renderHeading(message: string): ReactElement {
    return (
      <CredentialHeading
        illustration={<AppIcon packageName={packageName} label={label} size={72} />}
        title={t(`appLock.prompt.${kind}`, { label })}
        message={message}
      />
    );
  }

  if (method === 'pattern' && fallbackReason === null) {
    return (
      <>
        {renderHeading(t('appLock.prompt.drawPattern'))}
        <PatternPrompt
          packageName={packageName}
          action={
            <Button
              variant="text"
              label={t(`appLock.prompt.${credentialMethod}.use`)}
              onPress={() => setFallbackReason('requested')}
            />
          }
          onUnavailable={() => setFallbackReason('patternUnavailable')}
        />
      </>
    );
  }

  const actions: PromptAction[] = [
    { label: t(`credential.${credentialMethod}.forgot`), onPress: onForgotCredential },
  ];
  if (method === 'pattern') {
    actions.unshift({
      label: t('appLock.prompt.usePattern'),
      onPress: () => setFallbackReason(null),
    });
  }
  const messageKey = fallbackReason === 'patternUnavailable' ? fallbackReason : kind;
  return (
    <CredentialPrompt
      heading={renderHeading(t(`appLock.prompt.${credentialMethod}.${messageKey}`))}
      actions={actions}
      shouldPromptBiometric
      onSubmitSecret={(secret) => dispatch(authenticateWithCredential(target, secret))}
      onRequestBiometric={
        method === 'biometric' ? () => dispatch(authenticateWithBiometrics(packageName)) : undefined
      }
    />
  );
}
