import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CAUSE_TONES, RULE_ICONS } from './spamAppearance';
import WarningSignList from './WarningSignList';
import { formatPhoneNumber } from '../../services/sms/phoneNumber';
import { getBlockCause, type BlockedItem } from '../../services/spam/blockedItems';
import { formatDateTime } from '../../utils/formatTime';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

type Props = {
  item: BlockedItem;
  onRestore: () => void;
  onDelete: () => void;
  onDismiss: () => void;
};

export default function BlockedItemSheet({
  item,
  onRestore,
  onDelete,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { app, blockedAtMs, body, channel, reason, sender } = item;
  return (
    <BottomSheet
      isVisible
      title={formatPhoneNumber(sender) || t('spam.log.withheldSender')}
      onDismiss={onDismiss}
    >
      <Card>
        <AppText variant="caption" isMuted>
          {t(`spam.log.source.${channel}`, {
            appLabel: app?.label ?? '',
            time: formatDateTime(blockedAtMs),
          })}
        </AppText>
        <AppText>{body}</AppText>
      </Card>
      <SectionLabel label={t('spam.log.why')} />
      {reason.kind === 'detection' ? (
        <WarningSignList
          signs={reason.reasons}
          linkThreats={reason.linkThreats}
          tone={CAUSE_TONES[getBlockCause(reason)]}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon={RULE_ICONS[reason.kind]}
            title={t(`spam.causes.${reason.kind}`)}
            subtitle={t(`spam.log.${reason.kind}`, { value: reason.value })}
          />
        </ListGroup>
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('common.delete')} onPress={onDelete} />
        <Button label={t('spam.restore.action')} onPress={onRestore} />
      </ButtonRow>
    </BottomSheet>
  );
}
