import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Glass } from '@/components/Glass';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import type { RecordingPhase } from '@/stores/recordingStore';
import { colors, radii } from '@/theme';

import { getRecordDisabledReason } from '../disabledReasons';
import { useTransitionStyle } from '../useTransitionStyle';

const DIAMETER = 70;
const SYMBOL_DIAMETER = 56;
const LABELS: Record<RecordingPhase, string> = {
  idle: 'Record',
  countdown: 'Cancel countdown',
  recording: 'Stop recording',
  saving: 'Saving take',
};

export const RecordButton = observer(function RecordButton() {
  const stores = useStores();
  const { phase, startRecording, stopRecording } = stores.recording;
  const transitionStyle = useTransitionStyle(['transform', 'borderRadius']);
  const canStop = phase === 'countdown' || phase === 'recording';
  return (
    <Glass radius={DIAMETER / 2}>
      <Touchable
        accessibilityLabel={LABELS[phase]}
        disabledReason={canStop ? null : getRecordDisabledReason(stores)}
        onPress={canStop ? stopRecording : startRecording}
        style={styles.button}
      >
        <View style={styles.ring} />
        {phase !== 'saving' && <Animated.View style={[styles.symbol, canStop && styles.stopSymbol, transitionStyle]} />}
      </Touchable>
      {phase === 'saving' && <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />}
    </Glass>
  );
});

const styles = StyleSheet.create({
  button: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderWidth: 3.5, borderRadius: DIAMETER / 2, borderColor: colors.text },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  symbol: {
    width: SYMBOL_DIAMETER,
    height: SYMBOL_DIAMETER,
    borderRadius: SYMBOL_DIAMETER / 2,
    backgroundColor: colors.danger,
    transform: [{ scale: 1 }],
  },
  stopSymbol: { borderRadius: radii.tile, transform: [{ scale: 0.5 }] },
});
