import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** For a card on a sheet, whose background is the panel colour. */
  elevated?: boolean;
}

export function Card({ elevated, style, ...viewProps }: CardProps) {
  return <View {...viewProps} style={[styles.card, elevated && styles.elevated, style]} />;
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  elevated: { backgroundColor: colors.control },
});
