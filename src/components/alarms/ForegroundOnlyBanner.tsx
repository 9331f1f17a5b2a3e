import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '../../hooks/usePorts';
import Banner from '../Banner';

export default function ForegroundOnlyBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (usePorts().guardService !== null) {
    return null;
  }
  return (
    <Banner
      tone="information"
      icon="phone-portrait-outline"
      title={t('alarms.foregroundOnlyTitle')}
      message={t('alarms.foregroundOnlyMessage')}
    />
  );
}
