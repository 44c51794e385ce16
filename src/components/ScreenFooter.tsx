import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '../hooks/useToastClearance';
import { createStyles, spacing } from '../theme';

interface ScreenFooterProps {
  children: ReactNode;
  /** Puts the buttons side by side, or stacks them if their labels do not fit. Give each `flexGrow`. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The screen's main actions, above the home bar. */
export function ScreenFooter({ children, isRow = false, style }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const handleLayout = useToastClearance();
  return (
    <View
      onLayout={handleLayout}
      style={[styles.footer, isRow && styles.row, { paddingBottom }, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
}));
