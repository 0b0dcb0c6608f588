import { useEffect, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/theme';

import { announceMessage } from './announceMessage';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'style' | 'onFocus'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown while the field has no error. */
  warning?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  warning,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  const message = error?.message ?? warning;

  useEffect(() => {
    if (message) announceMessage(`${label}. ${message}`);
  }, [label, message]);

  return (
    <View style={styles.field}>
      <SectionTitle title={label} />
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={message}
        autoCorrect={false}
        clearButtonMode="while-editing"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid]}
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
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
});
