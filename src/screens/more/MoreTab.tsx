import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BatteryRow from '../../components/battery/BatteryRow';
import CoursesRow from '../../components/courses/CoursesRow';
import IntrudersRow from '../../components/intruders/IntrudersRow';
import LinkProtectionRow from '../../components/links/LinkProtectionRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import ScamCheckRow from '../../components/spam/ScamCheckRow';
import SpamFilterRow from '../../components/spam/SpamFilterRow';
import { usePorts } from '../../hooks/usePorts';

export default function MoreTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkSource, notificationSource } = usePorts();
  return (
    <Screen
      hasTabBar
      header={<ScreenHeader title={t('shell.tabs.more')} subtitle={t('shell.more.subtitle')} />}
    >
      <SectionLabel label={t('shell.more.protection')} />
      <ListGroup>
        {linkSource && <LinkProtectionRow />}
        {notificationSource && <SpamFilterRow />}
        <ScamCheckRow />
        <IntrudersRow />
      </ListGroup>
      <SectionLabel label={t('shell.more.phoneAndYou')} />
      <ListGroup>
        <BatteryRow />
        <CoursesRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
