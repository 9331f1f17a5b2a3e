import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RatedCapacitySheet from './RatedCapacitySheet';
import { useAppSelector } from '../../hooks/useAppStore';
import type { BatterySettings } from '../../ports/batterySettings';
import { selectBatteryHealth } from '../../store/battery/batterySelectors';
import { selectRatedCapacityMah } from '../../store/battery/batterySlice';
import { formatDecimal } from '../../utils/formatDecimal';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';
import Toast from '../Toast';

type Props = { batterySettings: BatterySettings; hasChargeCounter: boolean };

const CAPACITY_STEP_MAH = 50;

export default function BatteryDetails({ batterySettings, hasChargeCounter }: Props): ReactElement {
  const { t } = useTranslation();
  const health = useAppSelector(selectBatteryHealth);
  const ratedCapacityMah = useAppSelector(selectRatedCapacityMah);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [toastMessage, setToastMessage] = useState<string | null>(null);

  function describeHealth(): string {
    if (health === null) {
      return t('battery.health.details.measuring');
    }
    const roundedMah = Math.round(health.capacityMah / CAPACITY_STEP_MAH) * CAPACITY_STEP_MAH;
    const capacity = formatDecimal(roundedMah);
    return ratedCapacityMah === null
      ? t('battery.health.details.peak', { capacity })
      : t('battery.health.details.rated', {
          capacity,
          ratedCapacity: formatDecimal(ratedCapacityMah),
        });
  }

  function openUsageSummary(): void {
    batterySettings.openUsageSummary().catch(() => setToastMessage(t('battery.usage.failed')));
  }

  return (
    <>
      <SectionHeading title={t('battery.detailsTitle')} />
      <ListGroup>
        <ListRow
          icon="apps-outline"
          title={t('battery.usage.title')}
          subtitle={t('battery.usage.subtitle')}
          onPress={openUsageSummary}
        />
        {hasChargeCounter && (
          <ListRow
            icon="heart-outline"
            title={t('battery.health.title')}
            subtitle={describeHealth()}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      {isSheetVisible && <RatedCapacitySheet onClose={() => setIsSheetVisible(false)} />}
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </>
  );
}
