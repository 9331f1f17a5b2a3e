import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NoticeCard from './NoticeCard';
import type { BackgroundPolicy } from '../../ports/backgroundPolicy';
import { findAutostartSetting } from '../../services/protection/autostart';
import { logError } from '../../utils/logError';
import AppText from '../AppText';
import Button from '../Button';

type Props = { backgroundPolicy: BackgroundPolicy };

/** No API reads this setting, so the card never changes and never counts as a problem. */
export default function AutostartCard({ backgroundPolicy }: Props): ReactElement | null {
  const { t } = useTranslation();
  const setting = findAutostartSetting(backgroundPolicy.getManufacturer());
  if (setting === null) {
    return null;
  }
  return (
    <NoticeCard
      icon="help-circle-outline"
      tone="information"
      title={t('protection.autostart.title')}
      caption={t('protection.autostart.caption')}
    >
      <AppText variant="smallBody" isMuted>
        {t('protection.autostart.message')}
      </AppText>
      <AppText variant="action">{t(`protection.autostart.steps.${setting.id}`)}</AppText>
      <Button
        variant="outline"
        isCompact
        label={t('protection.autostart.action')}
        onPress={() =>
          void backgroundPolicy.openAutostartSettings(setting.componentNames).catch(logError)
        }
      />
    </NoticeCard>
  );
}
