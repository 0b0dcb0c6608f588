import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../renderApp';
import {
  getLatestPose,
  performAccessibilityAction,
  performGesture,
  renderTracking,
  streamSamples,
  tapPreview,
} from './renderTracking';

const FRAME_HEIGHT = 393;
const FRAME_WIDTH = (FRAME_HEIGHT * 16) / 9;

describe('tap to focus', () => {
  test('sends the tapped point relative to Blender’s frame', async () => {
    const { addon } = await renderTracking();

    await tapPreview({ x: FRAME_WIDTH / 4, y: (FRAME_HEIGHT * 3) / 4 });

    expect(addon.getMessages('focus')[0].normalizedPoint).toEqual([expect.closeTo(0.25), expect.closeTo(0.75)]);
  });

  test('shows the distance at the reticle and in the readout', async () => {
    const { addon } = await renderTracking();
    addon.surfaceDistanceMeters = 12.4;

    await tapPreview();

    expect(screen.getByLabelText('Blender preview')).toHaveTextContent('12.4 m');
    expect(screen.getByRole('button', { name: 'Focus, 12.4 m' })).toBeOnTheScreen();
  });

  test('removes the reticle after a moment', async () => {
    await renderTracking();
    await tapPreview();

    await advanceTime(3000);

    expect(screen.getByLabelText('Blender preview')).toBeEmptyElement();
  });

  test('keeps the focus on empty sky and says so', async () => {
    const { addon } = await renderTracking();
    addon.surfaceDistanceMeters = null;

    await tapPreview();

    expect(screen.getByText('Nothing there. Focus kept.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Focus, 10.0 m' })).toBeOnTheScreen();
  });

  test('uses the measured depth on the phone’s camera', async () => {
    const { addon, services } = await renderTracking();
    services.tracker.depthMeters = 1.7;
    await pressButton('Show phone camera');

    await tapPreview({ x: 852 / 2, y: 393 / 2 });

    expect(services.tracker.measuredPoints).toEqual([{ x: 0.5, y: 0.5 }]);
    expect(addon.getMessages('focus')[0].focusDistanceMeters).toBe(1.7);
  });

  test('VoiceOver focuses on the center', async () => {
    const { addon } = await renderTracking();

    await fireEvent(screen.getByLabelText('Blender preview'), 'accessibilityTap');
    await advanceTime();

    expect(addon.getMessages('focus')[0].normalizedPoint).toEqual([0.5, 0.5]);
  });
});

test.each([
  [2, 70],
  [10, 200],
  [0.1, 12],
])('a pinch by %d× from 35 mm sends %d mm', async (scale, expectedFocalLengthMm) => {
  const app = await renderTracking();

  await performGesture('zoom-pinch', {}, [{ scale }]);
  await streamSamples(app);

  expect(getLatestPose(app).focalLengthMm).toBeCloseTo(expectedFocalLengthMm);
});

describe('dials', () => {
  test.each([
    [/^Lens/, 'Focal Length', 'increment', { focalLengthMm: 50 }],
    [/^Lens/, 'Focal Length', 'decrement', { focalLengthMm: 24 }],
    [/^Focus/, 'Focus Distance', 'decrement', { focusDistanceMeters: 5, depthOfFieldEnabled: true }],
    [/^Iris/, 'F-Stop', 'increment', { fStop: 4, depthOfFieldEnabled: true }],
  ])('%s opens "%s", where %s sends %j', async (readoutName, dialLabel, actionName, expectedFields) => {
    const app = await renderTracking();
    await pressButton(readoutName);

    await performAccessibilityAction(dialLabel, actionName);
    await streamSamples(app);

    expect(getLatestPose(app)).toMatchObject(expectedFields);
  });

  test('a drag from 35 mm past the end clicks at 50, 85, 135 and 200 mm', async () => {
    const { services } = await renderTracking();
    await pressButton('Lens, 35 mm');
    services.haptics.playedFeedback.length = 0;
    const dragEvents = Array.from({ length: 100 }, (_, index) => ({ translationX: -3 * index }));

    await performGesture('dial-pan', { translationX: 0 }, dragEvents);

    expect(screen.getByRole('button', { name: 'Lens, 200 mm' })).toBeOnTheScreen();
    expect(services.haptics.playedFeedback).toEqual(Array(4).fill('selection'));
  });

  test('Off on the iris dial turns depth of field off', async () => {
    const app = await renderTracking();
    await tapPreview();
    await pressButton('Iris, f/2.8');

    await pressButton('Depth of field off');
    await streamSamples(app);

    expect(getLatestPose(app).depthOfFieldEnabled).toBe(false);
    expect(screen.getByRole('button', { name: 'Iris, Off' })).toBeOnTheScreen();
  });

  test('the iris says that an older add-on does not support it', async () => {
    await renderTracking({ addonOptions: { supportsExtension: false } });

    await pressButton(/^Iris/);

    expect(screen.getByRole('alert')).toHaveTextContent('This needs a newer version of the add-on');
  });
});
