import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHour } from './formatHour';
import { DAY_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppStore';
import { hasOverlap } from '../../services/time/timeRange';
import { selectBaselineRate, selectBatteryEvents } from '../../store/battery/batterySelectors';
import { selectBatteryHistory } from '../../store/battery/batterySlice';
import type { LoggedEvent } from '../../store/events/eventSchema';
import { formatDecimal } from '../../utils/formatDecimal';
import { formatRelativeTime } from '../../utils/formatTime';
import EventRow from '../events/EventRow';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';

type Props = { nowMs: number };

const COLLAPSED_ROW_COUNT = 4;

export default function AlertList({ nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const events = useAppSelector(selectBatteryEvents);
  const baselineRate = useAppSelector(selectBaselineRate);
  const { abnormalPeriods } = useAppSelector(selectBatteryHistory);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_ROW_COUNT);

  /** The drain can have continued after its alert. */
  function extendEvent(event: LoggedEvent): LoggedEvent {
    const { detail } = event;
    if (detail.kind !== 'batteryDrain') {
      return event;
    }
    const period = abnormalPeriods.find((candidate) => hasOverlap(candidate, detail));
    return { ...event, detail: { ...detail, ...period } };
  }

  function getTimeLabel({ detail, createdAtMs }: LoggedEvent): string {
    if (detail.kind !== 'batteryDrain' || nowMs - detail.startMs >= DAY_MS) {
      return formatRelativeTime(createdAtMs, nowMs);
    }
    return t('battery.alerts.timeRange', {
      start: formatHour(roundToNearestHours(detail.startMs).getTime()),
      end: formatHour(roundToNearestHours(detail.endMs).getTime()),
    });
  }

  return (
    <>
      <SectionHeading
        title={t('battery.alerts.title')}
        actionLabel={shownEvents.length < events.length ? t('battery.alerts.showAll') : undefined}
        onAction={() => setIsExpanded(true)}
      />
      <ListGroup>
        {shownEvents.map(extendEvent).map((event) => (
          <EventRow key={event.id} event={event} timeLabel={getTimeLabel(event)} />
        ))}
        {baselineRate === null && (
          <ListRow
            icon="hourglass-outline"
            title={t('battery.alerts.learningTitle')}
            subtitle={t('battery.alerts.learningMessage')}
          />
        )}
        {baselineRate !== null && events.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="safe"
            title={t('battery.alerts.noneTitle')}
            subtitle={t('battery.alerts.noneMessage', { rate: formatDecimal(baselineRate) })}
          />
        )}
      </ListGroup>
    </>
  );
}
