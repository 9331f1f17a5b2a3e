import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CommandPreviewCard from './CommandPreviewCard';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPassphraseStatus, selectTrustedContacts } from '../../store/sms/smsSelectors';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

export default function CommandSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContacts = useAppSelector(selectTrustedContacts).length > 0;
  const hasPassphrase = useAppSelector(selectPassphraseStatus) === 'present';
  return (
    <>
      {hasContacts && hasPassphrase && (
        <CommandPreviewCard onPress={() => navigation.navigate('SmsCommands')} />
      )}
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('sms.commands.title')}
          subtitle={t('sms.commands.subtitle')}
          onPress={() => navigation.navigate('SmsCommands')}
        />
        <ListRow
          icon="options-outline"
          title={t('alarms.modes.remote.name')}
          subtitle={t('sms.commands.alarmSettings')}
          onPress={() => navigation.navigate('AlarmSettings', { mode: 'remote' })}
        />
      </ListGroup>
    </>
  );
}
