import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { CreateCameraButton } from '@/components/CreateCameraButton';
import { useServices, useStores } from '@/shell/appContext';
import type { PreflightFix } from '@/stores/preflightChecks';

export function FixButton({ fix }: { fix: PreflightFix }) {
  const { system } = useServices();
  const { settings } = useStores();
  switch (fix.type) {
    case 'openSettings':
      return <Button label="Open Settings" onPress={() => system.openAppSettings()} />;
    case 'detect':
      return <Button label="Find Computer" onPress={() => router.navigate('/detect')} />;
    case 'createCamera':
      return <CreateCameraButton label="Add Camera" />;
    case 'adoptFps':
      return (
        <Button
          label={`Use ${fix.fps}`}
          accessibilityLabel={`Use ${fix.fps} FPS`}
          haptic="selection"
          onPress={() => settings.setOptions({ recordFps: fix.fps })}
        />
      );
  }
}
