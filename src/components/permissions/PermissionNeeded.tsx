import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AccessibilityDisclosure from './AccessibilityDisclosure';
import RestrictedSettingsHelp from './RestrictedSettingsHelp';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PermissionKind } from '../../ports/permissions';
import { selectIsPermissionMissing } from '../../store/permissions/permissionsSlice';
import { requestPermission } from '../../store/permissions/permissionThunks';
import Banner from '../Banner';

type Props = {
  /** Most important first. One banner shows at a time, for the first that is missing. */
  kinds: readonly PermissionKind[];
  /** Replaces a permission's general reason with this feature's. */
  reasons?: Partial<Record<PermissionKind, string>>;
  /** Called before the system's dialog or settings page opens. */
  onRequest?: () => void;
};

/** Renders nothing when each permission is granted or does not exist on the platform. */
export default function PermissionNeeded({
  kinds,
  reasons,
  onRequest,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useAppSelector((state) =>
    kinds.find((candidate) => selectIsPermissionMissing(state, candidate)),
  );
  const [requestedKind, setRequestedKind] = useState<PermissionKind | null>(null);
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  if (kind === undefined) {
    return null;
  }

  function startRequest(missingKind: PermissionKind): void {
    onRequest?.();
    setRequestedKind(missingKind);
    if (missingKind === 'accessibility') {
      setIsDisclosureVisible(true);
    } else {
      void dispatch(requestPermission(missingKind));
    }
  }

  return (
    <>
      <Banner
        tone="unknown"
        icon="key-outline"
        title={t('permissions.needed')}
        message={reasons?.[kind] ?? t(`permissions.reasons.${kind}`)}
        actionLabel={t('permissions.allow')}
        onAction={() => startRequest(kind)}
      />
      {requestedKind === kind && <RestrictedSettingsHelp kind={kind} />}
      <AccessibilityDisclosure
        isVisible={isDisclosureVisible}
        onDismiss={() => setIsDisclosureVisible(false)}
      />
    </>
  );
}
