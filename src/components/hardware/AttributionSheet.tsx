import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKGROUND_USE_THRESHOLD } from '../../services/hardware/sensorHistory';
import Button from '../Button';
import ExplanationSheet from '../ExplanationSheet';

type Props = { isVisible: boolean; onOpenSettings: () => void; onDismiss: () => void };

const TOPICS = [
  { name: 'likely', icon: 'search-outline' },
  { name: 'unknown', icon: 'help-outline' },
  { name: 'flag', icon: 'flag-outline' },
  { name: 'exact', icon: 'time-outline' },
] as const;

export default function AttributionSheet({ onOpenSettings, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      {...sheetProps}
      title={t('hardware.explanation.title')}
      rows={TOPICS.map(({ name, icon }) => ({
        icon,
        title: t(`hardware.explanation.${name}.title`),
        subtitle: t(`hardware.explanation.${name}.message`, {
          threshold: BACKGROUND_USE_THRESHOLD,
        }),
      }))}
      action={
        <Button
          label={t('hardware.explanation.action')}
          icon="open-outline"
          onPress={onOpenSettings}
        />
      }
    />
  );
}
