import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/components/useIsLandscape';
import { useStores } from '@/shell/appContext';
import { colors } from '@/theme';

import { LandscapeControls } from './layout/LandscapeControls';
import { PortraitControls } from './layout/PortraitControls';
import { OverlayContext, OverlayState } from './overlayState';
import { CameraPicker } from './panels/CameraPicker';
import { PanelBackdrop } from './panels/PanelBackdrop';
import { SettingsPanel } from './panels/SettingsPanel';
import { BlockingCard, getBlockingReason } from './status/BlockingCard';
import { Viewfinder } from './viewfinder/Viewfinder';

function useScreenLifecycle(): void {
  const { tracker } = useStores();
  const isFocused = useIsFocused();
  useEffect(() => tracker.setScreenState(isFocused ? 'visible' : 'covered'), [isFocused, tracker]);
  useEffect(() => () => tracker.setScreenState('closed'), [tracker]);
}

export const TrackingScreen = observer(function TrackingScreen() {
  const stores = useStores();
  const isLandscape = useIsLandscape();
  const [overlays] = useState(() => new OverlayState());
  useScreenLifecycle();

  const blockingReason = getBlockingReason(stores);
  if (blockingReason) return <BlockingCard reason={blockingReason} />;

  const Controls = isLandscape ? LandscapeControls : PortraitControls;
  return (
    <OverlayContext value={overlays}>
      <View style={styles.screen}>
        <Viewfinder />
        {overlays.panel ? <PanelBackdrop /> : <Controls />}
        {overlays.panel === 'settings' && <SettingsPanel />}
        {overlays.panel === 'cameras' && <CameraPicker />}
      </View>
    </OverlayContext>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
});
