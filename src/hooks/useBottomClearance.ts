import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** The gap between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.gutter);
}

/** The bottom padding that keeps content above the tab bar on a tab, or the home bar elsewhere. */
export function useBottomClearance(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  return (isInTab ? tabBarOffset + sizes.tabBar : insets.bottom) + spacing.lg;
}
