import { useWindowDimensions } from 'react-native';

const MAX_RINGS_SIZE = 210;
const WINDOW_HEIGHT_RATIO = 0.3;

/** Returns a diameter in dp that leaves the main button in view on a short display. */
export function useRingsSize(): number {
  return Math.min(MAX_RINGS_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}
