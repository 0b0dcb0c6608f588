import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useServices, useStores } from '@/shell/appContext';
import type { PreflightFix } from '@/stores/preflightChecks';

function CreateCameraButton() {
  const { cameras } = useStores();
  const [isRequested, setRequested] = useState(false);

  // After a success, the button stays until the next scene update, and another tap would create a second camera.
  async function createCamera(): Promise<void> {
    setRequested(true);
    setRequested(await cameras.createCamera());
  }

  return (
    <Button
      label="Add Camera"
      disabledReason={isRequested ? 'Blender is adding the camera.' : null}
      onPress={createCamera}
    />
  );
}

export function FixButton({ fix }: { fix: PreflightFix }) {
  const { system } = useServices();
  const { settings } = useStores();
  switch (fix.type) {
    case 'openSettings':
      return <Button label="Open Settings" onPress={() => system.openAppSettings()} />;
    case 'detect':
      return <Button label="Find Computer" onPress={() => router.navigate('/detect')} />;
    case 'createCamera':
      return <CreateCameraButton />;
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
