import { StyleSheet, View } from 'react-native';

import { useDoubleTapStore } from './doubleTap';

/** Receives the touches that `blockSecondTap` blocks. Render it last in each window. */
export function DoubleTapBlocker() {
  const isBlockingTouches = useDoubleTapStore((state) => state.isBlockingTouches);
  if (!isBlockingTouches) {
    return null;
  }
  // A flattened view would receive no touches.
  return <View testID="double-tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
