import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { HapticFeedback } from '@/services/haptics';
import { useServices, useStores } from '@/shell/appContext';
import { opacities } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'disabled' | 'style'> {
  accessibilityLabel: string;
  /** Disables the control. A tap then shows this text. */
  disabledReason?: string | null;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control that responds to a tap. */
export function Touchable({ disabledReason, haptic, onPress, style, ...pressableProps }: TouchableProps) {
  const { haptics } = useServices();
  const { notices } = useStores();
  const isDisabled = Boolean(disabledReason);

  function handlePress(event: GestureResponderEvent): void {
    if (disabledReason) return notices.showNotice({ kind: 'info', title: disabledReason });
    if (haptic) haptics.playFeedback(haptic);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      accessibilityHint={disabledReason ?? pressableProps.accessibilityHint}
      aria-disabled={isDisabled}
      onPress={handlePress}
      onPressIn={isDisabled ? undefined : pressableProps.onPressIn}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
