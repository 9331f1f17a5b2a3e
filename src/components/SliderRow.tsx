import Slider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import ProgressBar from './ProgressBar';
import { usePalette } from '../hooks/usePalette';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../theme/spacing';

type Props = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called when the thumb is released, not during the drag. */
  onChange: (value: number) => void;
};

export default function SliderRow({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
}: Props): ReactElement {
  const palette = usePalette();
  const isDragging = useRef(false);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const displayedValue = draggedValue ?? value;

  function startDrag(): void {
    isDragging.current = true;
  }

  function updateValue(nextValue: number): void {
    if (isDragging.current) {
      setDraggedValue(nextValue);
    } else {
      // A screen reader or a keyboard changes the value without a drag.
      onChange(nextValue);
    }
  }

  function finishDrag(finalValue: number): void {
    isDragging.current = false;
    setDraggedValue(null);
    onChange(finalValue);
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="smallBody" isBold>
          {formatValue(displayedValue)}
        </AppText>
      </View>
      <View style={styles.control}>
        {/* The thickness of the native track is fixed, so it is transparent over this bar. */}
        <View aria-hidden style={styles.track}>
          <ProgressBar
            label={formatValue(displayedValue)}
            progress={(displayedValue - minimum) / (maximum - minimum)}
          />
        </View>
        <Slider
          accessible
          role="slider"
          accessibilityLabel={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={displayedValue}
          aria-valuetext={formatValue(displayedValue)}
          // The native view does not translate `aria-*` props as `View` does.
          accessibilityValue={{ text: formatValue(displayedValue) }}
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          tapToSeek
          thumbSize={18}
          thumbTintColor={palette.primary}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onSlidingStart={startDrag}
          onValueChange={updateValue}
          onSlidingComplete={finishDrag}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.tiny },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  control: { justifyContent: 'center', marginVertical: -6 },
  track: { position: 'absolute', left: 0, right: 0 },
  slider: { height: MIN_TOUCH_TARGET_SIZE, marginHorizontal: -spacing.small },
});
