import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp, round } from 'remeda';

import { colors, sizes, spacing } from '@/theme';

import { AdjustableView } from './AdjustableView';
import { Text } from './Text';

const ACCESSIBILITY_STEP_COUNT = 20;
/** UISlider reports single-precision values, such as 0.30000001 for 0.3. */
const VALUE_DECIMAL_COUNT = 4;

interface SliderProps {
  label: string;
  value: number;
  /** `value` as it is shown and spoken. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onValueChange: (value: number) => void;
  /** Omits the line with `label` and `valueText`. */
  trackOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ label, value, valueText, min, max, step, onValueChange, trackOnly, style }: SliderProps) {
  // The native slider applies each new `value` also during a drag, so a late one would pull the thumb from the finger.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function changeValue(newValue: number): void {
    onValueChange(clamp(round(newValue, VALUE_DECIMAL_COUNT), { min, max }));
  }

  function dragThumb(newValue: number): void {
    setDragStartValue(dragStartValue ?? value);
    changeValue(newValue);
  }

  function adjustValue(isIncrement: boolean): void {
    const distance = step * Math.max(1, Math.round((max - min) / step / ACCESSIBILITY_STEP_COUNT));
    changeValue(isIncrement ? value + distance : value - distance);
  }

  return (
    <AdjustableView label={label} valueText={valueText} onAdjust={adjustValue} style={style}>
      {!trackOnly && (
        <View style={styles.header}>
          <Text variant="subheadline" maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
          <Text variant="label" color="accent" tabular maxFontSizeMultiplier={1.5}>
            {valueText}
          </Text>
        </View>
      )}
      <NativeSlider
        aria-hidden
        value={dragStartValue ?? value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={dragThumb}
        onSlidingComplete={() => setDragStartValue(null)}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.controlSelected}
        thumbTintColor={colors.text}
        style={styles.track}
      />
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: sizes.touchTarget },
});
