import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKGROUND_USE_THRESHOLD } from '../../services/hardware/sensorHistory';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { isVisible: boolean; onOpenSettings: () => void; onDismiss: () => void };

const TOPICS = [
  { name: 'likely', icon: 'search-outline' },
  { name: 'unknown', icon: 'help-outline' },
  { name: 'flag', icon: 'flag-outline' },
  { name: 'exact', icon: 'time-outline' },
] as const;

export default function ExplanationSheet({
  isVisible,
  onOpenSettings,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('hardware.explanation.title')}
      onDismiss={onDismiss}
    >
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`hardware.explanation.${name}.title`)}
            subtitle={t(`hardware.explanation.${name}.message`, {
              threshold: BACKGROUND_USE_THRESHOLD,
            })}
          />
        ))}
      </ListGroup>
      <Button
        label={t('hardware.explanation.action')}
        icon="open-outline"
        onPress={onOpenSettings}
      />
    </BottomSheet>
  );
}
