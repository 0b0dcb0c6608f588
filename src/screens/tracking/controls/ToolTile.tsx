import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import { colors, spacing, typography } from '@/theme';

import { OverlayText } from '../OverlayText';

const RADIUS = 18;

export interface ToolLabelProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

/** It surrounds the touch target, so that a pressed or disabled tool dims only its label. */
export function ToolTile(viewProps: ViewProps) {
  return <Glass radius={RADIUS} {...viewProps} />;
}

export function ToolLabel({ icon, label, isActive }: ToolLabelProps) {
  const color = isActive ? 'textOnAccent' : 'text';
  return (
    <View style={[styles.label, isActive && styles.active]}>
      <Icon icon={icon} color={color} />
      <OverlayText color={color} style={styles.text}>
        {label}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  active: { backgroundColor: colors.accent },
  text: { fontSize: typography.overline.fontSize, lineHeight: typography.overline.lineHeight },
});
