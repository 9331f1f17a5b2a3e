import type { CourseId } from '../../services/courses/catalog';
import type { IconName } from '../../theme/icons';

export const COURSE_ICONS: Record<CourseId, IconName> = {
  scams: 'chatbubble-ellipses-outline',
  passwords: 'key-outline',
  theft: 'phone-portrait-outline',
  stalkerware: 'eye-off-outline',
  permissions: 'options-outline',
  wifi: 'wifi-outline',
};
