import type { TimeRange } from '../../services/time/timeRange';
import type { batteryEventSchemas } from '../../store/battery/batteryEvents';
import { formatDecimal } from '../../utils/formatDecimal';
import type { EventDescribers } from '../events/eventDescription';

const NIGHT_END_HOUR = 6;

function isOvernight({ startMs, endMs }: TimeRange): boolean {
  return new Date((startMs + endMs) / 2).getHours() < NIGHT_END_HOUR;
}

export const batteryEventDescribers: EventDescribers<typeof batteryEventSchemas> = {
  batteryDrain: (alert, t) => ({
    icon: 'trending-down-outline',
    tone: 'unknown',
    title: t(isOvernight(alert) ? 'battery.drainAlert.overnightTitle' : 'battery.drainAlert.title'),
    subtitle: t('battery.drainAlert.detail', {
      rate: formatDecimal(alert.percentPerHour),
      baselineRate: formatDecimal(alert.baselinePercentPerHour),
    }),
  }),
  batteryOverheated: ({ temperatureCelsius, isCharging }, t) => ({
    icon: 'thermometer-outline',
    tone: 'dangerous',
    title: t('battery.overheatAlert.title', { temperature: formatDecimal(temperatureCelsius) }),
    subtitle: t(`battery.overheatAlert.${isCharging ? 'charging' : 'discharging'}.detail`),
  }),
};
