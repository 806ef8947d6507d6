import { Platform } from 'react-native';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning';

const effects: Record<HapticKind, () => Promise<void>> = {
  // On Android, `selectionAsync` runs the vibrator even when the user has turned touch feedback off.
  selection: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a vibrator, where no feedback is the correct outcome.
  effects[kind]().catch(() => undefined);
}
