import { randomUUID } from 'node:crypto';

import { range } from 'remeda';

import type { AddonUnderTest } from './addonUnderTest';
import { openApprovedClient, openRawClient } from './contractClient';
import { POSE_RATE_HZ } from './linkBuilders';

export function describeWireContract(getAddon: () => AddonUnderTest) {
  describe.each(['ws', 'udp'] as const)('a base client over %s', (transport) => {
    const hello = { t: 'hello', app: '2', want: transport };
    let client: ReturnType<typeof openRawClient>;
    let helloAck;

    beforeEach(async () => {
      client = openRawClient(getAddon(), transport, hello);
      await client.readReply();
      await getAddon().approveDevice();
      client.sendMessage(hello);
      helloAck = await client.readReply();
    });

    function recordOneSecond() {
      client.sendMessage({ t: 'rec', on: true, fps: 25, name: 'Take 3' });
      for (const index of range(0, POSE_RATE_HZ + 1)) {
        client.sendMessage({ t: 'pose', seq: index, ts: index / POSE_RATE_HZ, p: [0, 0, 0], q: [0, 0, 0, 1], fl: 35 });
      }
      client.sendMessage({ t: 'rec', on: false });
      return client.readReply();
    }

    test('gets a hello_ack without the extension', () => {
      expect(helloAck).toEqual({ t: 'hello_ack', ver: expect.any(String), camera: 'Camera', fps: 24 });
    });

    test('gets rec_done as the only reply to a take', async () => {
      expect(await recordOneSecond()).toMatchObject({ t: 'rec_done', action: expect.any(String), frames: 26 });
    });

    test.each(['smooth', 'bake'])('addresses a take by action name in %s', async (type) => {
      const { action } = await recordOneSecond();

      client.sendMessage({ t: type, action, strength: 0.5 });

      expect(await client.readReply()).toMatchObject({ t: 'ok', of: type });
    });

    test('gets an err that names an invalid field', async () => {
      client.sendMessage({ t: 'smooth', action: 'Action', strength: 'high' });

      expect(await client.readReply()).toMatchObject({
        t: 'err',
        of: 'smooth',
        msg: expect.stringContaining('strength'),
      });
    });

    test('gets no reply to focus', async () => {
      client.sendMessage({ t: 'focus', d: 2.4 });
      client.sendMessage({ t: 'ping', n: 17 });

      expect(await client.readReply()).toEqual({ t: 'pong', n: 17 });
    });
  });

  test('drops a ping from an unapproved sender', async () => {
    const client = openRawClient(getAddon(), 'udp', { t: 'ping', n: 17 });

    client.sendMessage({ t: 'hello', app: '2', want: 'udp' });

    expect(await client.readReply()).toMatchObject({ t: 'err', of: 'hello' });
  });

  test('runs a repeated requestId once and replays its reply', async () => {
    const { code: pairingCode } = await getAddon().getPairingParameters();
    const identity = { deviceName: 'iPhone', token: randomUUID(), pairingCode };
    const client = openRawClient(getAddon(), 'udp', {
      t: 'hello',
      app: '2',
      want: 'udp',
      protocolVersion: 3,
      ...identity,
    });
    await client.readReply();

    client.sendMessage({ t: 'create_camera', requestId: 'request-1' });
    client.sendMessage({ t: 'create_camera', requestId: 'request-1' });

    const expectedReply = { t: 'ok', of: 'create_camera', requestId: 'request-1' };
    expect([await client.readReply(), await client.readReply()]).toEqual([expectedReply, expectedReply]);
    const laterClient = await openApprovedClient(getAddon());
    expect(laterClient.events.scene[0].cameraNames).toHaveLength(2);
  });
}
