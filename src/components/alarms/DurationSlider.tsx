import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_DURATION_SEC,
  MIN_DURATION_SEC,
  UNLIMITED_DURATION_SEC,
} from '../../services/alarms/alarmConfig';
import SliderRow from '../SliderRow';

type Props = {
  durationSec: number;
  unlimitedLabel: string;
  onChange: (durationSec: number) => void;
};

const STEP_SEC = 10;
/** The slider's last step stands for no limit. */
const UNLIMITED_POSITION = MAX_DURATION_SEC + STEP_SEC;

export default function DurationSlider({
  durationSec,
  unlimitedLabel,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();

  function formatPosition(position: number): string {
    if (position === UNLIMITED_POSITION) {
      return unlimitedLabel;
    }
    const minutes = Math.floor(position / 60);
    const seconds = position % 60;
    if (minutes === 0) {
      return t('alarms.settings.seconds', { seconds });
    }
    return seconds === 0
      ? t('alarms.settings.minutes', { minutes })
      : t('alarms.settings.minutesAndSeconds', { minutes, seconds });
  }

  return (
    <SliderRow
      label={t('alarms.settings.duration')}
      value={durationSec === UNLIMITED_DURATION_SEC ? UNLIMITED_POSITION : durationSec}
      minimum={MIN_DURATION_SEC}
      maximum={UNLIMITED_POSITION}
      step={STEP_SEC}
      formatValue={formatPosition}
      onChange={(position) =>
        onChange(position === UNLIMITED_POSITION ? UNLIMITED_DURATION_SEC : position)
      }
    />
  );
}
