import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '@/shell/appContext';
import { opacities } from '@/theme';

/** On iOS, a load that is cancelled or yields no image ends without an event, and the next frame would wait for ever. */
const LOAD_TIMEOUT_MS = 1000;

/** The only component that renders for each preview frame. The image view keeps one frame until the next has loaded. */
export const BlenderFrame = observer(function BlenderFrame() {
  const { preview } = useStores();
  const { frame, finishFrameLoad } = preview;

  useEffect(() => {
    const timer = setTimeout(finishFrameLoad, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [finishFrameLoad, frame]);

  return (
    <Image
      testID="blender-frame"
      source={frame && { uri: `data:image/jpeg;base64,${frame.jpegBase64}` }}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
      onLoad={finishFrameLoad}
      onError={finishFrameLoad}
      style={[StyleSheet.absoluteFill, preview.isStale && styles.stale]}
    />
  );
});

const styles = StyleSheet.create({
  stale: { opacity: opacities.disabled },
});
