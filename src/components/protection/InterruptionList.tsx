import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeFeatures } from './featureAppearance';
import { formatPeriod } from './protectionEventDescribers';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { selectInterruptionEvents } from '../../store/protection/protectionSelectors';
import { formatDayLabel } from '../../utils/formatTime';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionLabel from '../SectionLabel';

const RECENT_INTERRUPTION_COUNT = 10;

export default function InterruptionList(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useWallTime();
  const events = useAppSelector(selectInterruptionEvents).slice(0, RECENT_INTERRUPTION_COUNT);
  return (
    <>
      <SectionLabel label={t('protection.history.title')} />
      <ListGroup>
        {events.map(({ id, interruption }) => (
          <ListRow
            key={id}
            icon="pause-circle-outline"
            tone="unknown"
            title={t(`protection.history.causes.${interruption.cause}`)}
            subtitle={t('protection.history.rowDetail', {
              day: formatDayLabel(interruption.endMs, nowMs),
              features: summarizeFeatures(interruption.featureIds, t),
              period: formatPeriod(interruption, t),
            })}
          />
        ))}
        {events.length === 0 && (
          <ListRow
            icon="time-outline"
            title={t('protection.history.emptyTitle')}
            subtitle={t('protection.history.emptyMessage')}
          />
        )}
      </ListGroup>
    </>
  );
}
