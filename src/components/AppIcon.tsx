import { useEffect, useState, type ReactElement } from 'react';
import { Image } from 'react-native';

import IconTile from './IconTile';
import { usePorts } from '../hooks/usePorts';
import { logError } from '../utils/logError';

type Props = { packageName: string; label: string; size?: number };

const DEFAULT_SIZE = 42;
const RADIUS_RATIO = 12 / DEFAULT_SIZE;

/** An installed app's icon. A neutral tile stands in while it loads and after the app is removed. */
export default function AppIcon({ packageName, label, size = DEFAULT_SIZE }: Props): ReactElement {
  const { packageInventory } = usePorts();
  const [icon, setIcon] = useState<{ packageName: string; uri: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    packageInventory?.getIconUri(packageName).then((uri) => {
      if (isCurrent && uri !== null) {
        setIcon({ packageName, uri });
      }
    }, logError);
    return () => {
      isCurrent = false;
    };
  }, [packageInventory, packageName]);

  // A recycled list row still holds the previous app's icon.
  if (icon?.packageName !== packageName) {
    return <IconTile icon="cube-outline" size={size} />;
  }
  const shape = { width: size, height: size, borderRadius: Math.round(size * RADIUS_RATIO) };
  // Hidden from screen readers, which read the same label from the text beside it.
  return <Image source={{ uri: icon.uri }} accessibilityLabel={label} aria-hidden style={shape} />;
}
