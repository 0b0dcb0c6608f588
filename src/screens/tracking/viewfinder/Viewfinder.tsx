import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

import { useServices, useStores } from '@/shell/appContext';
import { colors } from '@/theme';

import { fitRect, useTrackingLayout } from '../layout/trackingLayout';
import { useOverlays } from '../overlayState';
import { useTransitionStyle } from '../useTransitionStyle';
import { BlenderFrame } from './BlenderFrame';
import { FocusSurface } from './FocusSurface';
import { Guides } from './Guides';
import { Horizon } from './Horizon';

/** Returns the transform that shows a view laid out at `source` at `target`, which has the same aspect ratio. */
function getTransform(source: Rect, target: Rect) {
  return [
    { translateX: target.x + target.width / 2 - (source.x + source.width / 2) },
    { translateY: target.y + target.height / 2 - (source.y + source.height / 2) },
    { scale: target.width / source.width },
  ];
}

/** iOS does not publish the radius. On a phone with a home bar, it is close to the inset at the Dynamic Island. */
function estimateScreenCornerRadius({ top, left, bottom }: EdgeInsets): number {
  return bottom > 0 ? Math.max(top, left) : 0;
}

/** The picture, and everything that is drawn in its coordinates. */
export const Viewfinder = observer(function Viewfinder() {
  const { CameraView } = useServices();
  const { connection, poses, preview, recording, settings } = useStores();
  const { panel } = useOverlays();
  const { screen, insets, frameBounds, frameCenterY, boundsAbovePanel } = useTrackingLayout();
  const transitionStyle = useTransitionStyle(['transform']);

  const renderAspectRatio = preview.phoneCameraReason === null ? preview.aspectRatio : null;
  const frame = renderAspectRatio ? fitRect(renderAspectRatio, frameBounds, frameCenterY) : screen;
  const displayedFrame = renderAspectRatio && panel ? fitRect(renderAspectRatio, boundsAbovePanel) : frame;
  const { x: left, y: top, width, height } = frame;
  const borderRadius = renderAspectRatio ? 0 : estimateScreenCornerRadius(insets);
  return (
    <Animated.View
      testID="viewfinder"
      style={[
        styles.frame,
        { left, top, width, height, transform: getTransform(frame, displayedFrame) },
        transitionStyle,
      ]}
    >
      {renderAspectRatio ? <BlenderFrame /> : <CameraView style={StyleSheet.absoluteFill} />}
      <View aria-hidden style={styles.overlay}>
        <Guides width={width} height={height} lineWidth={width / displayedFrame.width} />
        {settings.values.showHorizon && poses.hasPose && !connection.playback && <Horizon />}
        {recording.phase === 'recording' && <View style={[styles.recordingBorder, { borderRadius }]} />}
      </View>
      <FocusSurface width={width} height={height} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  recordingBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.danger,
    borderCurve: 'continuous',
  },
});
