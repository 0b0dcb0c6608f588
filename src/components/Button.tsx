import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, contentColor: 'textOnAccent' },
  secondary: { backgroundColor: colors.border, contentColor: 'text' },
  destructive: { backgroundColor: colors.control, contentColor: 'dangerText' },
  plain: { backgroundColor: 'transparent', contentColor: 'text' },
  plainAccent: { backgroundColor: 'transparent', contentColor: 'accent' },
} satisfies Record<string, { backgroundColor: string; contentColor: ColorName }>;

export interface ButtonProps extends Partial<Omit<TouchableProps, 'children'>> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** For a screen's main actions. */
  large?: boolean;
}

export function Button({ label, icon, variant = 'secondary', large, style, ...touchableProps }: ButtonProps) {
  // A dimmed accent would turn brown.
  const { backgroundColor, contentColor } = VARIANTS[touchableProps.disabledReason ? 'secondary' : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      {...touchableProps}
      style={[styles.button, large && styles.large, { backgroundColor }, style]}
    >
      {icon && <Icon icon={icon} size={large ? 20 : 17} color={contentColor} />}
      <Text
        variant={large ? 'headline' : 'label'}
        color={contentColor}
        centered
        maxFontSizeMultiplier={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  large: { minHeight: sizes.largeButton, flexGrow: 1 },
  label: { flexShrink: 1 },
});
