import type { PermissionKind } from '../../ports/permissions';
import type { IconName } from '../../theme/icons';

/** The permissions that onboarding explains, in order. Any other is requested by its feature. */
export const EXPLAINED_PERMISSIONS = [
  { kind: 'notifications', icon: 'notifications-outline' },
  { kind: 'microphone', icon: 'mic-outline' },
  { kind: 'camera', icon: 'camera-outline' },
  { kind: 'overlay', icon: 'layers-outline' },
  { kind: 'deviceAdmin', icon: 'shield-checkmark-outline' },
  { kind: 'sms', icon: 'chatbubble-ellipses-outline' },
  { kind: 'accessibility', icon: 'accessibility-outline' },
  { kind: 'usageAccess', icon: 'stats-chart-outline' },
] as const satisfies { kind: PermissionKind; icon: IconName }[];

export type ExplainedPermissionKind = (typeof EXPLAINED_PERMISSIONS)[number]['kind'];
