import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampToViewport,
  INITIAL_ZOOM,
  MIN_SCALE,
  scaleAround,
  type Size,
  type Zoom,
} from './zoomGeometry';
import { TRANSITION_DURATION_MS } from '../../theme/motion';

type Props = {
  uri: string;
  label: string;
  viewport: Size;
  zoom: Zoom;
  /** Called when a gesture ends. During the gesture the image moves on the UI thread. */
  onZoomChange: (zoom: Zoom) => void;
  onError: () => void;
};

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;

export default function ZoomableImage({
  uri,
  label,
  viewport,
  zoom,
  onZoomChange,
  onError,
}: Props): ReactElement {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const displayedZoom = useSharedValue({ ...zoom });
  const isZoomed = zoom.scale > MIN_SCALE;
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  useEffect(() => {
    const targetZoom = clampToViewport(zoom, imageSize ?? viewport, viewport);
    displayedZoom.set(withTiming(targetZoom, { duration: TRANSITION_DURATION_MS }));
  }, [displayedZoom, imageSize, viewport, zoom]);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      const currentZoom = displayedZoom.get();
      const focus = { x: focalX - center.x, y: focalY - center.y };
      displayedZoom.set(scaleAround(currentZoom, currentZoom.scale * scaleChange, focus));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, { ...displayedZoom.get() }));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = displayedZoom.get();
      displayedZoom.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(() => scheduleOnRN(onZoomChange, { ...displayedZoom.get() }));

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const focus = { x: x - center.x, y: y - center.y };
      onZoomChange(isZoomed ? INITIAL_ZOOM : scaleAround(INITIAL_ZOOM, DOUBLE_TAP_SCALE, focus));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = displayedZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View accessible role="img" aria-label={label} style={[styles.fill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="none"
            // Decoding at the viewport's size saves memory, but loses the detail that zoom reveals.
            allowDownscaling={!isZoomed}
            contentFit="contain"
            onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
});
