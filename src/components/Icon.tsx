import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '../hooks/usePalette';
import type { IconName } from '../theme/icons';

type Props = { name: IconName; size?: number; color?: string };

/** Hidden from screen readers: the text or control around it carries the meaning. */
export default function Icon({ name, size = 20, color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
