import Ionicons from '@expo/vector-icons/Ionicons';
import { cleanup } from '@testing-library/react-native/pure';

// The library ships its own Jest double for its native part.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's own Jest double runs worklets on the JavaScript thread.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// FlashList renders no rows until it has measured itself. Its jestSetup.js supplies sizes through
// this module, but in 2.0.2 it also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 64 }),
  };
});

// An icon whose font is not loaded yet would update its state outside `act`.
beforeAll(() => Ionicons.loadFont());

// The library's own cleanup yields first, which lets pending timers update state outside `act`.
afterEach(() => cleanup());
