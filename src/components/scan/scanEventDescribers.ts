import type { scanEventSchemas } from '../../store/scan/scanEvents';
import type { EventDescribers } from '../events/eventDescription';

export const scanEventDescribers: EventDescribers<typeof scanEventSchemas> = {
  dangerousAppsFound: ({ appCount }, t) => ({
    icon: 'alert-circle-outline',
    tone: 'dangerous',
    title: t('scan.events.dangerousApps', { count: appCount }),
    subtitle: t('scan.events.openScan'),
  }),
  suspiciousAppsFound: ({ appCount }, t) => ({
    icon: 'help-circle-outline',
    tone: 'unknown',
    title: t('scan.events.suspiciousApps', { count: appCount }),
    subtitle: t('scan.events.openScan'),
  }),
  rootDetected: (_detail, t) => ({
    icon: 'hardware-chip-outline',
    tone: 'dangerous',
    title: t('scan.root.rooted'),
    subtitle: t('scan.events.openScan'),
  }),
  unsafeWifiDetected: ({ ssid, isPossibleSpoof }, t) => ({
    icon: 'wifi',
    tone: 'dangerous',
    title: t(`scan.wifi.outcomes.${isPossibleSpoof ? 'possibleSpoof' : 'insecure'}.title`),
    subtitle: ssid ?? t('scan.events.openScan'),
  }),
};
