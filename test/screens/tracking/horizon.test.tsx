import { act, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Horizon } from '@/screens/tracking/viewfinder/Horizon';
import { AppContext } from '@/shell/appContext';
import { loadStores, type Stores } from '@/stores/loadStores';
import { colors } from '@/theme';

import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createRotation } from '../../geometry';

let services: FakeServices;
let stores: Stores;

// The horizon is rendered alone, because the router's test library replaces Reanimated with a mock.
beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  stores = await loadStores(services);
  stores.settings.selectPreset('raw');
  stores.tracker.setScreenState('visible');
  services.tracker.emitSample();
  await render(
    <AppContext value={{ services, stores, Wrapper: Fragment }}>
      <Horizon />
    </AppContext>,
  );
});

afterEach(() => stores.dispose());

function turnPhone(angles, waitMs = 1000) {
  services.tracker.emitSample({ rotation: createRotation(angles) });
  return act(() => jest.advanceTimersByTimeAsync(waitMs));
}

function getStyle(testId: string) {
  return getAnimatedStyle(screen.getAllByTestId(testId)[0]);
}

function getRollDegrees() {
  return parseFloat(getStyle('horizon').transform[0].rotate);
}

test('turns clockwise when the phone’s right side is raised', async () => {
  await turnPhone({ roll: 10 });

  expect(getRollDegrees()).toBeCloseTo(10);
});

test('the ladder moves down when the phone tilts up', async () => {
  await turnPhone({ pitch: 10 });

  expect(getStyle('pitch-ladder').transform[0].translateY).toBeGreaterThan(0);
});

test.each([
  [0.5, 'accent'],
  [3, 'text'],
  [-3, 'text'],
])('at a roll of %d° the line has the %s color', async (roll, colorName) => {
  await turnPhone({ roll });

  expect(getStyle('roll-segment').backgroundColor).toBe(colors[colorName]);
});

test('takes the short way through a roll of 180°', async () => {
  await turnPhone({ roll: 175 });

  await turnPhone({ roll: -175 });

  expect(getRollDegrees()).toBeCloseTo(185);
});

test('eases towards a new roll', async () => {
  await turnPhone({ roll: 10 }, 80);

  expect(getRollDegrees()).toBeGreaterThan(0);
  expect(getRollDegrees()).toBeLessThan(9.5);
});

test('has no easing once Reduce Motion is turned on', async () => {
  await act(() => services.accessibility.setPreferences({ reduceMotion: true }));

  await turnPhone({ roll: 10 }, 80);

  expect(getRollDegrees()).toBeCloseTo(10);
});
