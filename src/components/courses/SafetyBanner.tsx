import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

export default function SafetyBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="unknown"
      icon="alert-circle-outline"
      title={t('courses.safety.title')}
      message={t('courses.safety.message')}
    />
  );
}
