import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import RowLayout, { type RowContent } from './RowLayout';
import Toggle from './Toggle';
import ToggleTrack from './ToggleTrack';
import Touchable from './Touchable';

type Props = RowContent & {
  /** A second control before the switch. Without one, the whole row is the switch. */
  accessory?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export default function SwitchRow({
  accessory,
  value,
  onValueChange,
  isDisabled,
  ...content
}: Props): ReactElement {
  if (accessory) {
    const controls = (
      <View style={styles.controls}>
        <View>{accessory}</View>
        <Toggle
          label={content.title}
          value={value}
          onValueChange={onValueChange}
          isDisabled={isDisabled}
        />
      </View>
    );
    return <RowLayout {...content} control={controls} />;
  }
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={typeof content.subtitle === 'string' ? content.subtitle : undefined}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <RowLayout {...content} control={<ToggleTrack isOn={value} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -8 },
});
