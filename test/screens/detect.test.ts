import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FakeAddon } from '../fakes/addon/fakeAddon';
import { DEFAULT_OPTIONS } from '../fakes/addon/options';
import { NO_WIFI_STATUS } from '../fakes/fakeNetwork';
import { advanceTime, pressButton, renderApp, runAction } from './renderApp';
import { createStoredFiles, createStoredProfile } from './storedRecords';

const SCAN_DURATION_MS = 4000;
const MOVED_COMPUTER_FILES = createStoredFiles([
  createStoredProfile({ name: 'Desk', host: '192.168.1.99', computerId: DEFAULT_OPTIONS.computerId }),
]);

async function runScan(label = 'Detect') {
  await pressButton(label);
  await advanceTime(SCAN_DURATION_MS);
}

test('lists each computer by name', async () => {
  const { services } = await renderApp();
  new FakeAddon(services.sockets, { host: '192.168.1.34', computerName: 'Laptop', computerId: 'laptop' }).start();

  await runScan();

  expect(screen.getByRole('button', { name: 'Studio PC, 192.168.1.20:9000' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Laptop, 192.168.1.34:9000' })).toBeVisible();
});

test('choosing a computer saves it and runs Preflight', async () => {
  const { stores } = await renderApp();
  await runScan();

  await pressButton(/^Studio PC/);

  expect(stores.profiles.all).toMatchObject([{ name: 'Studio PC', host: '192.168.1.20' }]);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('says so when a scan finds nothing', async () => {
  const { addon } = await renderApp();
  addon.stop();

  await runScan();

  expect(screen.getByRole('heading', { name: 'No computers found' })).toBeVisible();
});

test('names Wi-Fi as the cause when it is off', async () => {
  const { services } = await renderApp();
  await runAction(() => services.network.setStatus(NO_WIFI_STATUS));

  await runScan();

  expect(screen.getByText(/Wi-Fi is off/)).toBeVisible();
});

test('Scan Again finds an add-on that was started late', async () => {
  const { addon } = await renderApp();
  addon.stop();
  await runScan();
  addon.start();

  await runScan('Scan Again');

  expect(screen.getByRole('heading', { name: 'Found 1 computer' })).toBeVisible();
});

test('closing the sheet closes the sockets of a running scan', async () => {
  const { services } = await renderApp({ route: '/detect' });

  await pressButton('Cancel');

  expect(services.sockets.openSocketCount).toBe(0);
});

test('choosing a computer that has moved updates its profile and passes Preflight', async () => {
  const { stores } = await renderApp({ route: '/preflight', files: MOVED_COMPUTER_FILES });
  await runScan();

  await pressButton(/^Desk, 192.168.1.20:9000, Moved from 192.168.1.99/);

  expect(stores.profiles.all).toMatchObject([{ name: 'Desk', host: '192.168.1.20' }]);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('Detect from Preflight adds no second Preflight to the stack', async () => {
  const { getPathname } = await renderApp({ route: '/preflight', files: MOVED_COMPUTER_FILES });
  await runScan();
  await pressButton(/^Desk/);

  await runAction(() => router.back());

  expect(getPathname()).toBe('/');
});
