import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { range } from 'remeda';

import { colors, radii, spacing, typography } from '@/theme';

import { OverlayText } from '../OverlayText';
import { useHorizonAngles } from './useHorizonAngles';

const LEVEL_TOLERANCE_DEGREES = 1;
const POINTS_PER_DEGREE = 4.5;
const RUNG_ANGLES_DEGREES = range(-18, 19).map((index) => index * 5);
/** A rung fades out between these distances from the current pitch. */
const FADE_START_DEGREES = 10.5;
const FADE_END_DEGREES = 14;

function Rung({ angleDegrees, pitchDegrees }: { angleDegrees: number; pitchDegrees: DerivedValue<number> }) {
  const fadeStyle = useAnimatedStyle(() => {
    const distanceDegrees = Math.abs(angleDegrees - pitchDegrees.get());
    const opacity = (FADE_END_DEGREES - distanceDegrees) / (FADE_END_DEGREES - FADE_START_DEGREES);
    return { opacity: Math.max(0, Math.min(1, opacity)) };
  });
  const isMajor = angleDegrees % 10 === 0;
  const lineStyle = [styles.line, isMajor ? styles.majorRungLine : styles.minorRungLine];
  return (
    <Animated.View style={[styles.rung, { transform: [{ translateY: -angleDegrees * POINTS_PER_DEGREE }] }, fadeStyle]}>
      <View style={lineStyle} />
      <View style={lineStyle} />
      {isMajor && angleDegrees !== 0 && (
        <View style={styles.rungLabel}>
          <OverlayText tabular style={styles.rungText}>
            {String(angleDegrees).replace('-', '−')}
          </OverlayText>
        </View>
      )}
    </Animated.View>
  );
}

function RollSegment({ rollDegrees }: { rollDegrees: DerivedValue<number> }) {
  const { accent: levelColor, text: tiltedColor } = colors;
  const colorStyle = useAnimatedStyle(() => {
    const errorDegrees = rollDegrees.get() - 360 * Math.round(rollDegrees.get() / 360);
    return { backgroundColor: Math.abs(errorDegrees) < LEVEL_TOLERANCE_DEGREES ? levelColor : tiltedColor };
  });
  return <Animated.View testID="roll-segment" style={[styles.line, styles.rollSegment, colorStyle]} />;
}

/** The roll line between two fixed marks, and the pitch ladder. */
export const Horizon = observer(function Horizon() {
  const { rollDegrees, pitchDegrees } = useHorizonAngles();
  const rollStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rollDegrees.get().toFixed(2)}deg` }] }));
  const pitchStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pitchDegrees.get() * POINTS_PER_DEGREE }] }));
  return (
    <>
      <View style={styles.fixedMarks}>
        <View style={[styles.line, styles.fixedMark]} />
        <View style={[styles.line, styles.fixedMark]} />
      </View>
      <Animated.View testID="horizon" style={[styles.layer, rollStyle]}>
        <Animated.View testID="pitch-ladder" style={[styles.layer, pitchStyle]}>
          {RUNG_ANGLES_DEGREES.map((angleDegrees) => (
            <Rung key={angleDegrees} angleDegrees={angleDegrees} pitchDegrees={pitchDegrees} />
          ))}
        </Animated.View>
        <View style={styles.rollLine}>
          <RollSegment rollDegrees={rollDegrees} />
          <RollSegment rollDegrees={rollDegrees} />
        </View>
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  line: { height: 1, borderRadius: 1, backgroundColor: colors.text, boxShadow: `0 0 2px ${colors.glassTint}` },
  fixedMarks: { flexDirection: 'row', gap: 196 },
  fixedMark: { width: 12, height: 2 },
  rollLine: { flexDirection: 'row', gap: 72 },
  rollSegment: { width: 56, height: 2 },
  rung: {
    position: 'absolute',
    width: 160,
    height: typography.caption.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  majorRungLine: { width: 18 },
  minorRungLine: { width: 8 },
  rungLabel: {
    position: 'absolute',
    left: 115,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.glassTint,
  },
  rungText: { fontSize: 10, lineHeight: 14 },
});
