import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine rejects, which must not affect the action.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
