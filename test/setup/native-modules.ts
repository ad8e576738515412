import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// `Animated` jumps to its end value, so a sliding toast updates no state outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The preset's `measureInWindow` never calls back, and the dropdown opens only once it is measured.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureInWindow.mockImplementation((callback: (...frame: number[]) => void) =>
    callback(0, 0, 320, 52),
  );

// Fonts count as loaded, so icons render at once instead of updating state after a test's `act`.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: () => Promise.resolve(),
  useFonts: () => [true, null],
}));

// @gorhom/bottom-sheet causes both: it passes dependency arrays to Reanimated, and it looks up a
// native view tag, which the test renderer does not have.
const IGNORED_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id!",
];
const printWarning = console.warn;
console.warn = (message: unknown, ...details: unknown[]) => {
  if (IGNORED_WARNINGS.some((prefix) => String(message).startsWith(prefix))) return;
  printWarning(message, ...details);
};
