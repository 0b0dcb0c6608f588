import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/services';

const FRAME_INTERVAL_MS = 1000 / 30;

interface FakeCameraViewProps extends CameraViewProps {
  renderJpegBase64(): string;
}

export function FakeCameraView({ style, renderJpegBase64 }: FakeCameraViewProps) {
  const imageRef = useRef<HTMLImageElement>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const source = `data:image/jpeg;base64,${renderJpegBase64()}`;
      if (imageRef.current && imageRef.current.src !== source) imageRef.current.src = source;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [renderJpegBase64]);

  return (
    <View style={style}>
      <img ref={imageRef} className="camera-image" alt="" />
    </View>
  );
}
