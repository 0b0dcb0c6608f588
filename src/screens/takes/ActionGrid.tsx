import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { useIsLandscape } from '@/components/useIsLandscape';
import { spacing } from '@/theme';

const LARGE_FONT_SCALE = 1.2;

/** Equal columns of `ActionButton`, with one fewer at a large text size. */
export function ActionGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export function ActionButton(props: ButtonProps) {
  const { fontScale } = useWindowDimensions();
  const columnCount = (useIsLandscape() ? 3 : 2) - (fontScale > LARGE_FONT_SCALE ? 1 : 0);
  // The remaining 10% covers the gaps.
  return <Button {...props} style={[styles.button, { flexBasis: `${90 / columnCount}%` }]} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
