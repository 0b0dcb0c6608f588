import { Switch as NativeSwitch, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Text } from './Text';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function Switch({ label, value, onValueChange, style }: SwitchProps) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="subheadline" aria-hidden maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
      <NativeSwitch
        accessibilityLabel={label}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.controlSelected, true: colors.accent }}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  control: { alignSelf: 'center' },
});
