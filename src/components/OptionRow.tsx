import type { ReactElement } from 'react';

import Icon from './Icon';
import RowLayout, { type RowContent } from './RowLayout';
import Touchable from './Touchable';
import { usePalette } from '../hooks/usePalette';

type Props = RowContent & {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
};

export default function OptionRow({
  isSelected,
  onPress,
  isDisabled,
  ...content
}: Props): ReactElement {
  const palette = usePalette();
  const radioMark = isSelected ? (
    <Icon name="checkmark-circle" size={24} color={palette.primary} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={palette.controlOutline} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} isDisabled={isDisabled} onPress={onPress}>
      <RowLayout {...content} control={radioMark} />
    </Touchable>
  );
}
