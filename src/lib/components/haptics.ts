import * as Haptics from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning';

const effects: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a vibrator, where no feedback is the correct outcome.
  effects[kind]().catch(() => undefined);
}
