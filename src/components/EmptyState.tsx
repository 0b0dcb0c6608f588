import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A centred explanation under `icon`, or under an illustration passed as `children`. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={36} />
        </View>
      )}
      {children}
      <Text role="heading" variant="title" centered style={styles.text}>
        {title}
      </Text>
      <Text variant="subheadline" color="textSecondary" centered style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  iconCircle: {
    marginTop: spacing.xxl,
    marginBottom: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  text: { maxWidth: 330 },
});
