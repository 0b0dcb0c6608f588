import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useIsLandscape } from '@/components/useIsLandscape';
import { PRESET_IDS, PRESETS } from '@/motion/presets';
import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { OverlayText } from '../OverlayText';
import { MotionSlider } from './MotionSlider';
import { Note, SettingSwitch } from './SettingFields';

const PresetChips = observer(function PresetChips() {
  const { settings } = useStores();
  return PRESET_IDS.map((presetId) => {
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
  });
});

export const MotionTab = observer(function MotionTab() {
  const { description } = useStores().settings.preset;
  return useIsLandscape() ? (
    <>
      <View style={styles.presetRow}>
        <View style={[styles.chips, styles.landscapeChips]}>
          <PresetChips />
        </View>
        <OverlayText color="textSecondaryOnGlass" numberOfLines={3} style={styles.description}>
          {description}
        </OverlayText>
      </View>
      <View style={styles.row}>
        <MotionSlider name="sensitivity" />
        <MotionSlider name="smoothing" />
        <MotionSlider name="positionScale" />
      </View>
      <View style={styles.row}>
        <View style={styles.twoColumns}>
          <MotionSlider name="moveSpeedMetersPerSecond" inline />
        </View>
        <View style={styles.column}>
          <SettingSwitch name="levelHorizon" label="Level Horizon" />
        </View>
      </View>
    </>
  ) : (
    <>
      <View style={styles.presetColumn}>
        <View style={styles.chips}>
          <PresetChips />
        </View>
        <Note>{description}</Note>
      </View>
      <View style={[styles.row, styles.narrowRow]}>
        <MotionSlider name="sensitivity" />
        <MotionSlider name="smoothing" />
      </View>
      <View style={[styles.row, styles.narrowRow]}>
        <MotionSlider name="positionScale" />
        <MotionSlider name="moveSpeedMetersPerSecond" />
      </View>
      <SettingSwitch name="levelHorizon" label="Level Horizon" />
    </>
  );
});

const styles = StyleSheet.create({
  presetRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  presetColumn: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - spacing.xxs },
  landscapeChips: { flexGrow: 1, flexShrink: 1 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  description: { flexGrow: 1, flexBasis: 112, textAlign: 'right', fontWeight: '400' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl },
  narrowRow: { gap: spacing.lg },
  column: { flex: 1 },
  twoColumns: { flexGrow: 2, flexBasis: spacing.xl },
});
