import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { PackageLicence } from '../../constants/packageLicences';

type Props = StaticScreenProps<PackageLicence>;

export default function LicenceScreen({ route }: Props): ReactElement {
  const { name, licence, text } = route.params;
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={name} subtitle={licence} onBack={() => navigation.goBack()} />}
    >
      {/* Focusable, so that a keyboard can scroll it. */}
      <Card tabIndex={0}>
        <AppText variant="smallBody" selectable>
          {text}
        </AppText>
      </Card>
    </Screen>
  );
}
