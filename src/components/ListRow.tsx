import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  detail: string;
  /** Puts the icon beside the title, for a `detail` of several lines. */
  multiline?: boolean;
  chevron?: boolean;
}

/** A row of a card. `children` go under `detail`. */
export function ListRow({ icon, iconColor, title, detail, multiline, chevron, children }: ListRowProps) {
  return (
    <View style={[styles.row, multiline && styles.multiline]}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color={iconColor} />
      </View>
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <Text variant="headline">{title}</Text>
          <Text variant={multiline ? 'subheadline' : 'footnote'} color="textSecondary">
            {detail}
          </Text>
        </View>
        {children}
      </View>
      {chevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  multiline: { alignItems: 'flex-start' },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.border,
  },
  content: { flex: 1 },
  text: { gap: spacing.xxs },
});
