import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DetectionSettings from '../../components/alarms/DetectionSettings';
import DurationSlider from '../../components/alarms/DurationSlider';
import MutedAlarmBanner from '../../components/alarms/MutedAlarmBanner';
import SoundSheet from '../../components/alarms/SoundSheet';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import SliderRow from '../../components/SliderRow';
import SwitchRow from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  MAX_VOLUME_PERCENT,
  MIN_VOLUME_PERCENT,
  type AlarmConfig,
} from '../../services/alarms/alarmConfig';
import type { AlarmMode } from '../../services/alarms/alarmModes';
import { alarmConfigChanged, selectAlarmConfig } from '../../store/alarms/alarmConfigsSlice';
import { selectTestedMode } from '../../store/alarms/alarmSelectors';
import { alarmTestStarted, alarmTestStopped } from '../../store/alarms/alarmsSlice';
import { ROW_PADDING, spacing } from '../../theme/spacing';

type Props = StaticScreenProps<{ mode: AlarmMode }>;

export default function AlarmSettingsScreen({ route }: Props): ReactElement {
  const { mode } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const config = useAppSelector((state) => selectAlarmConfig(state, mode));
  const isTesting = useAppSelector(selectTestedMode) === mode;
  const [isSoundSheetVisible, setIsSoundSheetVisible] = useState(false);
  useEffect(() => () => void dispatch(alarmTestStopped()), [dispatch]);

  function changeConfig(changes: Partial<AlarmConfig>): void {
    dispatch(alarmConfigChanged({ mode, changes }));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`alarms.modes.${mode}.name`)}
          subtitle={t('alarms.settings.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          icon={isTesting ? 'stop' : 'play'}
          label={t(isTesting ? 'alarms.settings.stopTest' : 'alarms.settings.test')}
          onPress={() => dispatch(isTesting ? alarmTestStopped() : alarmTestStarted(mode))}
        />
      }
    >
      <MutedAlarmBanner />
      {(mode === 'clap' || mode === 'motion' || mode === 'pocket') && (
        <DetectionSettings mode={mode} config={config} onChange={changeConfig} />
      )}
      <SectionLabel label={t('alarms.settings.sound')} />
      <ListGroup>
        <ListRow
          icon="musical-notes-outline"
          title={config.customSound?.name ?? t(`alarms.settings.sounds.${config.soundId}`)}
          subtitle={t(
            config.customSound ? 'alarms.settings.customSound' : 'alarms.settings.builtInSound',
          )}
          onPress={() => setIsSoundSheetVisible(true)}
        />
        <View style={styles.sliders}>
          <SliderRow
            label={t('alarms.settings.volume')}
            value={config.volumePercent}
            minimum={MIN_VOLUME_PERCENT}
            maximum={MAX_VOLUME_PERCENT}
            step={5}
            formatValue={(percent) => `${percent}%`}
            onChange={(volumePercent) => changeConfig({ volumePercent })}
          />
          <DurationSlider
            durationSec={config.durationSec}
            unlimitedLabel={t(
              mode === 'clap' ? 'alarms.settings.untilStopped' : 'alarms.settings.untilUnlocked',
            )}
            onChange={(durationSec) => changeConfig({ durationSec })}
          />
        </View>
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('alarms.settings.vibrate')}
          value={config.shouldVibrate}
          onValueChange={(shouldVibrate) => changeConfig({ shouldVibrate })}
        />
        <SwitchRow
          icon="flashlight-outline"
          title={t('alarms.settings.flash')}
          value={config.shouldFlash}
          onValueChange={(shouldFlash) => changeConfig({ shouldFlash })}
        />
      </ListGroup>
      {isSoundSheetVisible && (
        <SoundSheet mode={mode} onDismiss={() => setIsSoundSheetVisible(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sliders: { padding: ROW_PADDING, gap: spacing.medium },
});
