import { AccessibilityInfo } from 'react-native';

/** Unless it is queued, VoiceOver drops a message for the next one or for a new screen's title. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
