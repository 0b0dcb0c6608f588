import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useStores } from '@/shell/appContext';
import { opacities } from '@/theme';

/** The only component that renders for each preview frame. The image view keeps one frame until the next has loaded. */
export const BlenderFrame = observer(function BlenderFrame() {
  const { preview } = useStores();
  return (
    <Image
      testID="blender-frame"
      source={preview.frame && { uri: `data:image/jpeg;base64,${preview.frame.jpegBase64}` }}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
      onLoad={preview.finishFrameLoad}
      onError={preview.finishFrameLoad}
      style={[StyleSheet.absoluteFill, preview.isStale && styles.stale]}
    />
  );
});

const styles = StyleSheet.create({
  stale: { opacity: opacities.disabled },
});
