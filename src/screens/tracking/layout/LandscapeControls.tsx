import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { Joysticks } from '../controls/Joysticks';
import { PresetChip, ViewSwitch } from '../controls/MenuChips';
import { CloseButton, HelpButton, SettingsButton, TakesButton } from '../controls/NavigationButtons';
import { PlaybackBar } from '../controls/PlaybackBar';
import { RecordButton } from '../controls/RecordButton';
import { ToolButtons } from '../controls/ToolButtons';
import { OpenDial } from '../lens/LensDials';
import { LinkStatus } from '../status/LinkStatus';
import { CameraReadout, LensReadouts, ReadoutBar, TakeReadouts } from '../status/Readouts';
import { StatusBanner } from '../status/StatusBanner';
import { Timecode } from '../status/Timecode';
import { Group } from './Group';
import { useTrackingLayout } from './trackingLayout';

/** The tools are opposite Record, so that one thumb can stay on Hold. */
function LiveControls({ isMirrored }: { isMirrored: boolean }) {
  return (
    <>
      <Group style={styles.row}>
        <Group style={styles.leftReadouts}>
          <ReadoutBar>
            <LensReadouts />
          </ReadoutBar>
        </Group>
        <Timecode />
        <Group style={styles.rightReadouts}>
          <ReadoutBar>
            <CameraReadout />
            <TakeReadouts />
          </ReadoutBar>
        </Group>
      </Group>
      <Group style={isMirrored ? styles.mirroredMiddle : styles.middle}>
        <Group style={styles.tools}>
          <ToolButtons />
        </Group>
        <Group style={styles.workArea}>
          <Group style={styles.banner}>
            <StatusBanner />
          </Group>
          <Group style={styles.thumbControls}>
            <Joysticks>
              <Group style={styles.dial}>
                <OpenDial />
              </Group>
            </Joysticks>
          </Group>
        </Group>
      </Group>
      <Group style={styles.bottomRow}>
        <Group style={styles.status}>
          <LinkStatus />
        </Group>
        <ViewSwitch />
        <PresetChip />
      </Group>
    </>
  );
}

function PlaybackControls() {
  return (
    <>
      <Group style={styles.playbackHeader}>
        <Timecode />
        <StatusBanner />
      </Group>
      <Group style={styles.row}>
        <LinkStatus />
      </Group>
      <PlaybackBar />
    </>
  );
}

export const LandscapeControls = observer(function LandscapeControls() {
  const { connection } = useStores();
  const { insets, rail } = useTrackingLayout();
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  const sideStyle =
    rail.side === 'left'
      ? ({ flexDirection: 'row-reverse', paddingRight: insets.right } as const)
      : ({ flexDirection: 'row', paddingLeft: insets.left } as const);
  return (
    <Group style={[StyleSheet.absoluteFill, sideStyle]}>
      <Group style={[styles.stage, { paddingBottom }]}>
        {connection.playback ? <PlaybackControls /> : <LiveControls isMirrored={rail.side === 'left'} />}
      </Group>
      <Group style={[styles.rail, { width: rail.width, paddingVertical: paddingBottom }]}>
        <CloseButton />
        <SettingsButton />
        <RecordButton />
        <TakesButton />
        <HelpButton />
      </Group>
    </Group>
  );
});

const TOOL_COLUMN_WIDTH = 60;

const styles = StyleSheet.create({
  stage: { flex: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
  rail: { alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leftReadouts: { flex: 1, flexDirection: 'row' },
  rightReadouts: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  middle: { flex: 1, flexDirection: 'row', paddingRight: TOOL_COLUMN_WIDTH },
  mirroredMiddle: { flex: 1, flexDirection: 'row-reverse', paddingLeft: TOOL_COLUMN_WIDTH },
  tools: { width: TOOL_COLUMN_WIDTH, justifyContent: 'center', gap: spacing.sm },
  workArea: { flex: 1, justifyContent: 'flex-end', marginTop: spacing.sm, marginHorizontal: spacing.sm },
  banner: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', gap: spacing.xs },
  thumbControls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingBottom: spacing.xs },
  dial: { flex: 1, alignItems: 'center' },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  status: { flex: 1, alignItems: 'flex-start' },
  playbackHeader: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
