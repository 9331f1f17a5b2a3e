import type { appLockEventSchemas } from '../../store/appLock/appLockEvents';
import type { EventDescribers } from '../events/eventDescription';

export const appLockEventDescribers: EventDescribers<typeof appLockEventSchemas> = {
  lockServiceStopped: (_detail, t) => ({
    icon: 'lock-open-outline',
    tone: 'dangerous',
    title: t('appLock.events.serviceStopped'),
    subtitle: t('appLock.events.serviceStoppedDetail'),
  }),
  lockOverlayDenied: (_detail, t) => ({
    icon: 'key-outline',
    tone: 'unknown',
    title: t('appLock.events.overlayDenied'),
    subtitle: t('appLock.events.overlayDeniedDetail'),
  }),
  guardAdminDeactivated: (_detail, t) => ({
    icon: 'shield-outline',
    tone: 'unknown',
    title: t('appLock.events.adminDeactivated'),
    subtitle: t('appLock.events.adminDeactivatedDetail'),
  }),
  protectedAppRemoved: ({ label }, t) => ({
    icon: 'trash-bin-outline',
    tone: 'unknown',
    title: t('appLock.events.appRemoved', { label }),
    subtitle: t('appLock.events.appRemovedDetail'),
  }),
};
