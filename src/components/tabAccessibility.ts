import { type AccessibilityProps, Platform } from 'react-native';

import { i18n } from '../i18n';

export interface TabState {
  index: number;
  tabCount: number;
  isSelected: boolean;
}

export function getTabAccessibilityProps({
  index,
  tabCount,
  isSelected,
}: TabState): AccessibilityProps {
  return {
    role: 'tab',
    'aria-selected': isSelected,
    // iOS has no trait for this role, so VoiceOver would read the tab as plain text.
    'aria-valuetext':
      Platform.OS === 'ios' ? i18n.t('tabPosition', { number: index + 1, tabCount }) : undefined,
  };
}
