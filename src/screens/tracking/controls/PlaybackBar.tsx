import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { Button } from '@/components/Button';
import { Glass } from '@/components/Glass';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { useIsLandscape } from '@/components/useIsLandscape';
import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { OverlayText } from '../OverlayText';

/** The slider builds an array of its steps in each render, and a take can have 100,000 frames. */
const MAX_SCRUBBER_STEP_COUNT = 1000;

export const PlaybackBar = observer(function PlaybackBar() {
  const { connection, playback } = useStores();
  const isLandscape = useIsLandscape();
  if (!connection.playback) return null;

  const { paused, startFrame, endFrame } = connection.playback;
  const frame = clamp(playback.currentFrame, { min: startFrame, max: endFrame });
  const frameText = `Frame ${Math.round(frame)} of ${Math.round(endFrame)}`;
  const scrubber = (
    <Slider
      trackOnly
      label="Playback position"
      value={frame}
      valueText={frameText}
      min={startFrame}
      max={endFrame}
      step={Math.max(1, Math.ceil((endFrame - startFrame) / MAX_SCRUBBER_STEP_COUNT))}
      onValueChange={(newFrame) => void playback.seekToFrame(newFrame)}
      style={isLandscape ? styles.fill : styles.portraitScrubber}
    />
  );
  return (
    <Glass radius={30} style={styles.bar}>
      {!isLandscape && scrubber}
      <View style={styles.row}>
        <IconButton
          filled
          icon={paused ? Play : Pause}
          accessibilityLabel={paused ? 'Play' : 'Pause'}
          onPress={() => void playback.setPaused(!paused)}
        />
        <View style={isLandscape ? styles.landscapeTitle : styles.fill}>
          <OverlayText variant="label">{playback.take?.name ?? 'Take in Blender'}</OverlayText>
          <OverlayText variant="footnote" color="textSecondaryOnGlass" tabular>
            {frameText}
          </OverlayText>
        </View>
        {isLandscape && scrubber}
        <Button label="Back to Live" variant="primary" onPress={() => void playback.stopPlayback()} />
      </View>
    </Glass>
  );
});

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  landscapeTitle: { width: 132 },
  portraitScrubber: { marginHorizontal: spacing.md },
});
