import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import type { JoystickInput } from '@/motion/types';
import { useStores } from '@/shell/appContext';
import { colors, radii, sizes } from '@/theme';

const DIAMETER = 112;
/** The drag that gives full deflection. */
const TRAVEL_POINTS = 40;
const DIRECTIONS = [
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'left', x: -1, y: 0 },
  { name: 'right', x: 1, y: 0 },
] as const;

export interface JoystickProps {
  label: string;
  horizontalAxis: keyof JoystickInput;
  verticalAxis: keyof JoystickInput;
  directions: Record<(typeof DIRECTIONS)[number]['name'], { label: string; icon: LucideIcon }>;
}

/** Deflection is measured from where the thumb lands, so touching the joystick does not move the camera. */
export function Joystick({ label, horizontalAxis, verticalAxis, directions }: JoystickProps) {
  const { poses } = useStores();
  const knobOffset = useSharedValue({ x: 0, y: 0 });
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get().x }, { translateY: knobOffset.get().y }],
  }));

  useEffect(
    () => () => poses.setJoysticks({ [horizontalAxis]: 0, [verticalAxis]: 0 }),
    [horizontalAxis, poses, verticalAxis],
  );

  function moveKnob(dragX: number, dragY: number): void {
    const fullDeflectionDistance = Math.max(TRAVEL_POINTS, Math.hypot(dragX, dragY));
    const x = dragX / fullDeflectionDistance;
    const y = dragY / fullDeflectionDistance;
    knobOffset.set({ x: x * TRAVEL_POINTS, y: y * TRAVEL_POINTS });
    // A quadratic response leaves most of the travel for slow moves.
    const gain = Math.hypot(x, y);
    poses.setJoysticks({ [horizontalAxis]: x * gain, [verticalAxis]: -y * gain });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (direction) moveKnob(direction.x * TRAVEL_POINTS, direction.y * TRAVEL_POINTS);
  }

  const gesture = usePanGesture({
    testID: `${verticalAxis}-joystick`,
    runOnJS: true,
    // A resting thumb must activate it too. Until then, a Pressable mistakes that thumb for its own finger, and
    // cancels a press on Record.
    activateAfterLongPress: 1,
    onUpdate: ({ translationX, translationY }) => moveKnob(translationX, translationY),
    onFinalize: () => moveKnob(0, 0),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLabel={label}
        accessibilityHint="Choose an action to start moving. Double-tap to stop."
        accessibilityActions={DIRECTIONS.map(({ name }) => ({ name, label: directions[name].label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={() => moveKnob(0, 0)}
        style={styles.base}
      >
        <Glass radius={DIAMETER / 2} style={StyleSheet.absoluteFill} />
        {DIRECTIONS.map(({ name, x, y }) => (
          <View
            key={name}
            style={[styles.icon, { transform: [{ translateX: x * TRAVEL_POINTS }, { translateY: y * TRAVEL_POINTS }] }]}
          >
            <Icon icon={directions[name].icon} size={16} color="textSecondaryOnGlass" />
          </View>
        ))}
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  base: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
  knob: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
    boxShadow: `0 1px 6px ${colors.glassTint}`,
  },
});
