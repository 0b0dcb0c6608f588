import { observer } from 'mobx-react-lite';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLandscape } from '@/components/useIsLandscape';
import { useStores } from '@/shell/appContext';
import { colors, sizes, spacing } from '@/theme';

const MAX_FONT_SCALE = 1.5;

export function Label({ children }: PropsWithChildren) {
  return (
    <Text variant="subheadline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

export function ValueText({ children }: PropsWithChildren) {
  return (
    <Text variant="label" color="accent" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

export function Note({ children }: PropsWithChildren) {
  return (
    <Text variant="footnote" color="textSecondaryOnGlass" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** Equal columns in landscape, and a stack in portrait. */
export function Columns({ children }: PropsWithChildren) {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.stack, isLandscape && styles.columns]}>
      {Children.map(children, (child) => (
        <View style={isLandscape && styles.fill}>{child}</View>
      ))}
    </View>
  );
}

interface FieldProps extends PropsWithChildren {
  label: string;
  valueText?: string;
  note?: string;
}

export function Field({ label, valueText, note, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Label>{label}</Label>
        {valueText && <ValueText>{valueText}</ValueText>}
      </View>
      {children}
      {note && <Note>{note}</Note>}
    </View>
  );
}

interface SettingSwitchProps {
  name: 'levelHorizon' | 'countdownEnabled' | 'stopAtRangeEnd';
  label: string;
  note?: string;
}

export const SettingSwitch = observer(function SettingSwitch({ name, label, note }: SettingSwitchProps) {
  const { settings } = useStores();
  return (
    <View style={[styles.row, styles.switchRow]}>
      <View aria-hidden style={styles.fill}>
        <Label>{label}</Label>
        {note && <Note>{note}</Note>}
      </View>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={note}
        value={settings.values[name]}
        onValueChange={(isOn) => settings.setOptions({ [name]: isOn })}
        trackColor={{ false: colors.controlSelected, true: colors.accent }}
        style={styles.switch}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.xl, paddingTop: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  fill: { flex: 1 },
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  switchRow: { minHeight: sizes.touchTarget },
  switch: { alignSelf: 'center' },
});
