import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, runAction } from '../renderApp';
import { performAccessibilityAction, renderTracking, streamSamples } from './renderTracking';

async function renderRecording(durationSeconds = 1) {
  const app = await renderTracking();
  await pressButton('Record');
  await streamSamples(app, durationSeconds);
  return app;
}

async function renderCountdown() {
  const app = await renderTracking();
  await runAction(() => app.stores.settings.setOptions({ countdownEnabled: true }));
  await pressButton('Record');
  return app;
}

async function renderPlayback() {
  const app = await renderRecording(2);
  await pressButton('Stop recording');
  await runAction(() => app.stores.playback.playTake(app.stores.takes.all[0].id));
  return app;
}

describe('recording', () => {
  test('the timecode counts frames at the record FPS', async () => {
    await renderRecording(1.5);

    await advanceTime();

    expect(screen.getByRole('timer', { name: 'Timecode' })).toHaveTextContent('00:00:01:12');
  });

  test.each(['Close', 'Takes', 'Help', 'Recenter', 'Camera, Camera', 'FPS, 24'])(
    '"%s" is disabled during a take and says why',
    async (name) => {
      await renderRecording(0.1);

      await pressButton(name);

      expect(screen.getByRole('button', { name })).toBeDisabled();
      expect(screen.getByRole('alert')).toHaveTextContent('Stop recording first');
    },
  );

  test('the FPS in Settings cannot change during a take', async () => {
    await renderRecording(0.1);
    await pressButton('Settings');
    await pressButton('Recording', 'radio');

    await pressButton('60', 'radio');

    expect(screen.getByRole('radio', { name: '24' })).toBeChecked();
  });

  test.each([
    ['Connect to Blender first', (addon) => addon.stop()],
    ['Press Resume in Blender first', (addon) => addon.updateScene({ controlPaused: true })],
    ['Add a camera to the scene first', (addon) => addon.updateScene({ cameraName: null })],
  ])('a disabled Record says "%s"', async (reason, causeFault) => {
    const { addon } = await renderTracking();
    await runAction(() => causeFault(addon));

    await pressButton('Record');

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(addon.getMessages('rec')).toEqual([]);
  });

  test('the countdown shows the remaining seconds', async () => {
    await renderCountdown();

    await advanceTime(1000);

    expect(screen.getByRole('timer', { name: 'Recording starts in 2' })).toBeOnTheScreen();
  });

  test('a cancelled countdown starts no take', async () => {
    const { addon } = await renderCountdown();

    await pressButton('Cancel countdown');
    await advanceTime(4000);

    expect(addon.getMessages('rec')).toEqual([]);
  });

  test('shows that the take is saving until Blender answers', async () => {
    const { addon } = await renderRecording();
    addon.ignoreNextCommand('rec');

    await pressButton('Stop recording');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Saving take' })).toBeDisabled();
  });

  test('marks the Takes button when a disconnect fails the take', async () => {
    const { addon } = await renderRecording();

    await runAction(() => addon.stop());

    expect(screen.getByRole('button', { name: 'Takes, last take failed' })).toBeEnabled();
  });
});

describe('playback', () => {
  test('Pause pauses the take in Blender', async () => {
    const { addon } = await renderPlayback();

    await pressButton('Pause');

    expect(addon.scene.getState().playback.paused).toBe(true);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('the scrubber moves Blender’s current frame', async () => {
    const { addon } = await renderPlayback();
    await pressButton('Pause');
    const pausedFrame = addon.scene.getState().currentFrame;

    await performAccessibilityAction('Playback position', 'increment');

    expect(addon.scene.getState().currentFrame).toBeGreaterThan(pausedFrame);
  });

  test('Back to Live makes the camera recordable again', async () => {
    await renderPlayback();
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();

    await pressButton('Back to Live');

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});
