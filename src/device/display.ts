import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockPlatformAsync,
  Orientation,
  unlockAsync,
} from 'expo-screen-orientation';

import { type DisplayService, INTERFACE_ORIENTATIONS, type InterfaceOrientation } from '@/services/display';

const KEEP_AWAKE_TAG = 'tracking';

/** On iOS the library's names are those of UIInterfaceOrientation. UIDeviceOrientation swaps left and right. */
const LIBRARY_ORIENTATIONS: Record<InterfaceOrientation, Orientation> = {
  portrait: Orientation.PORTRAIT_UP,
  'portrait-upside-down': Orientation.PORTRAIT_DOWN,
  'landscape-left': Orientation.LANDSCAPE_LEFT,
  'landscape-right': Orientation.LANDSCAPE_RIGHT,
};

function findInterfaceOrientation(libraryOrientation: Orientation): InterfaceOrientation | undefined {
  return INTERFACE_ORIENTATIONS.find((orientation) => LIBRARY_ORIENTATIONS[orientation] === libraryOrientation);
}

export const display: DisplayService = {
  async getOrientation() {
    // The orientation is unknown until the window appears, and a change event follows then.
    return findInterfaceOrientation(await getOrientationAsync()) ?? 'portrait';
  },

  addOrientationListener(listener) {
    const subscription = addOrientationChangeListener(({ orientationInfo }) => {
      const orientation = findInterfaceOrientation(orientationInfo.orientation);
      if (orientation) listener(orientation);
    });
    return () => subscription.remove();
  },

  lockOrientation(orientation) {
    void lockPlatformAsync({ screenOrientationArrayIOS: [LIBRARY_ORIENTATIONS[orientation]] });
  },

  unlockOrientation() {
    void unlockAsync();
  },

  setKeepAwake(enabled) {
    void (enabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
};
