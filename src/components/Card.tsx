import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** Removes the padding and clips the content, for photos, maps and rows. */
  isFlush?: boolean;
  onPress?(): void;
  /** For a pressable card. Without it, a screen reader reads the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isFlush = false, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: 14 },
  flush: { overflow: 'hidden' },
}));
