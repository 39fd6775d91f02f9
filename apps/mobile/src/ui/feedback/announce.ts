import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader, if one is running. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
