import { createPose } from '../../contract/linkBuilders';
import {
  advanceTime,
  createLinkFixture,
  createLiveFixture,
  createScriptedFixture,
  deliverPackets,
  hasType,
  LEGACY_ADDON,
} from './linkFixture';
import { getExample } from './protocolExamples';

/** Returns a list that grows with the time of each later WebSocket attempt. */
function captureAttemptTimes(sockets) {
  const startedAtMs = Date.now();
  const attemptTimesMs = [];
  const openWebSocket = sockets.openWebSocket.bind(sockets);
  jest.spyOn(sockets, 'openWebSocket').mockImplementation((address, handlers) => {
    attemptTimesMs.push(Date.now() - startedAtMs);
    return openWebSocket(address, handlers);
  });
  return attemptTimesMs;
}

describe('after the add-on closes the WebSocket', () => {
  test('is reconnecting and names the cause', async () => {
    const { addon, link } = await createLiveFixture();

    addon.stop();
    await deliverPackets();

    expect(link.getState()).toMatchObject({
      status: 'reconnecting',
      issue: 'closedByAddon',
      transport: null,
      addon: null,
    });
  });

  test('retries 0.5, 1, 2, 4 and 4 s apart', async () => {
    const { sockets, addon } = await createLiveFixture();
    addon.stop();
    await advanceTime(sockets.latencyMs);
    const attemptTimesMs = captureAttemptTimes(sockets);

    await advanceTime(12_000);

    expect(attemptTimesMs).toEqual([500, 1500, 3500, 7500, 11_500]);
  });

  test('is lost after 10 s', async () => {
    const { addon, link } = await createLiveFixture();

    addon.stop();
    await advanceTime(10_020);

    expect(link.getState()).toMatchObject({ status: 'lost', issue: 'notResponding' });
  });

  test('starts again from the shortest delay after a successful reconnect', async () => {
    const { addon, link } = await createLiveFixture({ transport: 'ws' });
    addon.stop();
    await advanceTime(20_000);
    addon.start();
    await advanceTime(5000);

    addon.stop();
    addon.start();
    await advanceTime(520);

    expect(link.getState().status).toBe('live');
  });
});

test('counts the 3 s of a timed-out attempt towards the backoff', async () => {
  const { sockets, connectLink } = createLinkFixture();
  sockets.dropFilter = () => true;
  const attemptTimesMs = captureAttemptTimes(sockets);

  await connectLink({ transport: 'ws' });
  await advanceTime(18_000);

  expect(attemptTimesMs.map((timeMs) => Math.round(timeMs / 100) / 10)).toEqual([0, 3, 6, 9, 13, 17]);
});

test('replaces a UDP socket that fails', async () => {
  const { sockets, connectLink, getStatuses } = createLinkFixture();
  const openUdpSocket = jest.spyOn(sockets, 'openUdpSocket');
  await connectLink({ transport: 'udp' });

  openUdpSocket.mock.calls[0][1].onError(new Error('socket is not connected'));
  await advanceTime(520);

  expect(getStatuses()).toEqual(['connecting', 'live', 'lost', 'live']);
  expect(sockets.openSocketCount).toBe(1);
});

describe.each([
  { name: 'Auto', transport: 'auto', addonOptions: {}, commandTransport: 'ws', poseTransport: 'udp' },
  { name: 'WebSocket', transport: 'ws', addonOptions: {}, commandTransport: 'ws', poseTransport: 'ws' },
  { name: 'UDP', transport: 'udp', addonOptions: {}, commandTransport: 'udp', poseTransport: 'udp' },
  { name: 'legacy', transport: 'auto', addonOptions: LEGACY_ADDON, commandTransport: 'udp', poseTransport: 'udp' },
] as const)('$name link', ({ transport, addonOptions, commandTransport, poseTransport }) => {
  test.each([0, 600, 1600, 3600, 7100, 7600, 31_600])(
    'delivers poses within 5 s of a restart that took %d ms',
    async (downtimeMs) => {
      const { addon, link } = await createLiveFixture({ transport }, addonOptions);
      await advanceTime(2000);

      addon.stop();
      await advanceTime(downtimeMs);
      addon.start();
      await advanceTime(4900);
      link.sendPose(createPose(1));
      await deliverPackets();

      expect(link.getState()).toMatchObject({ status: 'live', transport: commandTransport });
      expect(addon.getMessages('pose')).toMatchObject([{ transport: poseTransport }]);
    },
  );
});

describe('heartbeat', () => {
  test.each(['ws', 'udp'])('pings once a second on %s in Auto', async (transport) => {
    const { addon } = await createLiveFixture();
    addon.clearMessages();

    await advanceTime(5000);

    expect(addon.getMessages('ping').filter((ping) => ping.transport === transport)).toHaveLength(5);
  });

  test('resends an unanswered UDP ping every 250 ms', async () => {
    const { connectLink, capturePackets } = createLinkFixture();
    const packets = capturePackets((packet) => hasType(packet, 'pong'));

    await connectLink({ transport: 'udp' });
    await advanceTime(1300);

    const pings = packets.filter((packet) => hasType(packet, 'ping'));
    expect(pings.map((ping) => ping.elapsedMs - pings[0].elapsedMs)).toEqual([0, 250, 500, 750, 1000, 1250]);
  });

  test.each([
    ['udp', 2, { status: 'live', issue: null }],
    ['udp', 3, { status: 'lost', issue: 'notResponding' }],
    ['ws', 2, { status: 'live', issue: null }],
    ['ws', 3, { status: 'live', issue: 'notResponding' }],
    ['auto', 7, { status: 'live', issue: 'notResponding' }],
    ['auto', 8, { status: 'reconnecting', issue: 'notResponding' }],
  ] as const)('on %s, %d missed pongs give %j', async (transport, missedPongCount, expectedState) => {
    const { addon, link } = await createLiveFixture({ transport });

    addon.responding = false;
    // The first unanswered ping leaves one second after the last answered one.
    await advanceTime(1000 + missedPongCount * 1000);

    expect(link.getState()).toMatchObject(expectedState);
  });

  test('does not count a pong that answers no ping', async () => {
    const { link, sendToPhone } = await createScriptedFixture();
    await sendToPhone(getExample('hello_ack'));
    await advanceTime(2000);

    await sendToPhone({ t: 'pong', n: 999 });
    await advanceTime(1000);

    expect(link.getState().status).toBe('lost');
  });

  test('clears the diagnostic at the next pong', async () => {
    const { addon, link } = await createLiveFixture();
    addon.responding = false;
    await advanceTime(5000);

    addon.responding = true;
    await advanceTime(1000);

    expect(link.getState()).toMatchObject({ status: 'live', issue: null });
  });

  test.each(['ws', 'udp'] as const)('stays live on %s when every pong takes 1.5 s', async (transport) => {
    const { sockets, getStatuses } = await createLiveFixture({ transport });

    sockets.latencyMs = 750;
    await advanceTime(20_000);

    expect(getStatuses()).toEqual(['connecting', 'live']);
  });
});
