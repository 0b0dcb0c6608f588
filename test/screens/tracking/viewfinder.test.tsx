import { act, fireEvent, screen } from '@testing-library/react-native';
import { spy } from 'mobx';
import { StyleSheet } from 'react-native';

import { createFakeServices } from '../../fakes/createFakeServices';
import { FakeDisplay } from '../../fakes/fakeDisplay';
import { createRotation, getAngleDegrees } from '../../geometry';
import { advanceTime, pressButton, runAction, STUDIO_PROFILE } from '../renderApp';
import { getLatestPose, LANDSCAPE_METRICS, renderTracking, streamSamples } from './renderTracking';

/** Returns the names of the observer components that `action` invalidates. */
async function listRenderedObservers(action) {
  const names = new Set();
  const stopSpy = spy((event) => {
    if (event.type === 'reaction' && event.name.startsWith('observer')) names.add(event.name);
  });
  await action();
  stopSpy();
  return [...names];
}

describe('picture', () => {
  test.each(['load', 'error'])('acknowledges a frame after the image’s %s event', async (eventName) => {
    const { addon } = await renderTracking();
    expect(addon.getMessages('preview_ack')).toEqual([]);

    await fireEvent(screen.getByTestId('blender-frame'), eventName, { nativeEvent: {} });
    await advanceTime(20);

    expect(addon.getMessages('preview_ack')).toMatchObject([{ frameId: 1 }]);
  });

  test('acknowledges a frame for which the image reports no event', async () => {
    const { addon } = await renderTracking();

    await advanceTime(2000);

    expect(addon.getMessages('preview_ack')[0]).toMatchObject({ frameId: 1 });
  });

  test('dims the last frame while reconnecting', async () => {
    const { addon } = await renderTracking();

    await runAction(() => addon.stop());

    expect(screen.getByTestId('blender-frame')).toHaveStyle({ opacity: 0.4 });
  });

  test('switches to the phone’s camera, labelled', async () => {
    await renderTracking();

    await pressButton('Show phone camera');

    expect(screen.getByLabelText('Phone camera preview')).toBeOnTheScreen();
    expect(screen.getByText('Phone camera')).toBeOnTheScreen();
  });

  test('switches back to Blender’s picture', async () => {
    await renderTracking();
    await pressButton('Show phone camera');

    await pressButton('Show Blender preview');

    expect(screen.getByLabelText('Blender preview')).toBeOnTheScreen();
  });

  test.each([
    ['No preview over UDP', { profiles: [{ ...STUDIO_PROFILE, transport: 'udp' }] }],
    ['This add-on has no preview', { addonOptions: { supportsExtension: false } }],
  ])('labels the phone’s camera with "%s"', async (cause, options) => {
    await renderTracking(options);

    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('says that Blender needs a 3D Viewport for the preview', async () => {
    const { addon } = await renderTracking();

    await runAction(() => addon.updateScene({ previewIssue: 'no_3d_view' }));

    expect(screen.getByText('Open a 3D Viewport in Blender')).toBeOnTheScreen();
  });

  test('a new frame renders only the image', async () => {
    const app = await renderTracking({ addonOptions: { renderFrame: ({ position }) => btoa(position.join()) } });
    await streamSamples(app, 0.2, (fraction) => ({ position: [0.1 * fraction, 0, 0] }));

    const observerNames = await listRenderedObservers(() =>
      fireEvent(screen.getByTestId('blender-frame'), 'load', { nativeEvent: {} }),
    );

    expect(observerNames).toEqual(['observerBlenderFrame']);
  });

  test.each([
    ['landscape-right', 0, LANDSCAPE_METRICS],
    ['landscape-left', 180, LANDSCAPE_METRICS],
    ['portrait', -90, undefined],
    ['portrait-upside-down', 90, undefined],
  ])('a 1080×1920 render is level and uncropped in %s', async (orientation, deviceRollDegrees, metrics) => {
    const services = createFakeServices({ display: new FakeDisplay(orientation) });
    services.tracker.emitSample({ rotation: createRotation({ roll: deviceRollDegrees }) });
    const app = await renderTracking({ services, metrics, addonOptions: { renderFrame: ({ width }) => btoa(width) } });
    await fireEvent(screen.getByTestId('blender-frame'), 'load', { nativeEvent: {} });

    app.addon.updateScene({ renderAspect: 1080 / 1920 });
    await streamSamples(app, 0.5);

    const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId('viewfinder').props.style);
    expect(width / height).toBeCloseTo(1080 / 1920);
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(left + width).toBeLessThanOrEqual(metrics ? 852 : 393);
    expect(top + height).toBeLessThanOrEqual(metrics ? 393 : 852);
    expect(getAngleDegrees(getLatestPose(app).rotation, createRotation())).toBeCloseTo(0);
  });
});

test('a pose causes no React render, also during a take', async () => {
  const onRender = jest.fn();
  const { services } = await renderTracking({ onRender });
  await pressButton('Record');
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  await act(() => services.tracker.emitSample({ position: [0.01, 0, 0], rotation: createRotation({ roll: 2 }) }));

  expect(onRender).not.toHaveBeenCalled();
});
