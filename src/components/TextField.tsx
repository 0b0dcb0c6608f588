import { useState, type ComponentProps } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/theme';

import { Text } from './Text';

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus'> {
  label: string;
  error?: string;
  /** Shown while there is no `error`. */
  warning?: string;
}

export function TextField({ label, error, warning, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const message = error ?? warning;
  return (
    <View style={styles.field}>
      <Text variant="overline" color="textSecondary" aria-hidden style={styles.caption}>
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={message}
        autoCorrect={false}
        clearButtonMode="while-editing"
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
      {message !== undefined && (
        <Text role="alert" variant="footnote" color={error ? 'dangerText' : 'warning'} style={styles.caption}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
});
