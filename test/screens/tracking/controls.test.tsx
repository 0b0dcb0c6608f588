import { fireEvent, screen } from '@testing-library/react-native';

import { rotateVector } from '../../geometry';
import { pressButton, runAction } from '../renderApp';
import {
  getLatestPose,
  performAccessibilityAction,
  renderTracking,
  startGesture,
  streamSamples,
} from './renderTracking';

function walkRight(app, startMeters = 0) {
  return streamSamples(app, 1, (fraction) => ({ position: [startMeters + Math.min(1, 2 * fraction), 0, 0] }));
}

async function renderJoysticks() {
  const app = await renderTracking();
  await pressButton('Move', 'switch');
  return app;
}

function pushJoystick(testId, translationX, translationY) {
  return startGesture(testId, {}, [{ translationX, translationY }]);
}

/** Measures over one second, after the easing has ended. */
async function measureVelocity(app) {
  await streamSamples(app, 1.5);
  const startPosition = getLatestPose(app).position;
  await streamSamples(app, 1);
  return getLatestPose(app).position.map((value, axis) => value - startPosition[axis]);
}

function matchVector(vector) {
  return vector.map((value) => expect.closeTo(value, 2));
}

test('Recenter makes the current position the origin', async () => {
  const app = await renderTracking();
  await walkRight(app);

  await pressButton('Recenter');
  await streamSamples(app);

  expect(getLatestPose(app).position).toEqual(matchVector([0, 0, 0]));
});

describe('Hold', () => {
  test('keeps the camera still while it is pressed', async () => {
    const app = await renderTracking();

    await startGesture('hold-press');
    await walkRight(app);

    expect(getLatestPose(app).position).toEqual(matchVector([0, 0, 0]));
  });

  test.each(['end', 'cancel'])('continues from the held position after the touch’s %s', async (release) => {
    const app = await renderTracking();
    const gesture = await startGesture('hold-press');
    await walkRight(app);

    await runAction(() => gesture[release]());
    await walkRight(app, 1);

    expect(getLatestPose(app).position[0]).toBeCloseTo(1, 1);
  });

  test('ends when a panel replaces the button under the finger', async () => {
    const app = await renderTracking();
    await startGesture('hold-press');

    await pressButton('Settings');
    await walkRight(app);

    expect(getLatestPose(app).position[0]).toBeCloseTo(1, 1);
  });

  test('is a toggle for VoiceOver', async () => {
    await renderTracking();

    await fireEvent(screen.getByRole('switch', { name: 'Hold' }), 'accessibilityTap');

    expect(screen.getByRole('switch', { name: 'Hold' })).toBeChecked();
  });
});

describe('Move', () => {
  test('the joysticks are hidden until asked for', async () => {
    await renderTracking();

    expect(screen.queryByLabelText('Dolly and truck')).toBeNull();
  });

  test.each([
    ['dollies forward', 'dolly-joystick', [0, -200], [0, 0, -1]],
    ['trucks right', 'dolly-joystick', [200, 0], [1, 0, 0]],
    ['pedestals up', 'pedestal-joystick', [0, -200], [0, 1, 0]],
  ])('a full push %s at the move speed', async (_, testId, drag, expectedVelocity) => {
    const app = await renderJoysticks();

    await pushJoystick(testId, ...drag);

    expect(await measureVelocity(app)).toEqual(matchVector(expectedVelocity));
  });

  test('a push to the right pans right', async () => {
    const app = await renderJoysticks();

    await pushJoystick('pedestal-joystick', 200, 0);
    await streamSamples(app, 1);

    const [forwardX] = rotateVector(getLatestPose(app).rotation, [0, 0, -1]);
    expect(forwardX).toBeGreaterThan(0.3);
  });

  test('releasing one joystick stops only its own axes', async () => {
    const app = await renderJoysticks();
    const dollyGesture = await pushJoystick('dolly-joystick', 0, -200);
    await pushJoystick('pedestal-joystick', 0, -200);

    await runAction(() => dollyGesture.end());

    expect(await measureVelocity(app)).toEqual(matchVector([0, 1, 0]));
  });

  test('hiding a deflected joystick stops the camera', async () => {
    const app = await renderJoysticks();
    await pushJoystick('dolly-joystick', 0, -200);

    await pressButton('Move', 'switch');

    expect(await measureVelocity(app)).toEqual(matchVector([0, 0, 0]));
  });

  test('a VoiceOver action deflects the joystick', async () => {
    const app = await renderJoysticks();

    await performAccessibilityAction('Dolly and truck', 'left');

    expect(await measureVelocity(app)).toEqual(matchVector([-1, 0, 0]));
  });
});

describe('camera picker', () => {
  test('switches Blender to the chosen camera', async () => {
    const { addon } = await renderTracking();
    await runAction(() => addon.updateScene({ cameraNames: ['Camera', 'Wide'] }));
    await pressButton('Camera, Camera');

    await pressButton('Wide');

    expect(addon.scene.getState().cameraName).toBe('Wide');
    expect(screen.getByRole('button', { name: 'Wide' })).toBeSelected();
  });

  test('adds a camera to the scene', async () => {
    const { addon } = await renderTracking();
    await pressButton('Camera, Camera');

    await pressButton('Add Camera');

    expect(addon.scene.getState().cameraNames).toHaveLength(2);
  });
});
