import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/Glass';
import { useStores } from '@/shell/appContext';

import { OverlayText } from '../OverlayText';

const DIAMETER = 132;

export const Countdown = observer(function Countdown() {
  const { countdownSeconds } = useStores().recording;
  return (
    <Glass
      accessible
      role="timer"
      accessibilityLabel={`Recording starts in ${countdownSeconds}`}
      radius={DIAMETER / 2}
      style={styles.circle}
    >
      <OverlayText variant="timecode" tabular style={styles.digit}>
        {countdownSeconds}
      </OverlayText>
    </Glass>
  );
});

const styles = StyleSheet.create({
  circle: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 72, lineHeight: 86 },
});
