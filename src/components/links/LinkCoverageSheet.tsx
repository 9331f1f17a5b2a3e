import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BROWSERS, MESSAGING_APPS } from '../../services/links/watchedApps';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { isVisible: boolean; onDismiss: () => void };

function joinLabels(apps: { label: string }[]): string {
  return apps.map(({ label }) => label).join(', ');
}

/** Says which apps are read, and what is not checked. */
export default function LinkCoverageSheet({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('links.about.title')} onDismiss={onDismiss}>
      <ListGroup>
        <ListRow
          icon="globe-outline"
          title={t('links.about.browsers')}
          subtitle={joinLabels(BROWSERS)}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t('links.about.messagingApps')}
          subtitle={joinLabels(MESSAGING_APPS)}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('links.about.privacyTitle')}
          subtitle={t('links.about.privacyDetail')}
        />
        <ListRow
          icon="alert-circle-outline"
          title={t('links.about.limitsTitle')}
          subtitle={t('links.about.limitsDetail')}
        />
      </ListGroup>
      <Button label={t('common.done')} onPress={onDismiss} />
    </BottomSheet>
  );
}
