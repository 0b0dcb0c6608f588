import type { Tracker } from '@/services/tracker';

import { ArTracking } from '../../modules/ar-tracking';

export const tracker: Tracker = {
  isSupported: () => ArTracking.isSupported(),
  getCameraPermission: async () => ArTracking.getCameraPermission(),
  requestCameraPermission: () => ArTracking.requestCameraPermission(),
  startSession: () => ArTracking.startSession(),
  stopSession: () => ArTracking.stopSession(),
  measureDepth: ({ x, y }) => ArTracking.measureDepth(x, y),

  addSampleListener(listener) {
    const subscription = ArTracking.addListener('sample', (sample) =>
      listener({ ...sample, limitedReason: sample.limitedReason ?? null }),
    );
    return () => subscription.remove();
  },

  addSessionListener(listener) {
    const subscriptions = [
      ArTracking.addListener('sessionInterrupted', () => listener({ type: 'interrupted' })),
      ArTracking.addListener('sessionResumed', () => listener({ type: 'resumed' })),
      ArTracking.addListener('sessionFailed', ({ message }) => listener({ type: 'failed', message })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
