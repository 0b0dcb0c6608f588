import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { clamp } from 'remeda';

import { Glass } from '@/components/Glass';
import type { NormalizedPoint } from '@/services/tracker';
import { useStores } from '@/shell/appContext';
import type { FocusResult } from '@/stores/lensStore';
import { colors, radii, spacing } from '@/theme';

import { formatDistance } from '../formatters';
import type { Size } from '../layout/trackingLayout';
import { OverlayText } from '../OverlayText';

const SQUARE_SIZE = 60;
const LABEL_WIDTH = 180;
const LABEL_HEIGHT = 24;
const LABEL_OFFSET = SQUARE_SIZE / 2 + spacing.xs + LABEL_HEIGHT / 2;
const ENTRY_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ scale: 1.5 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

export interface FocusRequest {
  point: NormalizedPoint;
  /** Null until Blender answers. */
  result: FocusResult | null;
}

export function describeFocusResult(result: FocusResult): string {
  if (result.status === 'focused') return formatDistance(result.distanceMeters);
  return result.status === 'noSurface' ? 'Nothing there. Focus kept.' : 'Focus not changed';
}

export const FocusReticle = observer(function FocusReticle({
  point,
  result,
  frameSize,
}: FocusRequest & { frameSize: Size }) {
  const { reduceMotion } = useStores().phone;
  const x = point.x * frameSize.width;
  const y = point.y * frameSize.height;
  const color = result && result.status !== 'focused' ? 'text' : 'accent';
  const squareStyle = { left: x - SQUARE_SIZE / 2, top: y - SQUARE_SIZE / 2, borderColor: colors[color] };
  // The label stays inside the picture when the tap is near an edge.
  const labelStyle = {
    left: clamp(x - LABEL_WIDTH / 2, { min: 0, max: frameSize.width - LABEL_WIDTH }),
    top: y + (point.y > 0.6 ? -LABEL_OFFSET : LABEL_OFFSET) - LABEL_HEIGHT / 2,
  };
  return (
    <>
      <Animated.View style={[styles.square, squareStyle, !reduceMotion && ENTRY_ANIMATION]} />
      {result && (
        <View style={[styles.labelArea, labelStyle]}>
          <Glass radius={LABEL_HEIGHT / 2} style={styles.label}>
            <OverlayText color={color} tabular>
              {describeFocusResult(result)}
            </OverlayText>
          </Glass>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  square: {
    position: 'absolute',
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    borderWidth: 1.5,
    borderRadius: radii.badge,
    boxShadow: `0 0 2px ${colors.glassTint}`,
    pointerEvents: 'none',
  },
  labelArea: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  label: { height: LABEL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
