import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { round } from 'remeda';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useStores } from '@/shell/appContext';
import { RECORD_FPS_OPTIONS } from '@/storage/settings';
import { spacing } from '@/theme';

import { getTakeInProgressReason } from '../disabledReasons';
import { Columns, Field, SettingSwitch } from './SettingFields';

const FPS_OPTIONS = RECORD_FPS_OPTIONS.map((value) => ({ value, label: String(value) }));

export const RecordingTab = observer(function RecordingTab() {
  const stores = useStores();
  const { connection, settings } = stores;
  const { sceneFps } = connection;
  return (
    <Columns>
      <Field label="Record FPS" note={sceneFps === null ? undefined : `The scene is ${round(sceneFps, 3)} FPS.`}>
        <SegmentedControl
          accessibilityLabel="Record FPS"
          options={FPS_OPTIONS}
          value={settings.values.recordFps}
          onChange={(recordFps) => settings.setOptions({ recordFps })}
          disabledReason={getTakeInProgressReason(stores)}
        />
      </Field>
      <View style={styles.switches}>
        <SettingSwitch name="countdownEnabled" label="Countdown" note="3 seconds before each take" />
        <SettingSwitch name="stopAtRangeEnd" label="Stop at Last Frame" note="Ends with the scene’s frame range" />
      </View>
    </Columns>
  );
});

const styles = StyleSheet.create({
  switches: { gap: spacing.md },
});
