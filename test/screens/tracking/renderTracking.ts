import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { TrackerSample } from '@/services/tracker';

import { SAMPLE_INTERVAL_SECONDS } from '../../fakes/fakeTracker';
import { advanceTime, renderConnectedApp, runAction, type RenderedApp } from '../renderApp';

export const LANDSCAPE_METRICS = {
  frame: { x: 0, y: 0, width: 852, height: 393 },
  insets: { top: 0, right: 59, bottom: 21, left: 59 },
};

/** Emits samples at 60 Hz. `getSample` receives the elapsed fraction of `durationSeconds`. */
export async function streamSamples(
  { services }: RenderedApp,
  durationSeconds = 0.1,
  getSample: (fraction: number) => Partial<TrackerSample> = () => ({}),
) {
  const sampleCount = Math.round(durationSeconds / SAMPLE_INTERVAL_SECONDS);
  await act(async () => {
    for (let index = 1; index <= sampleCount; index++) {
      services.tracker.emitSample(getSample(index / sampleCount));
      await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_SECONDS * 1000);
    }
  });
}

/** Opens Tracking in landscape, with the link live and the phone at rest. */
export async function renderTracking(options?: Parameters<typeof renderConnectedApp>[0]) {
  const app = await renderConnectedApp({ metrics: LANDSCAPE_METRICS, ...options });
  await streamSamples(app);
  return app;
}

export function getLatestPose({ addon }: RenderedApp) {
  return addon.getMessages('pose').at(-1);
}

/** Leaves the finger down, and returns the controller that lifts it. */
export async function startGesture(testId: string, startEvent = {}, updateEvents = []) {
  const gesture = createGestureController(testId);
  await runAction(() => {
    gesture.begin(startEvent);
    gesture.activate(startEvent);
    for (const event of updateEvents) gesture.update(event);
  });
  return gesture;
}

export async function performGesture(...parameters: Parameters<typeof startGesture>) {
  const gesture = await startGesture(...parameters);
  await runAction(() => gesture.end());
}

export function tapPreview(point = { x: 300, y: 200 }) {
  return performGesture('focus-tap', point);
}

/** Does what a VoiceOver swipe or custom action does. */
export async function performAccessibilityAction(label: string, actionName: string) {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
