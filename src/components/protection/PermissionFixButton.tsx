import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import type { PermissionCause } from '../../services/protection/featureStatus';
import { requestPermission } from '../../store/permissions/permissionThunks';
import Button from '../Button';
import AccessibilityDisclosure from '../permissions/AccessibilityDisclosure';
import RestrictedSettingsHelp from '../permissions/RestrictedSettingsHelp';

type Props = { kind: PermissionCause };

export default function PermissionFixButton({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [wasRequested, setWasRequested] = useState(false);
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);

  function startRequest(): void {
    setWasRequested(true);
    if (kind === 'accessibility') {
      setIsDisclosureVisible(true);
    } else {
      void dispatch(requestPermission(kind));
    }
  }

  return (
    <>
      <Button isCompact label={t(`protection.causes.${kind}.action`)} onPress={startRequest} />
      {wasRequested && <RestrictedSettingsHelp kind={kind} />}
      <AccessibilityDisclosure
        isVisible={isDisclosureVisible}
        onDismiss={() => setIsDisclosureVisible(false)}
      />
    </>
  );
}
