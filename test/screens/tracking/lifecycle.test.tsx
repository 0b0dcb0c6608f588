import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../../fakes/createFakeServices';
import type { FakeTracker } from '../../fakes/fakeTracker';
import { advanceTime, pressButton, runAction } from '../renderApp';
import { renderTracking, streamSamples } from './renderTracking';

function renderWithTracker(trackerState: Partial<FakeTracker>) {
  const services = createFakeServices();
  Object.assign(services.tracker, trackerState);
  return renderTracking({ services });
}

test('keeps the screen on for ten minutes without a touch', async () => {
  const { services } = await renderTracking();

  await advanceTime(10 * 60 * 1000);

  expect(services.display.keepAwake).toBe(true);
});

test('pauses tracking while Help covers the screen', async () => {
  const { services } = await renderTracking();

  await pressButton('Help');

  expect(services.tracker.isSessionRunning).toBe(false);
});

test('keeps control of the camera while Help covers the screen', async () => {
  const { addon } = await renderTracking();

  await pressButton('Help');

  expect(addon.getMessages('release_control')).toEqual([]);
});

test('only the Tracking screen hides the system status bar', async () => {
  await renderTracking();

  const nativeScreens = screen.container.queryAll(({ props }) => props.statusBarHidden);

  expect(nativeScreens).toHaveLength(1);
  expect(nativeScreens[0]).toContainElement(screen.getByTestId('viewfinder'));
});

test('resumes tracking when the covering screen closes', async () => {
  const { services } = await renderTracking();
  await pressButton('Takes');

  await runAction(() => router.back());

  expect(services.tracker.isSessionRunning).toBe(true);
});

test('Close returns to Connections', async () => {
  const { getPathname } = await renderTracking();

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});

test('Close releases the camera', async () => {
  const { addon } = await renderTracking();

  await pressButton('Close');

  expect(addon.getMessages('release_control')).toHaveLength(1);
});

test('Close lets the screen turn off again', async () => {
  const { services } = await renderTracking();

  await pressButton('Close');

  expect(services.display.keepAwake).toBe(false);
});

test('is live again after a return from the background', async () => {
  const app = await renderTracking();
  await runAction(() => app.services.appState.setForeground(false));

  await runAction(() => app.services.appState.setForeground(true));
  await streamSamples(app);

  expect(screen.getByLabelText(/^Live, WebSocket/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

test('starts tracking once the operator grants camera access', async () => {
  const { services } = await renderWithTracker({ cameraPermission: 'undetermined' });

  await pressButton('Continue');

  expect(services.tracker.isSessionRunning).toBe(true);
  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('offers the system settings once the operator refuses camera access', async () => {
  await renderWithTracker({ cameraPermission: 'undetermined', permissionPromptResult: 'denied' });

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('says that a device without world tracking cannot track', async () => {
  await renderWithTracker({ supported: false });

  expect(screen.getByRole('heading', { name: 'This device can’t track' })).toBeOnTheScreen();
});

test('Try Again restarts a failed AR session', async () => {
  const { services } = await renderTracking();
  await runAction(() => services.tracker.emitSessionEvent({ type: 'failed', message: 'A sensor failed.' }));
  expect(screen.getByText(/A sensor failed\./)).toBeOnTheScreen();

  await pressButton('Try Again');

  expect(services.tracker.isSessionRunning).toBe(true);
});
