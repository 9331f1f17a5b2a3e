import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAppTitle } from './getAppTitle';
import LikelyAppIcon from './LikelyAppIcon';
import { useAppSelector } from '../../hooks/useAppStore';
import type { SensorUse } from '../../services/hardware/sensorUse';
import { selectAccessByPackage } from '../../store/hardware/hardwareSlice';
import { formatClockTime } from '../../utils/formatTime';
import AppText from '../AppText';
import ListRow from '../ListRow';

type Props = { sensorUse: SensorUse };

export default function SensorUseRow({ sensorUse }: Props): ReactElement {
  const { t } = useTranslation();
  const { appState, occurredAtMs, packageName, sensor } = sensorUse;
  const accessByPackage = useAppSelector(selectAccessByPackage);
  const access = packageName === null ? undefined : accessByPackage[packageName];
  const title = getAppTitle({ packageName, access }, t);
  const isBackground = appState === 'background';
  return (
    <ListRow
      leading={<LikelyAppIcon packageName={packageName} label={title} />}
      title={title}
      subtitle={
        <>
          {t(`hardware.sensors.${sensor}`)}
          {appState !== 'unknown' && (
            <AppText
              variant="caption"
              tone={isBackground ? 'unknown' : undefined}
              isBold={isBackground}
              isMuted
            >
              {`\n${t(`hardware.appStates.${appState}`)}`}
            </AppText>
          )}
        </>
      }
      trailing={formatClockTime(occurredAtMs)}
    />
  );
}
