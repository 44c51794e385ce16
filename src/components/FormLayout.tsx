import { type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { ScreenFooter } from './ScreenFooter';

/** Room under the focused input for one line of its error. */
const ERROR_CLEARANCE = 44;

interface FormLayoutProps {
  children: ReactNode;
  /** The submit button, which stays above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The body of a form screen: it scrolls the focused field above the keyboard and the footer. */
export function FormLayout({ children, footer, scrollRef }: FormLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home bar, so the footer drops the padding that it keeps for it.
  const homeBarPadding = Math.max(insets.bottom - spacing.md, 0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - homeBarPadding + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: homeBarPadding }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter style={styles.footer}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { backgroundColor: colors.background },
}));
