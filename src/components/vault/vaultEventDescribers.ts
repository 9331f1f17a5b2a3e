import type { vaultEventSchemas } from '../../store/vault/vaultEvents';
import type { EventDescribers } from '../events/eventDescription';

export const vaultEventDescribers: EventDescribers<typeof vaultEventSchemas> = {
  vaultBackedUp: ({ itemCount }, t) => ({
    icon: 'archive-outline',
    tone: 'safe',
    title: t('vault.events.backedUp'),
    subtitle: t('vault.itemCount', { count: itemCount }),
  }),
  vaultRestored: ({ itemCount }, t) => ({
    icon: 'refresh-outline',
    tone: 'information',
    title: t('vault.events.restored'),
    subtitle: t('vault.itemCount', { count: itemCount }),
  }),
};
