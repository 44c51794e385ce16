import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme';

interface ScreenProps {
  children: ReactNode;
  /** Lets a map or a photo extend under the status bar. */
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A screen's root. It clears the status bar; `ScreenScrollView` or `ScreenFooter` clears the bottom. */
export function Screen({ children, isFullBleed = false, style }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
