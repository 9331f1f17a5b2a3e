import type { linkEventSchemas } from '../../store/links/linkEvents';
import type { EventDescribers } from '../events/eventDescription';

export const linkEventDescribers: EventDescribers<typeof linkEventSchemas> = {
  linkBlocked: ({ rule, host }, t) => ({
    icon: 'link-outline',
    tone: 'dangerous',
    title: t('links.event.title'),
    subtitle: t('links.event.detail', { reason: t(`links.threats.${rule}.name`), host }),
  }),
};
