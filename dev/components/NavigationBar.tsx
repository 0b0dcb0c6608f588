import type { NativeStackHeaderProps } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useIsLandscape } from '@/components/useIsLandscape';
import { colors, radii, sizes, spacing } from '@/theme';

import type { Simulator } from '../simulator';

interface NavigationBarProps extends NativeStackHeaderProps {
  simulator: Simulator;
}

function BarItems({ children }: PropsWithChildren) {
  return <View style={Boolean(children) && styles.items}>{children}</View>;
}

/** Stands in for UINavigationBar: the router's own header for browsers has no large title and no sheet. */
export const NavigationBar = observer(function NavigationBar({
  back,
  navigation,
  options,
  simulator,
}: NavigationBarProps) {
  const insets = useSafeAreaInsets();
  const isPortrait = !useIsLandscape();
  if (simulator.activeFaults.has('Rendering fails')) throw new Error('The fault “Rendering fails” is active');

  const isSheet = options.presentation === 'modal';
  const hasLargeTitle = options.headerLargeTitleEnabled && isPortrait;
  const backButton = back && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />;
  return (
    <View
      style={[
        styles.bar,
        isSheet && styles.sheet,
        isSheet && isPortrait && styles.portraitSheet,
        { marginTop: insets.top, paddingHorizontal: insets.left + spacing.lg },
      ]}
    >
      <View style={styles.row}>
        {!hasLargeTitle && (
          <Text role="heading" variant="headline" centered style={styles.title}>
            {options.title}
          </Text>
        )}
        <BarItems>{options.headerLeft?.({}) ?? backButton}</BarItems>
        <BarItems>{options.headerRight?.({})}</BarItems>
      </View>
      {hasLargeTitle && (
        <Text role="heading" style={styles.largeTitle}>
          {options.title}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingVertical: spacing.xs },
  sheet: { backgroundColor: colors.panel },
  portraitSheet: { paddingVertical: spacing.lg, borderTopLeftRadius: 38, borderTopRightRadius: 38 },
  row: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  items: { borderRadius: radii.capsule, backgroundColor: '#FFFFFF0D', boxShadow: `inset 0 0 0 1px ${colors.border}` },
  title: { position: 'absolute', left: 0, right: 0 },
  largeTitle: { marginBottom: spacing.xs, fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
});
