import { range } from 'remeda';

import { createPose } from '../../contract/linkBuilders';
import {
  advanceTime,
  createLinkFixture,
  createLiveFixture,
  createScriptedFixture,
  deliverPackets,
  hasType,
} from './linkFixture';
import { getExample } from './protocolExamples';

describe('poses', () => {
  test('arrive with every field unrounded', async () => {
    const { addon, link } = await createLiveFixture();
    const pose = createPose(7, {
      timestampSeconds: 912_345.123_456_789,
      position: [1234.567_890_123, -1e-9, Math.PI],
      rotation: [0, Math.SQRT1_2, 0, Math.SQRT1_2],
      recenterCount: 2,
      focusDistanceMeters: 2.4,
      fStop: 1.8,
      depthOfFieldEnabled: false,
    });

    link.sendPose(pose);
    await deliverPackets();

    expect(addon.getMessages('pose')).toMatchObject([pose]);
  });

  test('are dropped unless the link is live', async () => {
    const { link, connectLink, capturePackets } = createLinkFixture({ requiresApproval: true });
    await connectLink();
    const packets = capturePackets();

    link.sendPose(createPose(1));

    expect(packets).toEqual([]);
  });

  test('move to the WebSocket after one missed UDP pong', async () => {
    const { sockets, addon, link } = await createLiveFixture();
    sockets.dropFilter = (packet) => packet.transport === 'udp';
    await advanceTime(2000);

    link.sendPose(createPose(1));
    await deliverPackets();

    expect(addon.getMessages('pose')).toMatchObject([{ transport: 'ws' }]);
  });

  test('return to UDP after a UDP outage, with no change of state', async () => {
    const { sockets, addon, link, getStatuses } = await createLiveFixture();
    sockets.dropFilter = (packet) => packet.transport === 'udp';
    await advanceTime(20_000);
    sockets.dropFilter = null;
    await advanceTime(2000);

    link.sendPose(createPose(1));
    await deliverPackets();

    expect(addon.getMessages('pose')).toMatchObject([{ transport: 'udp' }]);
    expect(getStatuses()).toEqual(['connecting', 'live']);
  });

  test('use the WebSocket when they are resent for a take', async () => {
    const { addon, link } = await createLiveFixture();

    link.sendPose(createPose(1, { takeId: 'take-1' }));
    await deliverPackets();

    expect(addon.getMessages('pose')).toMatchObject([{ transport: 'ws', takeId: 'take-1' }]);
  });
});

describe('statistics', () => {
  test('report the round-trip time at the first pong', async () => {
    const { sockets, events, connectLink } = createLinkFixture();
    sockets.latencyMs = 15;

    await connectLink();
    await advanceTime(200);

    expect(events.statistics).toEqual([{ latencyMs: 30, posesPerSecond: 0 }]);
  });

  test('do not count a lost ping as latency', async () => {
    const { sockets, events, connectLink } = createLinkFixture();
    let pingCount = 0;
    sockets.latencyMs = 5;
    sockets.dropFilter = (packet) => hasType(packet, 'ping') && ++pingCount === 1;

    await connectLink({ transport: 'udp' });
    await advanceTime(300);

    expect(events.statistics).toMatchObject([{ latencyMs: 10 }]);
  });

  test('report the live poses of each second', async () => {
    const { link, events } = await createLiveFixture();

    range(0, 60).forEach((sequenceNumber) => link.sendPose(createPose(sequenceNumber)));
    link.sendPose(createPose(0, { takeId: 'take-1' }));
    await advanceTime(2000);

    expect(events.statistics.map((statistics) => statistics.posesPerSecond)).toEqual([0, 60, 0]);
  });

  test('stop when the link leaves live', async () => {
    const { addon, events } = await createLiveFixture();

    addon.stop();
    await advanceTime(5000);

    expect(events.statistics).toHaveLength(1);
  });
});

describe('scene state', () => {
  test('is emitted before the live state', async () => {
    const { link, connectLink } = createLinkFixture();
    const eventOrder = [];
    link.addListener('scene', () => eventOrder.push('scene'));
    link.addListener('state', (state) => eventOrder.push(state.status));

    await connectLink();

    expect(eventOrder).toEqual(['connecting', 'scene', 'live']);
  });

  test('is ignored when its revision is repeated or out of order', async () => {
    const { events, sendToPhone } = await createScriptedFixture();
    await sendToPhone(getExample('hello_ack'));

    for (const revision of [5, 5, 4, 6]) await sendToPhone({ ...getExample('scene_state'), revision });

    expect(events.scene.map((scene) => scene.revision)).toEqual([0, 5, 6]);
  });

  test('is accepted with a lower revision from a restarted add-on', async () => {
    const { addon, events } = await createLiveFixture();
    for (const currentFrame of range(2, 10)) {
      addon.updateScene({ currentFrame });
      await advanceTime(100);
    }
    addon.stop();
    addon.start();
    await advanceTime(1000);

    addon.updateScene({ fileName: 'street.blend' });
    await advanceTime(200);

    expect(events.scene.at(-1).fileName).toBe('street.blend');
  });
});

describe('preview', () => {
  test('emits the frame that the add-on rendered', async () => {
    const { events, runCommand } = await createLiveFixture({}, { renderFrame: () => 'anBlZw==' });

    await runCommand({ type: 'startPreview', longSidePixels: 960 }, 100);

    expect(events.previewFrame).toEqual([{ frameId: 1, width: 960, height: 540, jpegBase64: 'anBlZw==' }]);
  });

  test('acknowledges a frame on the WebSocket', async () => {
    const { addon, link } = await createLiveFixture();

    link.acknowledgePreviewFrame(31);
    await deliverPackets();

    expect(addon.getMessages('preview_ack')).toMatchObject([{ frameId: 31, transport: 'ws' }]);
  });
});
