import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, spacing, timings } from '../theme';
import { Headline } from './Headline';
import { Overlay } from './Overlay';
import { Text } from './Text';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetProps {
  isOpen: boolean;
  /** Called by the backdrop, a downward drag and Android's back button. */
  onClose(): void;
  title?: string;
  caption?: string;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

/** A modal bottom sheet as high as its content, which scrolls when it has to. */
export function Sheet(props: SheetProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? <MountedSheet {...props} setIsMounted={setIsMounted} /> : null;
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  caption,
  children,
  footer,
  setIsMounted,
}: SheetProps & { setIsMounted(isMounted: boolean): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  // A keyboard left open by the screen below would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    openProgress.set(
      withTiming(isOpen ? 1 : 0, timings.slow, (isFinished) => {
        if (isFinished && !isOpen) {
          scheduleOnRN(setIsMounted, false);
        }
      }),
    );
  }, [isOpen, openProgress, setIsMounted]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, timings.slow));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openProgress.get()) * 100}%` }],
  }));
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Overlay onRequestClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.layout, !isOpen && styles.closing]}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={() => onClose()}
          style={[styles.closeArea, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View style={[styles.shrinking, slideStyle]}>
          <Animated.View
            role="dialog"
            aria-label={title}
            style={[
              styles.panel,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title !== undefined && (
                  <Headline variant="title" numberOfLines={3}>
                    {title}
                  </Headline>
                )}
                {caption !== undefined && <Text variant="caption">{caption}</Text>}
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  layout: { flex: 1 },
  // A second tap during the closing animation must not repeat the action.
  closing: { pointerEvents: 'none' },
  closeArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  shrinking: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: 2, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handle: {
    width: 42,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
}));
