import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ExplanationSheet from '../ExplanationSheet';

type Props = { isVisible: boolean; onDismiss: () => void };

const FACTS = [
  { name: 'detection', icon: 'sparkles-outline' },
  { name: 'spared', icon: 'people-outline' },
  { name: 'inbox', icon: 'file-tray-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export default function FilterExplanationSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const rows = FACTS.map(({ name, icon }) => ({
    icon,
    title: t(`spam.about.${name}.title`),
    subtitle: t(`spam.about.${name}.message`),
  }));
  return <ExplanationSheet {...props} title={t('spam.about.title')} rows={rows} />;
}
