import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadPassphrase } from '../../store/sms/passphraseThunks';
import { selectPassphraseStatus } from '../../store/sms/smsSelectors';
import Banner from '../Banner';

type Props = {
  /** Without it the banner has no "Set" button. */
  onSetPassphrase?: () => void;
};

/** Says that commands do not work while the passphrase is absent, lost or unreadable. */
export default function PassphraseBanner({ onSetPassphrase }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPassphraseStatus);
  if (status === 'present' || status === 'loading') {
    return null;
  }
  const isUnreadable = status === 'unreadable';
  return (
    <Banner
      tone={status === 'absent' ? 'unknown' : 'dangerous'}
      icon="alert-circle-outline"
      title={t('sms.commands.notWorking')}
      message={t(`sms.passphrase.problems.${status}`)}
      actionLabel={t(isUnreadable ? 'common.tryAgain' : 'sms.passphrase.setShort')}
      onAction={isUnreadable ? () => void dispatch(loadPassphrase()) : onSetPassphrase}
    />
  );
}
