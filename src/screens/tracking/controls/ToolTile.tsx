import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import { colors, spacing, typography } from '@/theme';

import { OverlayText } from '../OverlayText';

const RADIUS = 18;

interface ToolTileProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

export function ToolTile({ icon, label, isActive }: ToolTileProps) {
  const color = isActive ? 'textOnAccent' : 'text';
  return (
    <Glass radius={RADIUS} style={styles.tile}>
      {isActive && <View style={styles.activeFill} />}
      <Icon icon={icon} color={color} />
      <OverlayText color={color} style={styles.label}>
        {label}
      </OverlayText>
    </Glass>
  );
}

const styles = StyleSheet.create({
  tile: { height: 52, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, pointerEvents: 'none' },
  activeFill: { position: 'absolute', inset: 0, borderRadius: RADIUS, backgroundColor: colors.accent },
  label: { fontSize: typography.overline.fontSize, lineHeight: typography.overline.lineHeight },
});
