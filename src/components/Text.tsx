import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

/** Without a ramp, every size grows by the same factor, and a title's words become wider than the screen. */
const DYNAMIC_TYPE_RAMPS: Record<TextVariant, NativeTextProps['dynamicTypeRamp']> = {
  timecode: 'title2',
  title: 'title2',
  headline: 'headline',
  body: 'body',
  label: 'subheadline',
  subheadline: 'subheadline',
  footnote: 'footnote',
  caption: 'caption1',
  overline: 'caption2',
};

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
      dynamicTypeRamp={DYNAMIC_TYPE_RAMPS[variant]}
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
