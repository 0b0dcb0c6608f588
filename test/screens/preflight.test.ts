import { screen } from '@testing-library/react-native';

import { NO_WIFI_STATUS } from '../fakes/fakeNetwork';
import { advanceTime, pressButton, renderApp, runAction, STUDIO_PROFILE, type RenderedApp } from './renderApp';

/** Covers the timeout of a connection attempt, or the longest delay before the next one. */
const ATTEMPT_DURATION_MS = 5000;

async function renderPreflight(arrange: (app: RenderedApp) => unknown = () => {}) {
  const app = await renderApp({ profiles: [STUDIO_PROFILE] });
  await runAction(() => arrange(app));
  await pressButton(/^Studio PC/);
  await advanceTime(ATTEMPT_DURATION_MS);
  return app;
}

function getContinueButton() {
  return screen.getByRole('button', { name: 'Continue' });
}

test('Continue opens Tracking', async () => {
  const { getPathname } = await renderPreflight();

  await pressButton('Continue');

  expect(getPathname()).toBe('/tracking');
});

test('a host that accepts the connection and never replies fails with a hint', async () => {
  await renderPreflight(({ addon }) => (addon.responding = false));

  expect(screen.getByLabelText(/^Add-on, failed, No answer on port 9000.*firewall/)).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test('a tap on the disabled Continue button says why and stays on Preflight', async () => {
  const { getPathname } = await renderPreflight(({ addon }) => addon.stop());

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/first three checks/);
  expect(getPathname()).toBe('/preflight');
});

test.each([
  ['Open without connecting', '/tracking'],
  ['Find Computer', '/detect'],
  ['Troubleshooting', '/help'],
])('after a failure, %s opens %s', async (label, expectedPathname) => {
  const { getPathname } = await renderPreflight(({ addon }) => addon.stop());

  await pressButton(label);

  expect(getPathname()).toBe(expectedPathname);
});

test('a phone that is the hotspot can continue', async () => {
  await renderPreflight(({ services }) => services.network.setStatus(NO_WIFI_STATUS));

  expect(getContinueButton()).toBeEnabled();
});

test('every check passes when the network name never arrives', async () => {
  await renderPreflight(({ services }) => (services.network.networkNameHangs = true));

  expect(screen.getAllByLabelText(/, passed, /)).toHaveLength(5);
});

test('denied Local Network access links to Settings', async () => {
  const app = await renderPreflight(({ services }) => {
    services.sockets.dropFilter = () => true;
    services.network.localNetworkPermission = 'denied';
  });

  await pressButton('Open Settings');

  expect(app.services.system.openAppSettingsCount).toBe(1);
});

test('one tap adopts the frame rate of the scene', async () => {
  await renderPreflight(({ addon }) => addon.updateScene({ sceneFps: 30 }));

  await pressButton('Use 30 FPS');

  expect(screen.getByLabelText(/^Frame rate, passed, 30 FPS/)).toBeVisible();
});

test('one tap creates a missing camera', async () => {
  await renderPreflight(({ addon }) => addon.updateScene({ cameraName: null, cameraNames: [] }));

  await pressButton('Add Camera');

  expect(screen.getByLabelText(/^Scene camera, passed/)).toBeVisible();
});

test('Run Again reads the network name again', async () => {
  const { services } = await renderPreflight();
  services.network.networkName = 'Stage B';

  await pressButton('Run Again');

  expect(screen.getByText('Stage B')).toBeVisible();
});

test('says that Blender is busy while another phone has control', async () => {
  await renderPreflight(({ addon }) => (addon.busy = true));

  expect(screen.getByText('Blender is busy')).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

describe('with an add-on that requires approval', () => {
  function renderUnapprovedPreflight() {
    return renderPreflight(({ addon }) => (addon.options.requiresApproval = true));
  }

  test('names the device that Blender is asking about', async () => {
    await renderUnapprovedPreflight();

    expect(screen.getByText(/asking whether “iPhone 16 Pro”/)).toBeVisible();
    expect(getContinueButton()).toBeDisabled();
  });

  test('Allow enables Continue without a tap on the phone', async () => {
    const { addon } = await renderUnapprovedPreflight();

    addon.approveDevice();
    await advanceTime(ATTEMPT_DURATION_MS);

    expect(getContinueButton()).toBeEnabled();
  });

  test('Deny is shown', async () => {
    const { addon } = await renderUnapprovedPreflight();

    addon.denyDevice();
    await advanceTime(ATTEMPT_DURATION_MS);

    expect(screen.getByText('Access denied')).toBeVisible();
  });
});
