import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Hero, { SMALL_RESERVED_HEIGHT } from '../Hero';
import Screen from '../Screen';

type Props = { children?: ReactNode };

/** Replaces a screen about one app once that app is uninstalled. */
export default function AppRemovedNotice({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
    >
      <Hero
        icon="checkmark-circle-outline"
        tone="safe"
        title={t('scan.removed.title')}
        message={t('scan.removed.message')}
        reservedHeight={SMALL_RESERVED_HEIGHT}
      />
      {children}
    </Screen>
  );
}
