import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PermissionFacts from './PermissionFacts';
import { useAppDispatch } from '../../hooks/useAppStore';
import { requestPermission } from '../../store/permissions/permissionThunks';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';

type Props = { isVisible: boolean; onDismiss: () => void };

/** States what the accessibility service reads, and opens its settings only after consent. */
export default function AccessibilityDisclosure({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function acceptDisclosure(): void {
    onDismiss();
    void dispatch(requestPermission('accessibility'));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('onboarding.permissions.accessibility.title')}
      onDismiss={onDismiss}
    >
      <AppText isMuted>{t('onboarding.permissions.accessibility.message')}</AppText>
      <PermissionFacts kind="accessibility" />
      <Button label={t('onboarding.permissions.accessibility.action')} onPress={acceptDisclosure} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}
