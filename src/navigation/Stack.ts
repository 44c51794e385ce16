import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * For editors, the camera and viewers. They slide up but remain ordinary stack cards, because iOS
 * presents every screen opened from a native modal as another modal.
 */
export const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** For a screen with an interactive map. From iOS 26, a drag to the right anywhere goes back. */
export const edgeSwipeOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
