import { StyleSheet, type ViewProps } from 'react-native';

import { Glass } from '@/components/Glass';
import { spacing } from '@/theme';

export const CAPSULE_HEIGHT = 32;

/** A row of small text and icons on glass. */
export function Capsule(viewProps: Omit<ViewProps, 'style'>) {
  return <Glass {...viewProps} radius={CAPSULE_HEIGHT / 2} style={styles.capsule} />;
}

const styles = StyleSheet.create({
  capsule: {
    maxWidth: '100%',
    minHeight: CAPSULE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
