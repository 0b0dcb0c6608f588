import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLandscape } from './useIsLandscape';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** An explanation with `icon`, or with an illustration passed as `children`. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, icon && styles.iconContainer, isLandscape && styles.landscape]}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={36} color="accent" />
        </View>
      )}
      {children}
      <View style={styles.text}>
        <Text role="heading" variant="title" centered={!isLandscape}>
          {title}
        </Text>
        <Text variant="subheadline" color="textSecondary" centered={!isLandscape}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  iconContainer: { gap: spacing.xl, paddingTop: 2 * spacing.xxl },
  landscape: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl, paddingVertical: 0 },
  iconCircle: { padding: spacing.xl, borderRadius: radii.capsule, backgroundColor: colors.border },
  text: { flexShrink: 1, maxWidth: 330, gap: spacing.xs },
});
