import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { spacing } from '@/theme';

/** Two columns of `ActionButton`, or one when a larger text size needs the room. */
export function ActionGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export function ActionButton(props: ButtonProps) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.xs },
});
