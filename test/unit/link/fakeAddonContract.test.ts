import { describeAddonContract } from '../../contract/addonContract';
import type { AddonUnderTest } from '../../contract/addonUnderTest';
import { describePreviewContract } from '../../contract/previewContract';
import { FakeAddon } from '../../fakes/addon/fakeAddon';
import { FakeSockets } from '../../fakes/fakeSockets';

const WAIT_TIMEOUT_MS = 10_000;

let addonUnderTest: AddonUnderTest;

async function waitOnFakeClock(predicate: () => unknown) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${predicate}`);
    await jest.advanceTimersToNextTimerAsync();
  }
}

beforeEach(() => {
  // The clock advances whenever a test awaits, so the suite needs no knowledge of fake timers.
  jest.useFakeTimers().setTimerTickMode({ mode: 'nextAsync' });
  const sockets = new FakeSockets();
  const address = { host: '192.168.1.20', port: 9000 };
  const addon = new FakeAddon(sockets, { ...address, requiresApproval: true });
  addon.start();
  addonUnderTest = {
    sockets,
    address,
    approveDevice: () => addon.approveDevice(),
    denyDevice: () => addon.denyDevice(),
    getPairingParameters: async () => addon.getPairingParameters(),
    restartServer() {
      addon.stop();
      addon.start();
    },
    waitUntil: waitOnFakeClock,
  };
});

afterEach(() => jest.useRealTimers());

describeAddonContract(() => addonUnderTest);
describePreviewContract(() => addonUnderTest);
