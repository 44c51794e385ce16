import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, durationsMs, sizes, spacing } from '../theme';
import { Banner } from './Banner';
import { PointsBadge } from './PointsBadge';
import { hideToast, type Toast, useToastStore } from './toast';

const DISPLAY_DURATION_MS = 4000;
const ACTION_DISPLAY_DURATION_MS = 8000;
const KIND_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

function ToastView({ toast }: { toast: Toast }) {
  const { message, kind = 'success', points, action } = toast;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearanceHeight = useToastStore(({ clearances }) =>
    Math.max(insets.bottom, ...clearances.map(({ height }) => height)),
  );
  // With large text, Explore's card leaves no room above it.
  const bottom = Math.min(clearanceHeight + spacing.sm, useWindowDimensions().height / 2);
  useAnnouncement(points ? `${message} ${t('points', { count: points })}` : message);

  useEffect(() => {
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
    const timeout = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.container, !action && styles.passive, { bottom }]}>
      <Animated.View role="status" entering={FadeInDown.duration(durationsMs.slow)}>
        <Pressable accessible={false} onPress={hideToast}>
          <Banner
            message={message}
            tone={kind === 'error' ? 'danger' : 'inverse'}
            icon={KIND_ICONS[kind]}
            trailing={points ? <PointsBadge points={points} isSigned size="small" /> : null}
            action={action && { label: action.label, onPress: runAction }}
            style={styles.banner}
          />
        </Pressable>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) {
    return null;
  }
  // iOS presents native-stack modals above the React root view.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <ToastView toast={toast} />
      </FullWindowOverlay>
    );
  }
  return <ToastView toast={toast} />;
}

const useStyles = createStyles(({ shadows }) => ({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  // The controls under a toast without an action stay pressable. A press closes any other toast.
  passive: { pointerEvents: 'none' },
  banner: { minHeight: sizes.control, boxShadow: shadows.floating },
}));
