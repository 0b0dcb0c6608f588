import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { useIsLandscape } from './useIsLandscape';

/** Returns the margin that keeps content inside the safe area and at a readable width. */
export function useHorizontalMargin(): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.max(Math.max(left, right) + spacing.lg, (width - sizes.maxContentWidth) / 2);
}

/** Returns the props of a screen's scroll view, which must be its first native view for the large title to collapse. */
export function useScreenScrollProps() {
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useHorizontalMargin();
  return {
    automaticallyAdjustKeyboardInsets: true,
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingHorizontal, paddingTop: spacing.xs, paddingBottom: Math.max(bottom, spacing.lg) },
  } satisfies ScrollViewProps;
}

function Footer({ children }: PropsWithChildren) {
  const isLandscape = useIsLandscape();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useHorizontalMargin();
  return (
    <View
      style={[
        styles.footer,
        isLandscape && styles.landscapeFooter,
        { paddingHorizontal, paddingBottom: Math.max(bottom, spacing.md) },
      ]}
    >
      {children}
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  /** Buttons that stay under the thumb while the content scrolls, the main one first. */
  footer?: ReactNode;
}

export function Screen({ footer, children }: ScreenProps) {
  const scrollProps = useScreenScrollProps();
  return (
    <>
      <ScrollView {...scrollProps}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  landscapeFooter: { flexDirection: 'row-reverse' },
});
