import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatteryReading } from './useBatteryReading';
import type { BatteryReading } from '../../ports/batterySource';
import ListRow from '../ListRow';

function describeReading(reading: BatteryReading, t: TFunction): string {
  const { levelPercent: percent, temperatureCelsius } = reading;
  return temperatureCelsius === null
    ? t('battery.percent', { percent })
    : t('battery.levelAndTemperature', { percent, temperature: Math.round(temperatureCelsius) });
}

export default function BatteryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = useBatteryReading();
  return (
    <ListRow
      icon={reading?.isCharging ? 'battery-charging-outline' : 'battery-half-outline'}
      title={t('battery.title')}
      subtitle={reading ? describeReading(reading, t) : t('battery.summary')}
      onPress={() => navigation.navigate('Battery')}
    />
  );
}
