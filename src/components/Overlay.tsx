import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A full-screen layer above every navigator. */
export function Overlay({ onRequestClose, children }: OverlayProps) {
  const content = (
    <GestureHandlerRootView
      // FullWindowOverlay ignores the order of its children, so this view must not be flattened.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </GestureHandlerRootView>
  );
  // An iOS Modal is a view controller: while it closes, no other modal or picker can open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
