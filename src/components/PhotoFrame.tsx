import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii } from '../theme';

interface PhotoFrameProps {
  /** An image that fills its parent. */
  children: ReactNode;
  borderWidth?: number;
  radius?: number;
  tiltDegrees?: number;
  /** Must give the frame its size. */
  style?: StyleProp<ViewStyle>;
}

/** The white border and shadow that make a photo look like a sticker. */
export function PhotoFrame({
  children,
  borderWidth = 4,
  radius = radii.card,
  tiltDegrees = 0,
  style,
}: PhotoFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        {
          padding: borderWidth,
          borderRadius: radius,
          transform: [{ rotate: `${tiltDegrees}deg` }],
        },
        style,
      ]}
    >
      <View style={[styles.content, { borderRadius: radius - borderWidth }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { backgroundColor: colors.photoBorder, boxShadow: shadows.floating },
  content: { flex: 1, overflow: 'hidden' },
}));
