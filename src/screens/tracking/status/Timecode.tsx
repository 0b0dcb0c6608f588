import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { useStores } from '@/shell/appContext';
import { colors, radii, sizes, spacing } from '@/theme';

import { formatTimecode } from '../formatters';
import { OverlayText } from '../OverlayText';

const UPDATE_INTERVAL_MS = 70;

function TimecodeDisplay({ text, isRecording }: { text: string; isRecording?: boolean }) {
  return (
    <Glass accessible role="timer" accessibilityLabel="Timecode" aria-valuetext={text} style={styles.capsule}>
      {isRecording && <View style={styles.recordingFill} />}
      <OverlayText variant="timecode" tabular>
        {text}
      </OverlayText>
    </Glass>
  );
}

/** Reads the take's length on a timer, so that a pose causes no render. */
function RunningTimecode({ fps }: { fps: number }) {
  const { recording } = useStores();
  const [elapsedSeconds, setElapsedSeconds] = useState(recording.getElapsedSeconds);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds(recording.getElapsedSeconds()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recording]);
  return <TimecodeDisplay isRecording text={formatTimecode(elapsedSeconds, fps)} />;
}

export const Timecode = observer(function Timecode() {
  const { connection, playback, recording, settings } = useStores();
  const { recordFps } = settings.values;
  if (recording.phase === 'recording') return <RunningTimecode fps={recordFps} />;
  if (recording.phase === 'saving') return <TimecodeDisplay text="Saving…" />;

  const elapsedSceneFrames = connection.playback ? playback.currentFrame - connection.playback.startFrame : 0;
  const elapsedSeconds = elapsedSceneFrames / (connection.sceneFps ?? recordFps);
  return <TimecodeDisplay text={formatTimecode(elapsedSeconds, playback.take?.fps ?? recordFps)} />;
});

const styles = StyleSheet.create({
  capsule: {
    minWidth: 156,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  recordingFill: { position: 'absolute', inset: 0, borderRadius: radii.panel, backgroundColor: colors.dangerFill },
});
