import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme';
import { EdgeScrim } from './EdgeScrim';

const FADE_HEIGHT = 32;

/** A fade from the top of the screen that keeps the status bar legible on a photo or a map. */
export function StatusBarScrim({ color, opacity }: { color: ColorName; opacity: number }) {
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  return <EdgeScrim edge="top" height={height} color={color} opacity={opacity} />;
}
