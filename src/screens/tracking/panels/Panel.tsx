import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { Glass } from '@/components/Glass';
import { IconButton } from '@/components/IconButton';
import { useStores } from '@/shell/appContext';
import { radii, spacing } from '@/theme';

import { useTrackingLayout } from '../layout/trackingLayout';
import { useOverlays } from '../overlayState';
import { OverlayText } from '../OverlayText';

// The panel applies Reduce Motion itself, because Reanimated reads it only at launch.
const ENTRY_ANIMATION = SlideInDown.springify(250).reduceMotion(ReduceMotion.Never);
const EXIT_ANIMATION = SlideOutDown.duration(250).reduceMotion(ReduceMotion.Never);

interface PanelProps extends PropsWithChildren {
  title: string;
  tabBar?: ReactNode;
}

/** A sheet at the bottom of the screen. A native sheet would cover the whole picture in landscape. */
export const Panel = observer(function Panel({ title, tabBar, children }: PanelProps) {
  const { reduceMotion } = useStores().phone;
  const { closePanel } = useOverlays();
  const { isLandscape, screen, insets, panel } = useTrackingLayout();
  const left = (screen.width - panel.width) / 2;
  const paddingHorizontal = Math.max(spacing.lg, insets.left - left + spacing.sm);
  return (
    <Animated.View
      role="dialog"
      accessibilityLabel={`${title} panel`}
      onAccessibilityEscape={closePanel}
      entering={reduceMotion ? undefined : ENTRY_ANIMATION}
      exiting={reduceMotion ? undefined : EXIT_ANIMATION}
      style={[styles.panel, panel, { left }]}
    >
      <View style={styles.background}>
        <Glass style={styles.glass} />
      </View>
      <View style={[styles.header, { paddingHorizontal }]}>
        <View style={styles.titleRow}>
          <OverlayText role="heading" variant="headline" style={styles.title}>
            {title}
          </OverlayText>
          {isLandscape && tabBar}
          <View style={styles.close}>
            <IconButton icon={X} accessibilityLabel={`Close ${title}`} onPress={closePanel} />
          </View>
        </View>
        {!isLandscape && tabBar}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={{ paddingHorizontal, paddingBottom: insets.bottom }}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  panel: { position: 'absolute', bottom: 0 },
  background: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // The glass continues below the screen, which hides its bottom corners.
  glass: { position: 'absolute', top: 0, right: 0, bottom: -radii.panel, left: 0 },
  header: { paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { flex: 1, alignItems: 'flex-end', marginRight: -spacing.md },
});
