import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const { configureReanimatedLogger, isSharedValue, LayoutAnimationConfig, makeMutable } =
    jest.requireActual('react-native-reanimated');
  // The mock runs worklets during render, which strict mode reports as misuse.
  configureReanimatedLogger({ strict: false });
  return {
    ...require('react-native-reanimated/mock'),
    // The library's mock omits these, or has no shared value behind `makeMutable`.
    isSharedValue,
    isWorkletFunction: () => false,
    LayoutAnimationConfig,
    makeMutable,
    useFrameCallback: () => ({ setActive: () => {} }),
    useReducedMotion: () => false,
    // The library's mock returns a new object on each render.
    useAnimatedRef: () => require('react').useRef(null),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's mock omits this hook.
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView,
}));
