import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from './zoomGeometry';
import { TRANSITION_DURATION_MS } from '../../theme/motion';

type Props<Item> = {
  items: readonly Item[];
  index: number;
  isSwipeEnabled: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (item: Item, viewport: Size) => ReactNode;
};

const SWIPE_ACTIVATION_DISTANCE = 16;
/** A released page is judged by where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.25;
/** The share of the width beyond which a swipe changes the page. */
const PAGE_CHANGE_RATIO = 0.3;
const TIMING = { duration: TRANSITION_DURATION_MS };

export default function Pager<Item extends { id: string }>({
  items,
  index,
  isSwipeEnabled,
  onIndexChange,
  renderPage,
}: Props<Item>): ReactElement {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  // Adjacent pages mount at the first swipe, so that decrypting them does not delay the first page.
  const [hasSwiped, setHasSwiped] = useState(false);
  const position = useSharedValue(index);
  const { width } = viewport;
  const lastIndex = items.length - 1;

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setHasSwiped, true))
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distanceRatio = (translationX + velocityX * PROJECTION_SECONDS) / width;
      const isPageChange = isCompleted && Math.abs(distanceRatio) > PAGE_CHANGE_RATIO;
      const requestedIndex = isPageChange ? index - Math.sign(distanceRatio) : index;
      const nextIndex = Math.min(lastIndex, Math.max(0, requestedIndex));
      position.set(withTiming(nextIndex, TIMING));
      if (nextIndex !== index) {
        scheduleOnRN(onIndexChange, nextIndex);
      }
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  const adjacentPageCount = hasSwiped ? 1 : 0;
  const firstIndex = Math.max(0, index - adjacentPageCount);
  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.track, { width: items.length * width }, trackStyle]}>
          {items.slice(firstIndex, index + adjacentPageCount + 1).map((item, offset) => (
            <View
              key={item.id}
              aria-hidden={firstIndex + offset !== index}
              style={[styles.page, { left: (firstIndex + offset) * width, width }]}
            >
              {renderPage(item, viewport)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
