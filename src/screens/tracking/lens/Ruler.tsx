import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { clamp, range } from 'remeda';

import { colors, spacing } from '@/theme';

import { OverlayText } from '../OverlayText';
import type { DialStops } from './dialScale';

export const POINTS_PER_STOP = 56;
const TICKS_PER_STOP = 7;
const STOP_TICK_HEIGHT = 16;
const MINOR_TICK_HEIGHT = 9;
/** A label fades out over this many points, before the edge would cut it. */
const FADE_DISTANCE = 12;

interface RulerProps {
  stops: DialStops;
  /** The position that is in the middle of `width`. */
  position: number;
  width: number;
  highlightsStop: boolean;
}

function createTicksPath(tickCount: number, interval: number, height: number): string {
  return range(0, tickCount)
    .map((index) => `M${POINTS_PER_STOP / 2 + index * interval} ${STOP_TICK_HEIGHT}v${-height}`)
    .join('');
}

export function Ruler({ stops, position, width, highlightsStop }: RulerProps) {
  const translateX = width / 2 - (position + 0.5) * POINTS_PER_STOP;
  const minorTickCount = (stops.length - 1) * TICKS_PER_STOP;
  return (
    <View style={[styles.ruler, { transform: [{ translateX }] }]}>
      <View style={styles.labels}>
        {stops.map((stop, index) => {
          const edgeDistance = width / 2 - Math.abs(index - position) * POINTS_PER_STOP;
          const opacity = clamp(edgeDistance / FADE_DISTANCE - 1, { min: 0, max: 1 });
          const color = highlightsStop && Math.abs(index - position) < 0.02 ? 'accent' : 'text';
          return (
            <OverlayText key={stop} color={color} tabular centered style={[styles.label, { opacity }]}>
              {stop}
            </OverlayText>
          );
        })}
      </View>
      <Svg width={stops.length * POINTS_PER_STOP} height={STOP_TICK_HEIGHT}>
        <Path
          d={createTicksPath(minorTickCount, POINTS_PER_STOP / TICKS_PER_STOP, MINOR_TICK_HEIGHT)}
          stroke={colors.textSecondary}
        />
        <Path
          d={createTicksPath(stops.length, POINTS_PER_STOP, STOP_TICK_HEIGHT)}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', left: 0, bottom: spacing.sm, gap: spacing.sm, pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
  label: { width: POINTS_PER_STOP },
});
