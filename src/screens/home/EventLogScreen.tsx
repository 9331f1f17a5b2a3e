import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import EventRow from '../../components/events/EventRow';
import GroupedList from '../../components/GroupedList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { selectEvents } from '../../store/events/eventsSlice';
import { formatClockTime } from '../../utils/formatTime';
import { groupByDay } from '../../utils/groupByDay';

export default function EventLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useAppSelector(selectEvents);
  const sections = groupByDay(events, (event) => event.createdAtMs, useWallTime());
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('events.title')}
          subtitle={t('events.count', { count: events.length })}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {events.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
          actionLabel={t('events.emptyAction')}
          onAction={() => navigation.navigate('Tabs', { screen: 'AntiTheft' }, { pop: true })}
        />
      ) : (
        <GroupedList
          sections={sections}
          getItemKey={(event) => event.id}
          renderItem={(event) => (
            <EventRow event={event} timeLabel={formatClockTime(event.createdAtMs)} />
          )}
        />
      )}
    </Screen>
  );
}
