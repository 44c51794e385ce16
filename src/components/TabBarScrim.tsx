import { useTabBarOffset } from '../hooks/useBottomClearance';
import { type ColorName, sizes, spacing } from '../theme';
import { EdgeScrim } from './EdgeScrim';

/** Fades out the content that scrolls behind the floating tab bar. */
export function TabBarScrim({ color }: { color: ColorName }) {
  const height = useTabBarOffset() + sizes.tabBar + spacing.sm;
  return <EdgeScrim edge="bottom" height={height} color={color} />;
}
