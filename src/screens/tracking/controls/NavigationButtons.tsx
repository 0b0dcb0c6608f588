import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useStores } from '@/shell/appContext';
import { colors, radii, spacing } from '@/theme';

import { getTakeInProgressReason } from '../disabledReasons';
import { useOverlays } from '../overlayState';
import { OverlayText } from '../OverlayText';

/** Leaving the screen stops tracking, which would cut a take short. */
const LeaveButton = observer(function LeaveButton(buttonProps: ComponentProps<typeof IconButton>) {
  return <IconButton glass disabledReason={getTakeInProgressReason(useStores())} {...buttonProps} />;
});

export function CloseButton() {
  return <LeaveButton icon={X} accessibilityLabel="Close" onPress={() => router.dismissTo('/')} />;
}

export function HelpButton() {
  return <LeaveButton icon={CircleQuestionMark} accessibilityLabel="Help" onPress={() => router.navigate('/help')} />;
}

export const TakesButton = observer(function TakesButton() {
  const hasLastTakeFailed = useStores().takes.all[0]?.status === 'failed';
  return (
    <View>
      <LeaveButton
        icon={Clapperboard}
        accessibilityLabel={hasLastTakeFailed ? 'Takes, last take failed' : 'Takes'}
        onPress={() => router.navigate('/takes')}
      />
      {hasLastTakeFailed && (
        <View aria-hidden style={styles.badge}>
          <OverlayText color="textOnAccent">!</OverlayText>
        </View>
      )}
    </View>
  );
});

export function SettingsButton() {
  const { openSettings } = useOverlays();
  return <IconButton glass icon={SlidersHorizontal} accessibilityLabel="Settings" onPress={() => openSettings()} />;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
});
