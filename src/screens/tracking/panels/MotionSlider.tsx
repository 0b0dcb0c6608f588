import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/Slider';
import { useStores } from '@/shell/appContext';
import { SETTING_RANGES } from '@/storage/settings';
import { spacing } from '@/theme';

import { Label, ValueText } from './SettingFields';

interface SliderScale {
  getPosition: (value: number) => number;
  getValue: (position: number) => number;
}

const LINEAR_SCALE: SliderScale = { getPosition: (value) => value, getValue: (position) => position };
/** Puts 0.1, 1 and 10 at the positions 0, 1 and 2. */
const LOGARITHMIC_SCALE: SliderScale = {
  getPosition: (value) => Math.log10(value) + 1,
  getValue: (position) => Number((10 ** (position - 1)).toPrecision(2)),
};

const SLIDERS = {
  sensitivity: { label: 'Sensitivity', scale: LINEAR_SCALE, step: 0.1, unit: '×' },
  smoothing: { label: 'Smoothing', scale: LINEAR_SCALE, step: 0.01, unit: '' },
  positionScale: { label: 'Position Scale', scale: LOGARITHMIC_SCALE, step: 0.05, unit: '×' },
  moveSpeedMetersPerSecond: { label: 'Move Speed', scale: LOGARITHMIC_SCALE, step: 0.05, unit: ' m/s' },
};

interface MotionSliderProps {
  name: keyof typeof SLIDERS;
  /** Puts the label, the track and the value on one line. */
  inline?: boolean;
}

export const MotionSlider = observer(function MotionSlider({ name, inline }: MotionSliderProps) {
  const { settings } = useStores();
  const { label, scale, step, unit } = SLIDERS[name];
  const { min, max } = SETTING_RANGES[name];
  const value = settings.values[name];
  const valueText = value.toFixed(value < 1 ? 2 : 1) + unit;
  const slider = (
    <Slider
      label={label}
      value={scale.getPosition(value)}
      valueText={valueText}
      min={scale.getPosition(min)}
      max={scale.getPosition(max)}
      step={step}
      trackOnly={inline}
      onValueChange={(position) => settings.setNumber(name, scale.getValue(position))}
      style={styles.slider}
    />
  );
  if (!inline) return slider;
  return (
    <View style={styles.line}>
      <Label>{label}</Label>
      {slider}
      <View style={styles.value}>
        <ValueText>{valueText}</ValueText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { minWidth: 64, alignItems: 'flex-end' },
});
