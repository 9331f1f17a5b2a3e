import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BROWSERS, MESSAGING_APPS } from '../../services/links/watchedApps';
import ExplanationSheet from '../ExplanationSheet';

type Props = { isVisible: boolean; onDismiss: () => void };

function joinLabels(apps: { label: string }[]): string {
  return apps.map(({ label }) => label).join(', ');
}

/** Says which apps are read, and what is not checked. */
export default function LinkCoverageSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      {...props}
      title={t('links.about.title')}
      rows={[
        { icon: 'globe-outline', title: t('links.about.browsers'), subtitle: joinLabels(BROWSERS) },
        {
          icon: 'chatbubble-outline',
          title: t('links.about.messagingApps'),
          subtitle: joinLabels(MESSAGING_APPS),
        },
        {
          icon: 'eye-off-outline',
          title: t('links.about.privacyTitle'),
          subtitle: t('links.about.privacyDetail'),
        },
        {
          icon: 'alert-circle-outline',
          title: t('links.about.limitsTitle'),
          subtitle: t('links.about.limitsDetail'),
        },
      ]}
    />
  );
}
