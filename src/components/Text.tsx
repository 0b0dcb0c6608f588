import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not shift. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', tabular, centered, style, ...textProps }: TextProps) {
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
