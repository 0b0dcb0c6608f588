import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NO_WIFI_STATUS } from '../../fakes/fakeNetwork';
import { advanceTime, pressButton, renderApp, runAction } from '../renderApp';
import { renderTracking, streamSamples } from './renderTracking';

function leaveNetwork({ services }, status) {
  services.sockets.dropFilter = () => true;
  services.network.setStatus(status);
}

test('shows transport, latency and packet rate while live', async () => {
  const app = await renderTracking();
  app.services.sockets.latencyMs = 3;

  await streamSamples(app, 3);

  expect(screen.getByText(/^WebSocket · [56] ms · (59|60|61) Hz$/)).toBeOnTheScreen();
});

test.each([
  ['Wi-Fi off', (app) => leaveNetwork(app, NO_WIFI_STATUS)],
  ['Different network', (app) => leaveNetwork(app, { wifiConnected: true, ipAddress: '10.0.0.5' })],
  ['Add-on not responding on port 9000', ({ addon }) => (addon.responding = false)],
  ['Add-on closed connection', ({ addon }) => addon.stop()],
  ['The camera is hidden in Blender', ({ addon }) => addon.updateScene({ cameraIssue: 'hidden' })],
  [
    'Constraint “Track To” overrides the phone',
    ({ addon }) => addon.updateScene({ overridingConstraintName: 'Track To' }),
  ],
  [
    'Tracking paused: the camera is unavailable',
    ({ services }) => services.tracker.emitSessionEvent({ type: 'interrupted' }),
  ],
  ['Paused in Blender', ({ addon }) => addon.updateScene({ controlPaused: true })],
  ['This camera can’t move', ({ addon }) => addon.updateScene({ cameraIssue: 'not_editable' })],
])('reports "%s"', async (message, causeFault) => {
  const app = await renderTracking();

  await runAction(() => causeFault(app));
  await advanceTime(5000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['insufficientFeatures', 'Tracking limited: low light or featureless surface'],
  ['excessiveMotion', 'Tracking limited: moving too fast'],
  ['initializing', 'Starting tracking: move the phone slowly'],
  ['relocalizing', 'Resuming tracking: look around slowly'],
])('explains tracking that is limited by %s', async (limitedReason, diagnostic) => {
  const app = await renderTracking();

  await streamSamples(app, 0.1, () => ({ trackingState: 'limited', limitedReason }));

  expect(screen.getByText(diagnostic)).toBeOnTheScreen();
});

test('a diagnostic links to Help', async () => {
  const { addon, getPathname } = await renderTracking();
  await runAction(() => addon.stop());

  await pressButton('Reconnecting, Add-on closed connection');

  expect(getPathname()).toBe('/help');
});

test('shows the phone camera and the horizon without Wi-Fi', async () => {
  const app = await renderApp({ route: '/tracking' });

  await runAction(() => leaveNetwork(app, NO_WIFI_STATUS));
  await streamSamples(app);

  expect(screen.getByLabelText('Offline, Wi-Fi off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone camera preview')).toBeOnTheScreen();
  expect(screen.getByTestId('horizon', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('says where to approve the phone', async () => {
  await renderTracking({ addonOptions: { requiresApproval: true } });

  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Press Allow/);
});

test('says that Blender denied the phone', async () => {
  const { addon } = await renderTracking({ addonOptions: { requiresApproval: true } });

  addon.denyDevice();
  await advanceTime(5000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Blender denied this phone/);
});

test('says that another phone has the camera', async () => {
  const { addon } = await renderTracking();
  await runAction(() => addon.stop());

  addon.busy = true;
  addon.start();
  await advanceTime(5000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Another phone has the camera/);
});

test('Add Camera makes a scene without a camera recordable', async () => {
  const { addon } = await renderTracking();
  await runAction(() => addon.updateScene({ cameraName: null, cameraNames: [] }));

  await pressButton('Add Camera');

  expect(screen.queryByText('The scene has no camera')).toBeNull();
  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

test('a double tap on Add Camera creates one camera', async () => {
  const { addon } = await renderTracking();
  await runAction(() => addon.updateScene({ cameraName: null, cameraNames: [] }));
  await fireEvent.press(screen.getByRole('button', { name: 'Add Camera' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Add Camera' }));
  await advanceTime();

  expect(addon.scene.getState().cameraNames).toHaveLength(1);
});

test('announces an instruction to VoiceOver', async () => {
  const { addon } = await renderTracking();

  await runAction(() => addon.updateScene({ controlPaused: true }));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('Paused in Blender'),
    { queue: true },
  );
});
