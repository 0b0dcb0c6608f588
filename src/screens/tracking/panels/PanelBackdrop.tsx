import { observer } from 'mobx-react-lite';
import { Pressable, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { RecordButton } from '../controls/RecordButton';
import { Group } from '../layout/Group';
import { useTrackingLayout } from '../layout/trackingLayout';
import { useOverlays } from '../overlayState';
import { Timecode } from '../status/Timecode';

/** Replaces the controls while a panel is open, so that the whole picture shows. A tap on it closes the panel. */
export const PanelBackdrop = observer(function PanelBackdrop() {
  const { closePanel } = useOverlays();
  const { isLandscape, insets, rail, panel } = useTrackingLayout();
  const landscapeStyle = {
    bottom: panel.height,
    flexDirection: rail.side === 'left' ? 'row-reverse' : 'row',
    paddingHorizontal: Math.max(insets.left, spacing.xxl),
  } as const;
  return (
    <>
      <Pressable testID="panel-backdrop" accessible={false} onPress={closePanel} style={StyleSheet.absoluteFill} />
      <Group style={[styles.controls, isLandscape ? landscapeStyle : { paddingTop: insets.top + spacing.xs }]}>
        <Timecode />
        {isLandscape && <RecordButton />}
      </Group>
    </>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', justifyContent: 'space-between' },
});
