import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export type HapticEvent = 'lift' | 'hover' | 'drop' | 'refusal';

export interface Haptics {
  playFeedback(event: HapticEvent): void;
}

const FEEDBACK_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  hover: () => selectionAsync(),
  drop: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playFeedback(event) {
    // A device without a vibration motor rejects; the gesture works without feedback.
    FEEDBACK_PLAYERS[event]().catch(() => undefined);
  },
};
