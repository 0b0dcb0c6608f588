import Hand from 'lucide-react-native/icons/hand';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { useServices, useStores } from '@/shell/appContext';

import { ToolLabel } from './ToolTile';

/** Larger than any screen: a thumb slides while the operator walks. */
const MAX_SLIDE_DISTANCE = 2000;

/**
 * A held Pressable would be React Native's only responder. An active gesture takes its touch out of that system, so
 * another finger can press Record.
 */
export const HoldButton = observer(function HoldButton() {
  const { haptics } = useServices();
  const { poses } = useStores();
  useEffect(() => () => poses.setHolding(false), [poses]);

  function setHolding(isHolding: boolean): void {
    haptics.playFeedback('selection');
    poses.setHolding(isHolding);
  }

  const gesture = useLongPressGesture({
    testID: 'hold-press',
    runOnJS: true,
    minDuration: 0,
    maxDistance: MAX_SLIDE_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin: () => setHolding(true),
    onFinalize: () => setHolding(false),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="switch"
        accessibilityLabel="Hold"
        accessibilityHint="Keeps the camera still while you walk or turn"
        aria-checked={poses.isHolding}
        onAccessibilityTap={() => setHolding(!poses.isHolding)}
      >
        <ToolLabel icon={Hand} label="Hold" isActive={poses.isHolding} />
      </View>
    </GestureDetector>
  );
});
