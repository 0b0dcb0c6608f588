import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { Joysticks } from '../controls/Joysticks';
import { CameraChip, PresetChip, ViewSwitch } from '../controls/MenuChips';
import { CloseButton, HelpButton, SettingsButton, TakesButton } from '../controls/NavigationButtons';
import { PlaybackBar } from '../controls/PlaybackBar';
import { RecordButton } from '../controls/RecordButton';
import { ToolButtons } from '../controls/ToolButtons';
import { OpenDial } from '../lens/LensDials';
import { LinkStatus } from '../status/LinkStatus';
import { LensReadouts, ReadoutBar, TakeReadouts } from '../status/Readouts';
import { StatusBanner } from '../status/StatusBanner';
import { Timecode } from '../status/Timecode';
import { Group } from './Group';

const MIN_TALL_SCREEN_HEIGHT = 800;

function ChipRow() {
  return (
    <Group style={styles.row}>
      <Group style={styles.cameraChip}>
        <CameraChip />
      </Group>
      <ViewSwitch />
      <PresetChip />
    </Group>
  );
}

function LiveControls() {
  return (
    <Group style={styles.liveControls}>
      <Group style={styles.row}>
        <Joysticks />
      </Group>
      <OpenDial fallback={<ChipRow />} />
      <ReadoutBar>
        <LensReadouts />
        <TakeReadouts />
      </ReadoutBar>
      <Group style={styles.row}>
        <ToolButtons tileStyle={styles.tool} />
      </Group>
    </Group>
  );
}

export const PortraitControls = observer(function PortraitControls() {
  const { connection } = useStores();
  const insets = useSafeAreaInsets();
  const isTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const safeAreaStyle = { paddingTop: insets.top + spacing.xs, paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <Group style={[styles.screen, safeAreaStyle]}>
      <Group style={styles.row}>
        <CloseButton />
        <Timecode />
        <HelpButton />
      </Group>
      <Group style={styles.messages}>
        <LinkStatus />
        <StatusBanner />
      </Group>
      {connection.playback ? <PlaybackBar /> : <LiveControls />}
      <Group style={[styles.recordRow, isTall && styles.tallRecordRow]}>
        <TakesButton />
        <RecordButton />
        <SettingsButton />
      </Group>
    </Group>
  );
});

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  messages: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  liveControls: { gap: spacing.sm },
  cameraChip: { flex: 1, flexDirection: 'row' },
  tool: { flex: 1 },
  recordRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  tallRecordRow: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
