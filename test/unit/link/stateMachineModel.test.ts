import * as fc from 'fast-check';

import type { LinkStatus } from '@/link/addonLink';

import { createPose } from '../../contract/linkBuilders';
import { FakeAddon } from '../../fakes/addon/fakeAddon';
import { createLinkFixture, LEGACY_ADDON, TARGET } from './linkFixture';

const LEGACY_HOST = '192.168.1.21';
const RECOVERY_TIME_MS = 5000;

/** The model: the connection that each profile must reach once the network and its add-on work. */
const PROFILES = [
  { host: TARGET.host, transport: 'auto', commandTransport: 'ws', poseTransport: 'udp', socketCount: 2 },
  { host: TARGET.host, transport: 'ws', commandTransport: 'ws', poseTransport: 'ws', socketCount: 1 },
  { host: TARGET.host, transport: 'udp', commandTransport: 'udp', poseTransport: 'udp', socketCount: 1 },
  { host: LEGACY_HOST, transport: 'auto', commandTransport: 'udp', poseTransport: 'udp', socketCount: 1 },
] as const;

/** `connect` and `disconnect` can also lead from any status to `connecting` and `idle`. */
const NEXT_STATUSES: Record<LinkStatus, LinkStatus[]> = {
  idle: [],
  connecting: ['live', 'lost'],
  live: ['live', 'reconnecting', 'lost'],
  reconnecting: ['reconnecting', 'live', 'lost'],
  lost: ['reconnecting', 'live'],
};

const anyProfile = fc.constantFrom(...PROFILES);
const anyAction = fc.oneof(
  fc.record({ type: fc.constant('switchProfile'), profile: anyProfile }),
  fc.record({
    type: fc.constantFrom('setForeground', 'setRunning', 'setResponding', 'setBusy'),
    enabled: fc.boolean(),
  }),
  fc.record({ type: fc.constantFrom('restartAddons', 'sendCommand') }),
  fc.record({
    type: fc.constant('dropPackets'),
    transports: fc.subarray(['ws', 'udp']),
    lossPattern: fc.array(fc.boolean(), { minLength: 1, maxLength: 7 }),
  }),
);
// Short delays interrupt handshakes, and long ones reach every timeout.
const anySteps = fc.array(fc.tuple(anyAction, fc.oneof(fc.nat(12), fc.nat(12_000))), { maxLength: 25, size: 'max' });

function createSystem(profile) {
  const fixture = createLinkFixture();
  const legacyAddon = new FakeAddon(fixture.sockets, { ...LEGACY_ADDON, host: LEGACY_HOST });
  legacyAddon.start();
  const system = { ...fixture, addons: [fixture.addon, legacyAddon], profile, isForeground: false, results: [] };
  applyAction(system, { type: 'setForeground', enabled: true });
  return system;
}

function applyAction(system, action) {
  const { link, addons, sockets } = system;
  switch (action.type) {
    case 'switchProfile':
      system.profile = action.profile;
      return system.isForeground && link.connect({ ...TARGET, ...system.profile });
    case 'setForeground':
      if (system.isForeground === action.enabled) return;
      system.isForeground = action.enabled;
      return action.enabled ? link.connect({ ...TARGET, ...system.profile }) : link.disconnect();
    case 'setRunning':
      return addons.forEach((addon) => (action.enabled ? addon.start() : addon.stop()));
    case 'setResponding':
      return addons.forEach((addon) => (addon.responding = action.enabled));
    case 'setBusy':
      return addons.forEach((addon) => (addon.busy = action.enabled));
    case 'restartAddons':
      return [false, true].forEach((enabled) => applyAction(system, { type: 'setRunning', enabled }));
    case 'sendCommand':
      return system.results.push(link.sendCommand({ type: 'bakeTake', takeId: 'take-1', actionName: 'Action' }));
    case 'dropPackets': {
      let packetIndex = 0;
      sockets.dropFilter = (packet) =>
        action.transports.includes(packet.transport) && action.lossPattern[packetIndex++ % action.lossPattern.length];
    }
  }
}

function checkAfterRandomSteps(checkSystem) {
  const property = fc.asyncProperty(anyProfile, anySteps, async (profile, steps) => {
    const system = createSystem(profile);
    for (const [action, delayMs] of steps) {
      applyAction(system, action);
      jest.advanceTimersByTime(delayMs);
    }
    await checkSystem(system);
  });
  return fc.assert(property, { seed: 20_270_109, numRuns: 100 });
}

test('is live with one connection 5 s after the last fault ends', () =>
  checkAfterRandomSteps((system) => {
    const { link, addons, sockets, profile } = system;
    sockets.dropFilter = null;
    applyAction(system, { type: 'setBusy', enabled: false });
    for (const type of ['setRunning', 'setResponding', 'setForeground']) applyAction(system, { type, enabled: true });

    jest.advanceTimersByTime(RECOVERY_TIME_MS);
    link.sendPose(createPose(1));
    jest.advanceTimersByTime(sockets.latencyMs);

    const deliveries = addons.flatMap((addon) =>
      addon.getMessages('pose').map((pose) => [addon.options.host, pose.transport]),
    );
    expect(link.getState()).toMatchObject({ status: 'live', transport: profile.commandTransport, issue: null });
    expect(deliveries).toEqual([[profile.host, profile.poseTransport]]);
    expect(sockets.openSocketCount).toBe(profile.socketCount);
  }));

test('leaves no socket, timer or pending command after disconnect', () =>
  checkAfterRandomSteps(async ({ link, addons, sockets, results }) => {
    link.disconnect();
    addons.forEach((addon) => addon.stop());
    await jest.advanceTimersByTimeAsync(2 * sockets.latencyMs);

    expect(sockets.openSocketCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    for (const result of results) expect(await Promise.race([result, 'pending'])).not.toBe('pending');
  }));

test('makes only the transitions of the model', () =>
  checkAfterRandomSteps(({ getStatuses }) => {
    const statuses = getStatuses();

    statuses.slice(1).forEach((status, previousIndex) => {
      expect(['idle', 'connecting', ...NEXT_STATUSES[statuses[previousIndex]]]).toContain(status);
    });
  }));
