import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { isVisible: boolean; onDismiss: () => void };

const FACTS = [
  { name: 'detection', icon: 'sparkles-outline' },
  { name: 'spared', icon: 'people-outline' },
  { name: 'inbox', icon: 'file-tray-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export default function FilterExplanationSheet({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('spam.about.title')} onDismiss={onDismiss}>
      <ListGroup>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`spam.about.${name}.title`)}
            subtitle={t(`spam.about.${name}.message`)}
          />
        ))}
      </ListGroup>
      <Button label={t('common.done')} onPress={onDismiss} />
    </BottomSheet>
  );
}
