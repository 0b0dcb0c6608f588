import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockPlatformAsync,
  Orientation,
} from 'expo-screen-orientation';

import { display } from '@/device/display';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: jest.fn(),
  getOrientationAsync: jest.fn(),
  lockPlatformAsync: jest.fn(),
}));

test.each([
  ['PORTRAIT_UP', 'portrait'],
  ['PORTRAIT_DOWN', 'portrait-upside-down'],
  ['LANDSCAPE_LEFT', 'landscape-left'],
  ['LANDSCAPE_RIGHT', 'landscape-right'],
  ['UNKNOWN', 'portrait'],
])('reads %s as %s', async (libraryName, expectedOrientation) => {
  getOrientationAsync.mockResolvedValue(Orientation[libraryName]);

  expect(await display.getOrientation()).toBe(expectedOrientation);
});

test('reports only changes to a known orientation', () => {
  const listener = jest.fn();
  display.addOrientationListener(listener);

  for (const orientation of [Orientation.LANDSCAPE_LEFT, Orientation.UNKNOWN]) {
    addOrientationChangeListener.mock.lastCall[0]({ orientationInfo: { orientation } });
  }

  expect(listener.mock.calls).toEqual([['landscape-left']]);
});

test('locks to one landscape orientation, not both', () => {
  display.lockOrientation('landscape-right');

  expect(lockPlatformAsync).toHaveBeenCalledWith({ screenOrientationArrayIOS: [Orientation.LANDSCAPE_RIGHT] });
});

test('releases the keep-awake tag that it activated', () => {
  display.setKeepAwake(true);

  display.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
