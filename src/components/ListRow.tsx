import type { ReactElement, ReactNode } from 'react';

import Icon from './Icon';
import RowLayout, { type RowContent } from './RowLayout';
import Touchable from './Touchable';
import { usePalette } from '../hooks/usePalette';

type Props = RowContent & {
  /** Makes the whole row one button, so `trailing` must then hold no control. */
  onPress?: () => void;
  /** A button at the end of a row without `onPress`. */
  control?: ReactNode;
};

export default function ListRow({ onPress, ...content }: Props): ReactElement {
  const palette = usePalette();
  if (!onPress) {
    return <RowLayout {...content} />;
  }
  return (
    <Touchable onPress={onPress}>
      <RowLayout
        {...content}
        control={<Icon name="chevron-forward" size={18} color={palette.mutedText} />}
      />
    </Touchable>
  );
}
