import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useStores } from '@/shell/appContext';
import { colors, radii } from '@/theme';

const DIAMETER = 120;
const RING_INSETS = [0, 14, 28];
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1, transform: [{ scale: 0.5 }] }, to: { opacity: 0, transform: [{ scale: 1 }] } },
  animationDuration: '1.4s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

export const ScanIndicator = observer(function ScanIndicator() {
  const { discovery, phone } = useStores();
  return (
    <View style={styles.container}>
      {RING_INSETS.map((inset) => (
        <View key={inset} style={[styles.ring, { inset }]} />
      ))}
      {discovery.isScanning && !phone.reduceMotion && (
        <Animated.View style={[styles.ring, styles.pulse, PULSE_ANIMATION]} />
      )}
      <Icon icon={Radar} size={32} color={discovery.isScanning ? 'accent' : 'text'} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderWidth: 1.5, borderColor: colors.border, borderRadius: radii.capsule },
  pulse: { width: DIAMETER, height: DIAMETER, borderColor: colors.accent },
});
