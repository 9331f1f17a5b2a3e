import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_ICONS } from './commandIcons';
import SmsPermissionNeeded from './SmsPermissionNeeded';
import { formatSmsCommand, SMS_COMMANDS } from '../../services/sms/smsCommand';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

type Props = { passphrase: string };

const NOTES = [
  { name: 'smsOnly', icon: 'chatbubble-outline' },
  { name: 'test', icon: 'checkmark-circle-outline' },
  { name: 'visibility', icon: 'eye-outline' },
  { name: 'restart', icon: 'power-outline' },
] as const;

export default function CommandGuide({ passphrase }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SmsPermissionNeeded />
      <SectionLabel label={t('sms.commands.listLabel')} />
      <ListGroup>
        {SMS_COMMANDS.map((command) => (
          <ListRow
            key={command}
            icon={COMMAND_ICONS[command]}
            tone="information"
            title={formatSmsCommand({ passphrase, command })}
            subtitle={t(`sms.commands.effects.${command}`)}
          />
        ))}
      </ListGroup>
      <SectionLabel label={t('sms.commands.notesLabel')} />
      <ListGroup>
        {NOTES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sms.commands.notes.${name}.title`)}
            subtitle={t(`sms.commands.notes.${name}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
