import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeEvent } from './describeEvent';
import type { LoggedEvent } from '../../store/events/eventSchema';
import ListRow from '../ListRow';

type Props = { event: LoggedEvent; timeLabel: string };

export default function EventRow({ event, timeLabel }: Props): ReactElement {
  const { t } = useTranslation();
  return <ListRow {...describeEvent(event.detail, t)} trailing={timeLabel} />;
}
