import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabledReason?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disabledReason,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            accessibilityHint={accessibilityLabel}
            aria-checked={isSelected}
            disabledReason={disabledReason}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondaryOnGlass'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.capsule, backgroundColor: colors.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  selection: { position: 'absolute', inset: 3, borderRadius: radii.capsule, backgroundColor: colors.controlSelected },
});
