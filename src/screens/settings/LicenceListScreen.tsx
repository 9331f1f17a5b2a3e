import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import GroupedList from '../../components/GroupedList';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { loadPackageLicences } from '../../constants/packageLicences';

export default function LicenceListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('settings.about.licences')}
          subtitle={t('settings.about.licencesSummary')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <GroupedList
        sections={[{ items: loadPackageLicences() }]}
        getItemKey={({ name }) => name}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            onPress={item.text ? () => navigation.navigate('Licence', item) : undefined}
          />
        )}
      />
    </Screen>
  );
}
