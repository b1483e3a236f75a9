import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '@/platform/haptics';

const FEEDBACK_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  // Heavy, to be felt through gloves.
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback(kind) {
    // A device without a vibration motor must not fail the action that asked for feedback.
    FEEDBACK_FUNCTIONS[kind]().catch(() => undefined);
  },
};
