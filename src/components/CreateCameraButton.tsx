import { useState } from 'react';

import { useStores } from '@/shell/appContext';

import { Button, type ButtonProps } from './Button';

/** Gives a scene without a camera its first one. */
export function CreateCameraButton({ label, variant }: Pick<ButtonProps, 'label' | 'variant'>) {
  const { cameras } = useStores();
  const [isRequested, setRequested] = useState(false);

  // After a success, the button stays until the next scene update, and another tap would create a second camera.
  async function createCamera(): Promise<void> {
    setRequested(true);
    setRequested(await cameras.createCamera());
  }

  return (
    <Button
      label={label}
      accessibilityLabel="Add Camera"
      variant={variant}
      disabledReason={isRequested ? 'Blender is adding the camera.' : null}
      onPress={createCamera}
    />
  );
}
