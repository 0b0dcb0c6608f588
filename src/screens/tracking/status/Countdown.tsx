import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/Glass';
import { useStores } from '@/shell/appContext';

import { OverlayText } from '../OverlayText';

const DIAMETER = 76;

/** It is above the middle of the picture, where the operator is framing the start of the shot. */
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
      <OverlayText variant="timecode" color="accent" tabular style={styles.digit}>
        {countdownSeconds}
      </OverlayText>
    </Glass>
  );
});

const styles = StyleSheet.create({
  circle: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 48, lineHeight: 58 },
});
