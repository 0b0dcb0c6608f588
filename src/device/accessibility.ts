import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from '@/services/accessibility';

export const accessibility: AccessibilityService = {
  async getPreferences() {
    const [reduceMotion, reduceTransparency] = await Promise.all([
      AccessibilityInfo.isReduceMotionEnabled(),
      AccessibilityInfo.isReduceTransparencyEnabled(),
    ]);
    return { reduceMotion, reduceTransparency };
  },

  addPreferencesListener(listener) {
    const subscriptions = [
      AccessibilityInfo.addEventListener('reduceMotionChanged', (reduceMotion) => listener({ reduceMotion })),
      AccessibilityInfo.addEventListener('reduceTransparencyChanged', (reduceTransparency) =>
        listener({ reduceTransparency }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
