import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver speak `message` after its current speech. iOS has no live regions. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
