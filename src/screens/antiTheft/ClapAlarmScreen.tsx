import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Hero from '../../components/Hero';
import Logo from '../../components/Logo';
import Rings from '../../components/Rings';
import Screen from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { dismissClapAlarm } from '../../store/alarms/alarmThunks';

export default function ClapAlarmScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      footer={
        <Button
          icon="stop"
          label={t('alarms.screen.stop')}
          onPress={() => dispatch(dismissClapAlarm())}
        />
      }
    >
      <View style={styles.content}>
        <Hero
          illustration={
            <Rings size={280} isPulsing>
              <Logo size={104} />
            </Rings>
          }
          title={t('alarms.modes.clap.headline')}
          message={t('alarms.screen.clapMessage')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
