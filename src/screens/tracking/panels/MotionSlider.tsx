import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { Slider } from '@/components/Slider';
import { useStores } from '@/shell/appContext';
import { SETTING_RANGES } from '@/storage/settings';

interface SliderScale {
  getPosition: (value: number) => number;
  getValue: (position: number) => number;
}

const LINEAR_SCALE: SliderScale = { getPosition: (value) => value, getValue: (position) => position };
/** For a range of 0.1 to 10, it puts 1 in the middle of the track. */
const LOGARITHMIC_SCALE: SliderScale = {
  getPosition: Math.log10,
  getValue: (position) => Number((10 ** position).toPrecision(2)),
};

const SLIDERS = {
  sensitivity: { label: 'Sensitivity', scale: LINEAR_SCALE, step: 0.1, unit: '×' },
  smoothing: { label: 'Smoothing', scale: LINEAR_SCALE, step: 0.01, unit: '' },
  positionScale: { label: 'Position Scale', scale: LOGARITHMIC_SCALE, step: 0.05, unit: '×' },
  moveSpeedMetersPerSecond: { label: 'Move Speed', scale: LOGARITHMIC_SCALE, step: 0.05, unit: ' m/s' },
};

export const MotionSlider = observer(function MotionSlider({ name }: { name: keyof typeof SLIDERS }) {
  const { settings } = useStores();
  const { label, scale, step, unit } = SLIDERS[name];
  const { min, max } = SETTING_RANGES[name];
  const value = settings.values[name];
  return (
    <Slider
      label={label}
      value={scale.getPosition(value)}
      valueText={value.toFixed(value < 1 ? 2 : 1) + unit}
      min={scale.getPosition(min)}
      max={scale.getPosition(max)}
      step={step}
      onValueChange={(position) => settings.setNumber(name, scale.getValue(position))}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
