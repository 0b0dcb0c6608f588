import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  color?: ColorName;
}

export function Badge({ label, color = 'text' }: BadgeProps) {
  return (
    <View style={styles.badge}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
});
