import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp } from 'remeda';

import { announceMessage } from '@/components/announceMessage';
import { useServices, useStores } from '@/shell/appContext';

import type { Size } from '../layout/trackingLayout';
import { describeFocusResult, FocusReticle, type FocusRequest } from './FocusReticle';

const RETICLE_DURATION_MS = 2500;
const UNIT_RANGE = { min: 0, max: 1 };

/** Tap to focus and pinch to zoom, over a picture of the given size. */
export const FocusSurface = observer(function FocusSurface({ width, height }: Size) {
  const { haptics } = useServices();
  const { connection, lens, preview, settings } = useStores();
  const [request, setRequest] = useState<FocusRequest | null>(null);
  const showsBlender = preview.phoneCameraReason === null;
  const isEnabled = connection.playback === null;

  useEffect(() => {
    if (!request?.result) return;
    const timer = setTimeout(() => setRequest(null), RETICLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [request]);

  async function focusOnPoint(x: number, y: number): Promise<void> {
    const point = { x: clamp(x / width, UNIT_RANGE), y: clamp(y / height, UNIT_RANGE) };
    haptics.playFeedback('selection');
    setRequest({ point, result: null });
    const result = await (showsBlender ? lens.focusOnScenePoint(point) : lens.focusOnPhonePoint(point));
    setRequest((latestRequest) => (latestRequest?.point === point ? { point, result } : latestRequest));
    // The store reports a failure in a toast, which is announced.
    if (result.status !== 'failed') announceMessage(describeFocusResult(result));
  }

  const tapGesture = useTapGesture({
    testID: 'focus-tap',
    enabled: isEnabled,
    runOnJS: true,
    maxDistance: 16,
    onActivate: ({ x, y }) => void focusOnPoint(x, y),
  });
  const pinchGesture = usePinchGesture({
    testID: 'zoom-pinch',
    enabled: isEnabled,
    runOnJS: true,
    onUpdate: ({ scaleChange }) => settings.setNumber('focalLengthMm', settings.values.focalLengthMm * scaleChange),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pinchGesture, tapGesture)}>
      <View
        accessible
        role="img"
        accessibilityLabel={showsBlender ? 'Blender preview' : 'Phone camera preview'}
        accessibilityHint={isEnabled ? 'Double-tap to focus on the center' : undefined}
        onAccessibilityTap={isEnabled ? () => void focusOnPoint(width / 2, height / 2) : undefined}
        style={StyleSheet.absoluteFill}
      >
        {request && (
          <FocusReticle key={`${request.point.x},${request.point.y}`} {...request} frameSize={{ width, height }} />
        )}
      </View>
    </GestureDetector>
  );
});
