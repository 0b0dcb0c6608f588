import { subHours } from 'date-fns';

import type { FaultName } from '../../dev/faults';
import { DEFAULT_OPTIONS } from '../fakes/addon/options';
import { createStoredFiles, createStoredProfile } from '../screens/storedRecords';
import { AppDriver } from './appDriver';
import { test } from './fixtures';
import { pressButton, swipeRowLeft, waitForText } from './pageActions';

const LONG_NAME = 'Schnittplatz im Obergeschoss (Rendering)';
const files = createStoredFiles([
  createStoredProfile({ lastConnectedAt: subHours(new Date(), 2).toISOString() }),
  createStoredProfile({ id: 'laptop', name: 'Laptop', host: '192.168.1.34' }),
  createStoredProfile({ id: 'long', name: LONG_NAME, host: '192.168.1.254', port: 65534 }),
]);

test('first launch', async ({ app, page }) => {
  await app.open();
  await waitForText(page, 'Add your computer');
  await app.captureState('connections-empty', ['portrait', 'landscape']);
});

test('saved computers', async ({ app, page }) => {
  await app.open({ files });
  await waitForText(page, LONG_NAME);
  await app.captureState('connections-list', ['portrait', 'landscape']);
  await swipeRowLeft(page, /^Laptop/);
  await app.captureState('connections-swiped');
  await page.getByLabel('Delete').nth(1).click();
  await app.captureState('connections-delete');
});

test('storage issues', async ({ app, page }) => {
  await app.open({ files: { ...files, 'takes.json': '{' }, faults: ['Saving fails'] });
  await waitForText(page, 'Couldn’t load');
  await app.captureState('storage-unreadable');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Studio PC/);
  await waitForText(page, 'Answered on port');
  await pressButton(page, 'Back');
  await app.captureState('storage-write-failed');
});

test('new computer', async ({ app, page }) => {
  await app.open({ route: '/profile' });
  await waitForText(page, 'New Computer');
  await app.captureState('profile-new', ['portrait', 'landscape']);
  await pressButton(page, 'Detect');
  await waitForText(page, 'Scan Again');
  await app.captureState('profile-detect');
  await pressButton(page, /^Laptop/);
  await page.getByRole('textbox', { name: 'IP address' }).fill('203.0.113.7');
  await app.setFault('Keyboard up');
  await app.captureState('profile-public-address-keyboard');
  await app.setFault('Keyboard up', false);
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'IP address' }).fill('192.168.1');
  await page.getByRole('textbox', { name: 'Port' }).fill('65535');
  await pressButton(page, 'Save');
  await app.captureState('profile-errors');
  await pressButton(page, 'Cancel');
  await app.captureState('profile-discard');
});

test('existing computer', async ({ app, page }) => {
  await app.open({ route: '/profile?profileId=long', files });
  await waitForText(page, 'Edit Computer');
  await app.captureState('profile-existing');
});

test('detect', async ({ app, page }) => {
  const movedProfile = createStoredProfile({
    name: LONG_NAME,
    host: '192.168.1.187',
    computerId: DEFAULT_OPTIONS.computerId,
  });
  await app.open({ route: '/detect', files: createStoredFiles([movedProfile]), faults: ['Add-on stopped'] });
  await waitForText(page, 'Looking for Blender');
  await app.captureState('detect-scanning');
  await waitForText(page, 'No computers found');
  await app.captureState('detect-none');
  await app.runInSimulator(({ addons }) => addons[1]?.start());
  await pressButton(page, 'Scan Again');
  await waitForText(page, 'Found 1 computer');
  await app.captureState('detect-one');
  await app.setFault('Add-on stopped', false);
  await pressButton(page, 'Scan Again');
  await waitForText(page, 'Found 2 computers');
  await waitForText(page, 'Scan Again');
  await app.captureState('detect-several-moved', ['portrait', 'landscape']);
});

test('pairing', async ({ app, page }) => {
  await app.open();
  await waitForText(page, 'Add your computer');
  await app.runInSimulator((simulator) => simulator.scanPairingCode());
  await waitForText(page, 'Pair with this computer?');
  await app.captureState('pair', ['portrait', 'landscape']);
});

test('pairing a computer that has moved', async ({ app, page }) => {
  await app.open({
    route: '/pair?host=192.168.1.187&port=9000&name=Studio&computerId=studio&code=123',
    files: createStoredFiles([createStoredProfile({ name: LONG_NAME, computerId: 'studio' })]),
  });
  await waitForText(page, 'Replaces its saved address');
  await app.captureState('pair-moved');
});

// The `app` fixture would fail on the error that React logs.
test('error boundary', async ({ page }) => {
  const app = new AppDriver(page);
  await app.open({ faults: ['Rendering fails'] });
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await waitForText(page, 'Something went wrong');
  await app.captureState('error-boundary');
});

test('preflight passed', async ({ app, page }) => {
  await app.open({ route: '/preflight', files });
  await waitForText(page, 'the same as the scene');
  await app.captureState('preflight-passed', ['portrait', 'landscape']);
});

const PREFLIGHT_STATES: [name: string, fault: FaultName, text: string][] = [
  ['checking', 'Not responding', 'Checking…'],
  ['no-answer', 'Add-on stopped', 'No answer on port'],
  ['wifi-off', 'Wi-Fi off', 'Wi-Fi is off'],
  ['different-network', 'Different network', 'on a different network'],
  ['hotspot', 'Phone is hotspot', 'by hotspot'],
  ['local-network-denied', 'Local network denied', 'Local Network access is off'],
  ['busy', 'Busy', 'Blender is busy'],
  ['no-camera', 'No scene camera', 'has no camera'],
  ['constraint', 'Camera constrained', 'overrides the phone'],
  ['fps-mismatch', 'Scene at 30 FPS', 'Use 30'],
];

for (const [name, fault, text] of PREFLIGHT_STATES) {
  test(`preflight ${name}`, async ({ app, page }) => {
    await app.open({ route: '/preflight', files, faults: [fault] });
    await waitForText(page, text);
    await app.captureState(`preflight-${name}`);
  });
}

test('preflight approval', async ({ app, page }) => {
  await app.open({ route: '/preflight?profileId=long', files, faults: ['Waiting for approval'] });
  await waitForText(page, 'Waiting for approval');
  await app.captureState('preflight-waiting-for-approval');
  await app.runInSimulator(({ addon }) => addon.denyDevice());
  await waitForText(page, 'Access denied');
  await app.captureState('preflight-denied');
});

const STATIC_ROUTES = [
  ['pair-invalid', '/pair?host=192.168.1', 'can’t be used'],
  ['help-setup', '/help', 'Requirements'],
  ['help-troubleshooting', '/help?topic=troubleshooting', 'Firewall'],
  ['help-privacy', '/help?topic=privacy', 'Nothing is collected'],
  ['not-found', '/unknown', 'nothing here'],
  ['takes-empty', '/takes', 'No takes yet'],
] as const;

for (const [name, route, text] of STATIC_ROUTES) {
  test(name, async ({ app, page }) => {
    await app.open({ route });
    await waitForText(page, text);
    await app.captureState(name);
  });
}
