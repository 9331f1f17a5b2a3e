import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { selectMissedPhotoEvents } from '../../store/intruders/intruderSelectors';
import { formatRelativeTime } from '../../utils/formatTime';
import EventRow from '../events/EventRow';
import ListGroup from '../ListGroup';
import SectionLabel from '../SectionLabel';

const MAX_ROW_COUNT = 5;

/** Without this list, a gallery with no photos would suggest that nobody has tried. */
export default function MissedPhotoList(): ReactElement | null {
  const { t } = useTranslation();
  const events = useAppSelector(selectMissedPhotoEvents);
  const nowMs = useWallTime();
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t('intruders.missedPhotos')} />
      <ListGroup>
        {events.slice(0, MAX_ROW_COUNT).map((event) => (
          <EventRow
            key={event.id}
            event={event}
            timeLabel={formatRelativeTime(event.createdAtMs, nowMs)}
          />
        ))}
      </ListGroup>
    </>
  );
}
