import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SensitivityMeter from './SensitivityMeter';
import { POCKET_DELAYS_SEC, type AlarmConfig } from '../../services/alarms/alarmConfig';
import { SENSITIVITIES } from '../../services/alarms/sensitivity';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import PermissionNeeded from '../permissions/PermissionNeeded';
import SectionLabel from '../SectionLabel';

type Props = {
  mode: 'clap' | 'motion' | 'pocket';
  config: AlarmConfig;
  onChange: (changes: Partial<AlarmConfig>) => void;
};

export default function DetectionSettings({ mode, config, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {mode === 'clap' && <PermissionNeeded kinds={['microphone']} />}
      <SectionLabel label={t('alarms.settings.sensitivity')} />
      <Card>
        <ChipGroup
          isStretched
          label={t('alarms.settings.sensitivity')}
          options={SENSITIVITIES.map((value) => ({
            value,
            label: t(`alarms.settings.sensitivities.${value}`),
          }))}
          value={config.sensitivity}
          onChange={(sensitivity) => onChange({ sensitivity })}
        />
        <SensitivityMeter
          sensor={mode === 'clap' ? 'clap' : 'motion'}
          sensitivity={config.sensitivity}
        />
      </Card>
      {mode === 'pocket' && (
        <>
          <SectionLabel label={t('alarms.settings.delay')} />
          <ChipGroup<number>
            isStretched
            label={t('alarms.settings.delay')}
            options={POCKET_DELAYS_SEC.map((seconds) => ({
              value: seconds,
              label: seconds === 0 ? t('common.off') : t('alarms.settings.seconds', { seconds }),
            }))}
            value={config.delaySec}
            onChange={(delaySec) => onChange({ delaySec })}
          />
        </>
      )}
    </>
  );
}
