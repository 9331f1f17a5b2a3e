import type { ReactElement } from 'react';

import ToggleTrack, { TRACK_HEIGHT } from './ToggleTrack';
import TouchTarget from './TouchTarget';

type Props = {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export default function Toggle({ label, value, onValueChange, isDisabled }: Props): ReactElement {
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={value}
      visibleHeight={TRACK_HEIGHT}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ToggleTrack isOn={value} />
    </TouchTarget>
  );
}
