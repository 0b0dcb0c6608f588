import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '@/services/haptics';

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: impactAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  playFeedback(feedback) {
    void FEEDBACK_FUNCTIONS[feedback]();
  },
};
