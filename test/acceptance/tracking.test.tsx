import { screen } from '@testing-library/react-native';
import { unique } from 'remeda';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressButton, runAction } from '../screens/renderApp';
import {
  getLatestPose,
  performAccessibilityAction,
  renderTracking,
  streamSamples,
  tapPreview,
} from '../screens/tracking/renderTracking';

test('live streaming: a move of 10 cm along x reaches the add-on as 0.10 m', async () => {
  const app = await renderTracking();

  await streamSamples(app, 1, (fraction) => ({ position: [0.1 * fraction, 0, 0] }));

  expect(getLatestPose(app).position[0]).toBeCloseTo(0.1, 2);
});

test('Rotation Only: walking forward leaves the position constant', async () => {
  const app = await renderTracking();
  await pressButton('Rotation Only', 'switch');
  app.addon.clearMessages();

  await streamSamples(app, 1, (fraction) => ({ position: [0, 0, -fraction] }));

  const positions = app.addon.getMessages('pose').map((pose) => pose.position.join());
  expect(positions).toHaveLength(60);
  expect(unique(positions)).toHaveLength(1);
});

test('auto reconnect: a restarted add-on is live again within 5 s, with no tap', async () => {
  const { addon } = await renderTracking();
  await runAction(() => addon.stop());
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

  addon.start();
  await advanceTime(5000);

  expect(screen.getByLabelText(/^Live, WebSocket/)).toBeOnTheScreen();
});

test('legacy fallback: Auto goes live over UDP with an add-on that has no WebSocket', async () => {
  await renderTracking({ addonOptions: { transports: ['udp'], supportsExtension: false } });

  await advanceTime(2000);

  expect(screen.getByLabelText(/^Live, UDP/)).toBeOnTheScreen();
});

test('preset modified: changing Smoothing on Dolly marks the chip and keeps y locked', async () => {
  const app = await renderTracking();
  await pressButton('Settings');
  await pressButton('Dolly');

  await performAccessibilityAction('Smoothing', 'decrement');
  await pressButton('Close Settings');
  await streamSamples(app, 1, (fraction) => ({ position: [0.5 * fraction, 0.5 * fraction, 0] }));

  expect(screen.getByRole('button', { name: /^Preset/ })).toHaveTextContent('Dolly (modified)');
  expect(getLatestPose(app).position).toEqual([expect.closeTo(0.5, 1), 0, 0]);
});

test('record a take: 4 s at 25 FPS is listed as a saved take of about 100 frames', async () => {
  const app = await renderTracking();
  await pressButton('FPS, 24');
  await pressButton('25', 'radio');
  await pressButton('Close Settings');

  await pressButton('Record');
  await streamSamples(app, 4);
  await pressButton('Stop recording');
  await pressButton('Takes');

  expect(app.stores.takes.all).toMatchObject([{ status: 'saved', fps: 25 }]);
  expect(screen.getByRole('button', { name: /^Take 1/ })).toHaveTextContent(/(99|100|101) frames · 25 FPS/);
});

test('tap to focus: a tap on the preview sends a distance above 0', async () => {
  const { addon } = await renderTracking();

  await tapPreview();

  expect(addon.getMessages('focus')).toHaveLength(1);
  expect(addon.getMessages('focus')[0].focusDistanceMeters).toBeGreaterThan(0);
});

test('camera denied: a blocking card links to the system settings', async () => {
  const services = createFakeServices();
  services.tracker.cameraPermission = 'denied';
  await renderTracking({ services });

  await pressButton('Open Settings');

  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  expect(services.system.openAppSettingsCount).toBe(1);
});
