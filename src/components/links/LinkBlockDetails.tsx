import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLinkThreat } from './describeLinkThreat';
import LinkBlockCard from './LinkBlockCard';
import { useAppDispatch } from '../../hooks/useAppStore';
import { type LinkBlock, MAX_ALLOWED_DOMAIN_COUNT } from '../../store/links/linksSlice';
import { allowDomain } from '../../store/links/linkThunks';
import { formatDateTime } from '../../utils/formatTime';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Toast from '../Toast';

type Props = { block: LinkBlock; isVisible: boolean; onDismiss: () => void };

/** A sheet that explains a blocked link, and lets the owner allow its site. */
export default function LinkBlockDetails({ block, isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const { host } = block.threat;
  const { title, reason } = describeLinkThreat(block.threat, t);

  function allowSite(): void {
    const refusal = dispatch(allowDomain(host));
    setIsConfirming(false);
    setToastMessage(
      refusal === null
        ? t('links.allowlist.added')
        : t(`links.allowlist.refusals.${refusal}`, { maxCount: MAX_ALLOWED_DOMAIN_COUNT }),
    );
  }

  return (
    <>
      <BottomSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
        <AppText isMuted>{reason}</AppText>
        <LinkBlockCard block={block} />
        <AppText variant="caption" isMuted>
          {t('links.log.record', {
            address: host + block.path,
            time: formatDateTime(block.occurredAtMs),
          })}
        </AppText>
        <Button label={t('common.done')} onPress={onDismiss} />
        <Button
          variant="text"
          label={t('links.log.allowSite')}
          onPress={() => {
            onDismiss();
            setIsConfirming(true);
          }}
        />
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="warning-outline"
        tone="dangerous"
        title={t('links.log.allowTitle')}
        message={t('links.log.allowMessage', { host })}
        confirmLabel={t('links.log.allowConfirm')}
        onConfirm={allowSite}
        onCancel={() => setIsConfirming(false)}
      />
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </>
  );
}
