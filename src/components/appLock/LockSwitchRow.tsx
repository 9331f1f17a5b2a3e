import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import type { ListedApp } from '../../services/appLock/appList';
import { selectLockMethod } from '../../store/appLock/appLockSelectors';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import AppIcon from '../AppIcon';
import IconButton from '../IconButton';
import SwitchRow from '../SwitchRow';

type Props = {
  app: ListedApp;
  onToggle: (shouldLock: boolean) => void;
  onChangeMethod: () => void;
};

export default function LockSwitchRow({ app, onToggle, onChangeMethod }: Props): ReactElement {
  const { t } = useTranslation();
  const { packageName, label, suggestionReason } = app;
  const method = useAppSelector((state) => selectLockMethod(state, packageName));
  const credentialMethod = useAppSelector(selectCredentialMethod);

  function getSubtitle(): string | null {
    if (method === null) {
      return suggestionReason && t(`appLock.suggestions.${suggestionReason}`);
    }
    if (!app.isLockable) {
      return t('appLock.lockPaused');
    }
    return t(`appLock.methods.${method === 'pin' ? credentialMethod : method}`);
  }

  const methodButton = (
    <IconButton
      variant="plain"
      icon="options-outline"
      label={t('appLock.methodSheet.open', { label })}
      onPress={onChangeMethod}
    />
  );
  return (
    <SwitchRow
      leading={<AppIcon packageName={packageName} label={label} />}
      title={label}
      subtitle={getSubtitle()}
      accessory={method !== null && methodButton}
      value={method !== null}
      onValueChange={onToggle}
    />
  );
}
