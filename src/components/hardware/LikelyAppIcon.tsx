import type { ReactElement } from 'react';

import AppIcon from '../AppIcon';
import IconTile from '../IconTile';

type Props = {
  /** Null for an unknown app. */
  packageName: string | null;
  label: string;
};

export default function LikelyAppIcon({ packageName, label }: Props): ReactElement {
  if (packageName === null) {
    return <IconTile icon="help-outline" />;
  }
  return <AppIcon packageName={packageName} label={label} />;
}
