import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS, STATUS_TONES } from './spamAppearance';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { SpamChannel } from '../../services/spam/spamRules';
import { enableChannel } from '../../store/spam/channelThunks';
import { selectChannelStatus } from '../../store/spam/spamSelectors';
import { channelToggled } from '../../store/spam/spamSlice';
import SwitchRow from '../SwitchRow';

type Props = { channel: SpamChannel };

export default function ChannelRow({ channel }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectChannelStatus(state, channel));
  const isImpaired = status === 'paused' || status === 'rulesOnly';

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      void dispatch(enableChannel(channel));
    } else {
      dispatch(channelToggled({ channel, isEnabled }));
    }
  }

  return (
    <SwitchRow
      icon={CHANNEL_ICONS[channel]}
      tone={STATUS_TONES[status]}
      title={t(`spam.channels.${channel}.title`)}
      subtitle={isImpaired ? t(`spam.channels.${status}`) : t(`spam.channels.${channel}.summary`)}
      value={status !== 'off'}
      onValueChange={setEnabled}
    />
  );
}
