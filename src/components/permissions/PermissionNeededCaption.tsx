import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../AppText';

/** The subtitle of a row whose feature is turned on but lacks a permission. */
export default function PermissionNeededCaption(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="unknown" isBold>
      {t('permissions.needed')}
    </AppText>
  );
}
