import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSenderLockoutMs } from '../../hooks/useSenderLockoutMs';
import { useWallTime } from '../../hooks/useWallTime';
import type { TrustedContact } from '../../services/sms/trustedContact';
import { formatClockTime, formatDateTime } from '../../utils/formatTime';
import Banner from '../Banner';

type Props = { contact: TrustedContact };

export default function ContactStatusBanner({ contact }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useWallTime();
  const lockoutMs = useSenderLockoutMs(contact.id);
  if (lockoutMs > 0) {
    return (
      <Banner
        tone="unknown"
        icon="time-outline"
        title={t('sms.contact.lockedOutTitle', { time: formatClockTime(nowMs + lockoutMs) })}
        message={t('sms.contact.lockedOutMessage')}
      />
    );
  }
  if (contact.testedAtMs === null) {
    return (
      <Banner
        tone="information"
        icon="chatbubble-outline"
        title={t('sms.contacts.statuses.notTested')}
        message={t('sms.contact.notTestedMessage')}
      />
    );
  }
  return (
    <Banner
      tone="safe"
      icon="checkmark-circle-outline"
      title={t('sms.contacts.statuses.tested')}
      message={t('sms.contact.testedMessage', { time: formatDateTime(contact.testedAtMs) })}
    />
  );
}
