import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { addToastClearance } from '../components/toast';

/**
 * Keeps toasts above a view while its screen is focused. Returns the view's `onLayout`.
 * `bottomOffset` is the distance from the view to the bottom of the window.
 */
export function useToastClearance(bottomOffset = 0): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => addToastClearance(bottomOffset + height), [bottomOffset, height]),
  );
  return (event) => setHeight(event.nativeEvent.layout.height);
}
