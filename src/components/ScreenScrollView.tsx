import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomClearance } from '../hooks/useBottomClearance';
import { createStyles, spacing } from '../theme';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** A `ScreenFooter` follows and clears the home bar itself. */
  hasFooter?: boolean;
}

/** Scrolling content with gutters, whose last row clears the tab bar or the home bar. */
export function ScreenScrollView({
  hasFooter = false,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const paddingBottom = hasFooter ? spacing.md : bottomClearance;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
}));
