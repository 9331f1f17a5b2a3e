import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EventRow from '../../components/events/EventRow';
import AlarmShortcut from '../../components/home/AlarmShortcut';
import ScoreCard from '../../components/home/ScoreCard';
import StorageBanner from '../../components/home/StorageBanner';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import ProtectionBanner from '../../components/protection/ProtectionBanner';
import ProtectionRow from '../../components/protection/ProtectionRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeading from '../../components/SectionHeading';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { SENSOR_MODES } from '../../services/alarms/alarmModes';
import { selectArmedCount } from '../../store/alarms/alarmSelectors';
import { selectEvents } from '../../store/events/eventsSlice';
import { selectLastScanAtMs } from '../../store/scan/scanSelectors';
import { formatClockTime, formatDayLabel, formatRelativeTime } from '../../utils/formatTime';

const RECENT_EVENT_COUNT = 5;

export default function HomeTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useWallTime();
  const armedCount = useAppSelector(selectArmedCount);
  const lastScanAtMs = useAppSelector(selectLastScanAtMs);
  const recentEvents = useAppSelector(selectEvents).slice(0, RECENT_EVENT_COUNT);

  const header = (
    <ScreenHeader
      title={t('common.appName')}
      subtitle={
        lastScanAtMs === null
          ? t('home.neverScanned')
          : t('home.lastScan', {
              day: formatDayLabel(lastScanAtMs, nowMs),
              time: formatClockTime(lastScanAtMs),
            })
      }
      leading={<Logo size={40} />}
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
  return (
    <Screen hasTabBar header={header}>
      <StorageBanner />
      <ProtectionBanner />
      <ScoreCard />
      <SectionHeading title={t('home.alarms')} note={t('home.armedCount', { count: armedCount })} />
      <View style={styles.shortcuts}>
        {SENSOR_MODES.map((mode) => (
          <AlarmShortcut key={mode} mode={mode} />
        ))}
      </View>
      <SectionHeading
        title={t('home.recentActivity')}
        actionLabel={t('home.seeAll')}
        onAction={() => navigation.navigate('EventLog')}
      />
      <ListGroup>
        {recentEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            timeLabel={formatRelativeTime(event.createdAtMs, nowMs)}
          />
        ))}
        {recentEvents.length === 0 && (
          <ListRow
            icon="time-outline"
            title={t('events.emptyTitle')}
            subtitle={t('events.emptyMessage')}
          />
        )}
      </ListGroup>
      <SectionHeading title={t('shell.more.protection')} />
      <ListGroup>
        <ProtectionRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row' },
});
