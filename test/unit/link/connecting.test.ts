import { FakeAddon } from '../../fakes/addon/fakeAddon';
import {
  advanceTime,
  createLinkFixture,
  createLiveFixture,
  createScriptedFixture,
  hasType,
  LEGACY_ADDON,
  TARGET,
} from './linkFixture';
import { getExample } from './protocolExamples';

test.each([
  ['auto', 'ws'],
  ['ws', 'ws'],
  ['udp', 'udp'],
] as const)('goes live with preference %s on transport %s', async (preference, transport) => {
  const { events } = await createLiveFixture({ transport: preference });

  expect(events.state).toMatchObject([
    { status: 'connecting', transport: null, addon: null },
    { status: 'live', transport, udpLegacy: false, issue: null },
  ]);
});

test('reports the fields of hello_ack', async () => {
  const { link } = await createLiveFixture({}, { sceneFps: 25, computerId: 'id-1', computerName: 'Edit Suite' });

  expect(link.getState().addon).toEqual({
    version: '1.0.0',
    supportsExtension: true,
    cameraName: 'Camera',
    sceneFps: 25,
    computerId: 'id-1',
    computerName: 'Edit Suite',
  });
});

test.each([
  ['ws', 'udp'],
  ['udp', 'ws'],
] as const)('a forced %s transport never tries %s', async (transport, addonTransport) => {
  const { connectLink, capturePackets } = createLinkFixture({ transports: [addonTransport] });
  const packets = capturePackets();

  await connectLink({ transport });
  await advanceTime(10_000);

  const sentPackets = packets.filter((packet) => packet.destination.host === TARGET.host);
  expect(new Set(sentPackets.map((packet) => packet.transport))).toEqual(new Set([transport]));
});

test.each(['auto', 'ws', 'udp'] as const)(
  'is lost 3 s after connecting with %s to a host that never replies',
  async (transport) => {
    const { addon, link } = createLinkFixture();
    addon.responding = false;

    link.connect({ ...TARGET, transport });
    await advanceTime(3000);

    expect(link.getState()).toMatchObject({ status: 'lost', issue: 'notResponding' });
  },
);

test('resends a lost UDP hello after 250 ms', async () => {
  const { sockets, link, connectLink } = createLinkFixture();
  sockets.dropFilter = jest.fn().mockReturnValueOnce(true);

  await connectLink({ transport: 'udp' });
  await advanceTime(250);

  expect(link.getState().status).toBe('live');
});

test.each([
  ['another host', { host: '192.168.1.66', port: 9000 }, 'connecting'],
  ['another port', { host: '192.168.1.20', port: 9005 }, 'connecting'],
  ['the target', { host: '192.168.1.20', port: 9000 }, 'live'],
])('accepts datagrams only from the target: hello_ack from %s', async (_, sender, expectedStatus) => {
  const { link, sendToPhone } = await createScriptedFixture();

  await sendToPhone(getExample('hello_ack'), sender);

  expect(link.getState().status).toBe(expectedStatus);
});

test('completes the handshake after a malformed datagram', async () => {
  const { link, sendToPhone } = await createScriptedFixture();
  await sendToPhone('{"t":"hello_ack"');

  await sendToPhone(getExample('hello_ack'));

  expect(link.getState().status).toBe('live');
});

describe('Auto', () => {
  test('sends its first UDP hello after 1.5 s without a WebSocket reply', async () => {
    const { connectLink, capturePackets } = createLinkFixture(LEGACY_ADDON);
    const packets = capturePackets();

    await connectLink();
    await advanceTime(1500);

    expect(packets.find((packet) => hasType(packet, 'hello'))).toMatchObject({ transport: 'udp', elapsedMs: 1500 });
  });

  test.each([
    { supportsExtension: false, udpLegacy: true },
    { supportsExtension: true, udpLegacy: false },
  ])('falls back to UDP with %j', async ({ supportsExtension, udpLegacy }) => {
    const { link, connectLink } = createLinkFixture({ transports: ['udp'], supportsExtension });

    await connectLink();
    await advanceTime(1500);

    expect(link.getState()).toMatchObject({ status: 'live', transport: 'udp', udpLegacy });
  });

  test('stops trying the WebSocket of a legacy add-on', async () => {
    const { connectLink, capturePackets } = createLinkFixture(LEGACY_ADDON);
    await connectLink();
    await advanceTime(1500);
    const packets = capturePackets();

    await advanceTime(10_000);

    expect(packets.filter((packet) => packet.transport === 'ws')).toEqual([]);
  });

  test('upgrades to the WebSocket without leaving live once TCP is unblocked', async () => {
    const { sockets, events, connectLink } = createLinkFixture();
    sockets.dropFilter = (packet) => packet.transport === 'ws';
    await connectLink();
    await advanceTime(20_000);

    sockets.dropFilter = null;
    await advanceTime(5000);

    expect(events.state).toMatchObject([
      { status: 'connecting' },
      { status: 'live', transport: 'udp' },
      { status: 'live', transport: 'ws' },
    ]);
  });

  test('opens no UDP socket when a base add-on answers on the WebSocket', async () => {
    const { sockets, link } = await createLiveFixture({}, { supportsExtension: false });

    await advanceTime(5000);

    expect(link.getState()).toMatchObject({ transport: 'ws', udpLegacy: false });
    expect(sockets.openSocketCount).toBe(1);
  });
});

describe('disconnect and connect', () => {
  test('disconnect closes every socket and returns to idle', async () => {
    const { sockets, link } = await createLiveFixture();

    link.disconnect();

    expect(sockets.openSocketCount).toBe(0);
    expect(link.getState()).toEqual({ status: 'idle', transport: null, udpLegacy: false, issue: null, addon: null });
  });

  test('connect replaces the connection to another computer', async () => {
    const { sockets, addon, link, connectLink } = await createLiveFixture();
    new FakeAddon(sockets, { host: '192.168.1.21', computerName: 'Laptop' }).start();
    addon.clearMessages();

    await connectLink({ host: '192.168.1.21' });
    await advanceTime(3000);

    expect(link.getState().addon?.computerName).toBe('Laptop');
    expect(addon.getMessages('ping')).toEqual([]);
  });

  test.each(['scene', 'state', 'statistics'] as const)('a %s listener can disconnect', async (eventName) => {
    const { addon, link, connectLink } = createLinkFixture();
    link.addListener(eventName, () => link.disconnect());

    await connectLink();
    addon.stop();

    expect(link.getState().status).toBe('idle');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a removed listener receives no event', async () => {
    const { link, connectLink } = createLinkFixture();
    const listener = jest.fn();
    const unsubscribe = link.addListener('state', listener);

    unsubscribe();
    await connectLink();

    expect(listener).not.toHaveBeenCalled();
  });
});
