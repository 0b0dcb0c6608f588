import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { PRESET_IDS, PRESETS } from '@/motion/presets';
import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { useTrackingLayout } from '../layout/trackingLayout';
import { MotionSlider } from './MotionSlider';
import { Note, SettingSwitch } from './SettingFields';

const PresetChips = observer(function PresetChips() {
  const { settings } = useStores();
  return (
    <View style={styles.chips}>
      {PRESET_IDS.map((presetId) => {
        const isSelected = presetId === settings.values.presetId;
        return (
          <Chip
            key={presetId}
            label={isSelected ? settings.presetLabel : PRESETS[presetId].label}
            accessibilityHint={PRESETS[presetId].description}
            selected={isSelected}
            onPress={() => settings.selectPreset(presetId)}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
});

export const MotionTab = observer(function MotionTab() {
  const { settings } = useStores();
  const { isLandscape } = useTrackingLayout();
  const levelHorizonSwitch = <SettingSwitch name="levelHorizon" label="Level Horizon" />;
  const pairStyle = [styles.row, isLandscape && styles.fill];
  return (
    <View style={!isLandscape && styles.portraitTab}>
      <PresetChips />
      <View style={styles.row}>
        <View style={styles.fill}>
          <Note>{settings.preset.description}</Note>
        </View>
        {isLandscape && <View style={styles.landscapeSwitch}>{levelHorizonSwitch}</View>}
      </View>
      <View style={isLandscape && styles.row}>
        <View style={pairStyle}>
          <MotionSlider name="sensitivity" />
          <MotionSlider name="smoothing" />
        </View>
        <View style={pairStyle}>
          <MotionSlider name="positionScale" />
          <MotionSlider name="moveSpeedMetersPerSecond" />
        </View>
      </View>
      {!isLandscape && levelHorizonSwitch}
    </View>
  );
});

const styles = StyleSheet.create({
  portraitTab: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  landscapeSwitch: { width: 180 },
});
