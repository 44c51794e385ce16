import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { blockSecondTap } from './doubleTap';
import { DoubleTapBlocker } from './DoubleTapBlocker';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A full-screen layer above every navigator, hidden while a link's screen covers its own. */
export function Overlay({ onRequestClose, children }: OverlayProps) {
  const isFocused = useIsFocused();
  // A covered screen can open one too, to confirm its own removal from the stack.
  const [wasOpenedInFocus] = useState(isFocused);
  useLayoutEffect(blockSecondTap, []);
  if (wasOpenedInFocus && !isFocused) {
    return null;
  }

  const content = (
    <GestureHandlerRootView
      // FullWindowOverlay ignores the order of its children, so this view must not be flattened.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
      <DoubleTapBlocker />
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
