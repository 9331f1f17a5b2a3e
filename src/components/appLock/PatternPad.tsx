import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import PatternDrawing from './PatternDrawing';
import { usePorts } from '../../hooks/usePorts';
import {
  appendSegment,
  DOT_INDEXES,
  GRID_SIZE,
  type GridPoint,
  type Pattern,
} from '../../services/appLock/pattern';

type Props = {
  size: number;
  /** Shown while no line is being dragged. */
  pattern: Pattern;
  isDisabled: boolean;
  onTapDot: (dotIndex: number) => void;
  /** Called when the finger lifts after crossing two dots or more. */
  onDraw: (pattern: Pattern) => void;
};

type Stroke = {
  /** The page position of the pad's top left corner, in dp. */
  origin: { pageX: number; pageY: number };
  touchPoint: GridPoint;
  pattern: Pattern;
};

export default function PatternPad({
  size,
  pattern,
  isDisabled,
  onTapDot,
  onDraw,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const cellSize = size / GRID_SIZE;
  // Several touch events can arrive between two renders, so the handlers read the ref.
  const strokeRef = useRef<Stroke | null>(null);
  const [renderedStroke, setRenderedStroke] = useState<Stroke | null>(null);

  function setStroke(stroke: Stroke | null): void {
    if (stroke !== null && stroke.pattern.length > (strokeRef.current?.pattern.length ?? 0)) {
      haptics.playFeedback('selection');
    }
    strokeRef.current = stroke;
    setRenderedStroke(stroke);
  }

  function startStroke({ nativeEvent }: GestureResponderEvent): boolean {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    const touchPoint = { x: locationX / cellSize, y: locationY / cellSize };
    setStroke({
      origin: { pageX: pageX - locationX, pageY: pageY - locationY },
      touchPoint,
      pattern: appendSegment([], touchPoint, touchPoint),
    });
    // Stops Android's scroll view from taking over a vertical drag.
    return true;
  }

  // On Android, `locationX` becomes relative to another view once the finger leaves the pad.
  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const stroke = strokeRef.current;
    if (stroke !== null) {
      const touchPoint = {
        x: (pageX - stroke.origin.pageX) / cellSize,
        y: (pageY - stroke.origin.pageY) / cellSize,
      };
      const extendedPattern = appendSegment(stroke.pattern, stroke.touchPoint, touchPoint);
      setStroke({ ...stroke, touchPoint, pattern: extendedPattern });
    }
  }

  function finishStroke(event: GestureResponderEvent): void {
    extendStroke(event);
    const drawnPattern = strokeRef.current?.pattern ?? [];
    setStroke(null);
    if (drawnPattern.length > 1) {
      onDraw(drawnPattern);
    } else if (drawnPattern[0] !== undefined) {
      onTapDot(drawnPattern[0]);
    }
  }

  function renderDotButton(dotIndex: number): ReactElement {
    const rowIndex = Math.floor(dotIndex / GRID_SIZE);
    const columnIndex = dotIndex % GRID_SIZE;
    const position = { left: columnIndex * cellSize, top: rowIndex * cellSize };
    const labelKey = pattern.includes(dotIndex) ? 'addedDot' : 'dot';
    return (
      <Pressable
        key={dotIndex}
        role="button"
        aria-label={t(`appLock.pattern.${labelKey}`, { number: dotIndex + 1 })}
        accessibilityHint={t('appLock.pattern.dotHint')}
        disabled={isDisabled}
        style={[styles.dotButton, position, { width: cellSize, height: cellSize }]}
        onPress={() => onTapDot(dotIndex)}
      />
    );
  }

  // A touch on one dot may still be a tap, which must not hide the dots tapped before it.
  const isDragging =
    renderedStroke !== null && (renderedStroke.pattern.length > 1 || pattern.length === 0);
  return (
    <View style={styles.pad}>
      <PatternDrawing
        size={size}
        pattern={isDragging ? renderedStroke.pattern : pattern}
        touchPoint={isDragging ? renderedStroke.touchPoint : null}
      />
      {/* Screen readers and keyboards reach these buttons. Touches reach the surface above them. */}
      {DOT_INDEXES.map(renderDotButton)}
      <View
        testID="patternSurface"
        importantForAccessibility="no"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !isDisabled}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        onResponderRelease={finishStroke}
        onResponderTerminate={() => setStroke(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', userSelect: 'none' },
  dotButton: { position: 'absolute' },
});
