import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Hero from '../../components/Hero';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import { DATA_CREDITS, type DataCredit } from '../../constants/dataCredits';
import { LICENCE_NOTICES } from '../../constants/licenceNotices';
import type { IconName } from '../../theme/icons';

const USE_ICONS: Record<DataCredit['use'], IconName> = {
  spyware: 'eye-outline',
  trackers: 'analytics-outline',
  links: 'link-outline',
  spam: 'chatbubble-ellipses-outline',
};

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCredit({ name, attribution, licence, source }: DataCredit): void {
    const paragraphs = [source, t('settings.about.adapted'), attribution, LICENCE_NOTICES[licence]];
    navigation.navigate('Licence', { name, licence, text: paragraphs.join('\n\n') });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <Hero
        illustration={<Logo size={72} />}
        title={t('common.appName')}
        message={t('settings.about.message')}
      />
      <ListGroup>
        <ListRow
          icon="code-slash-outline"
          title={t('settings.about.licences')}
          subtitle={t('settings.about.licencesSummary')}
          onPress={() => navigation.navigate('LicenceList')}
        />
      </ListGroup>
      <SectionLabel label={t('settings.about.dataCredits')} />
      <ListGroup>
        {DATA_CREDITS.map((credit) => (
          <ListRow
            key={credit.name}
            icon={USE_ICONS[credit.use]}
            title={credit.name}
            subtitle={`${t(`settings.about.uses.${credit.use}`)} · ${credit.licence}`}
            onPress={() => openCredit(credit)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
