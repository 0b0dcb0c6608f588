import { randomUUID } from 'node:crypto';

import type { LinkTarget } from '@/link/addonLink';
import type { Command } from '@/link/commands';
import { createAddonLink } from '@/link/createAddonLink';

import { recordLinkEvents } from '../../contract/linkBuilders';
import { FakeAddon } from '../../fakes/addon/fakeAddon';
import type { FakeAddonOptions } from '../../fakes/addon/options';
import { FakeSockets, type Packet } from '../../fakes/fakeSockets';

/** Covers a few round trips and no protocol timer. */
const DELIVERY_TIME_MS = 20;

export const TARGET: LinkTarget = {
  host: '192.168.1.20',
  port: 9000,
  transport: 'auto',
  token: 'token-1',
  deviceName: 'iPhone',
};
export const LEGACY_ADDON: Partial<FakeAddonOptions> = { transports: ['udp'], supportsExtension: false };

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
export const deliverPackets = () => advanceTime(DELIVERY_TIME_MS);
export const hasType = (packet: Packet, type: string) => packet.text.startsWith(`{"t":"${type}"`);

export function createLinkFixture(addonOptions: Partial<FakeAddonOptions> = {}) {
  jest.useFakeTimers();
  const sockets = new FakeSockets();
  const addon = new FakeAddon(sockets, addonOptions);
  addon.start();
  const link = createAddonLink(sockets, randomUUID);
  const events = recordLinkEvents(link);

  return {
    sockets,
    addon,
    link,
    events,
    getStatuses: () => events.state.map((state) => state.status),
    async connectLink(target: Partial<LinkTarget> = {}) {
      link.connect({ ...TARGET, ...target });
      await deliverPackets();
    },
    /** Resolves to undefined when the command is still pending after `durationMs`. */
    async runCommand(command: Command, durationMs = DELIVERY_TIME_MS) {
      const result = link.sendCommand(command);
      await advanceTime(durationMs);
      return Promise.race([result, undefined]);
    },
    /** Returns a list that grows with every later packet, including those that `dropFilter` drops. */
    capturePackets(dropFilter: (packet: Packet) => boolean = () => false) {
      const startedAtMs = Date.now();
      const packets: (Packet & { elapsedMs: number })[] = [];
      sockets.dropFilter = (packet) => {
        packets.push({ ...packet, elapsedMs: Date.now() - startedAtMs });
        return dropFilter(packet);
      };
      return packets;
    },
  };
}

export async function createLiveFixture(
  target: Partial<LinkTarget> = {},
  addonOptions: Partial<FakeAddonOptions> = {},
) {
  const fixture = createLinkFixture(addonOptions);
  await fixture.connectLink(target);
  return fixture;
}

/** Connects over UDP to a socket that sends only what the test passes to `sendToPhone`. */
export async function createScriptedFixture() {
  const fixture = createLinkFixture();
  fixture.addon.stop();
  const packets = fixture.capturePackets();
  await fixture.connectLink({ transport: 'udp' });

  async function sendToPhone(message: object | string, sender = { host: TARGET.host, port: TARGET.port }) {
    const socket = fixture.sockets.bindUdpSocket(sender, { onMessage: jest.fn(), onError: jest.fn() });
    socket.send(typeof message === 'string' ? message : JSON.stringify(message), packets[0].source);
    socket.close();
    await deliverPackets();
  }
  return { ...fixture, sendToPhone };
}
