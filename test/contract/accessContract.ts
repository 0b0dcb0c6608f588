import { parsePairingParameters } from '@/link/pairingLink';

import type { AddonUnderTest } from './addonUnderTest';
import { openApprovedClient, openClient, openRawClient } from './contractClient';

export function describeAccessContract(getAddon: () => AddonUnderTest) {
  describe.each(['ws', 'udp'] as const)('access over %s', (transport) => {
    test('refuses an unknown device and tells it nothing about the scene', async () => {
      const client = openClient(getAddon(), { transport });

      expect(await client.waitForHelloReply()).toMatchObject({ issue: 'approvalRequired', addon: null });
      expect(client.events.scene).toEqual([]);
    });

    test('accepts a device after Allow', async () => {
      const client = openClient(getAddon(), { transport });
      await client.waitForHelloReply();

      await getAddon().approveDevice();
      await client.waitForLive();

      expect(client.link.getState().addon).toMatchObject({
        supportsExtension: true,
        cameraName: 'Camera',
        sceneFps: 24,
      });
    });

    test('reports Deny', async () => {
      const { link, waitForHelloReply } = openClient(getAddon(), { transport });
      await waitForHelloReply();

      await getAddon().denyDevice();
      await getAddon().waitUntil(() => link.getState().issue !== 'approvalRequired');

      expect(link.getState().issue).toBe('approvalDenied');
    });

    test('remembers a token across a restart', async () => {
      const { link, target } = await openApprovedClient(getAddon(), { transport });
      link.disconnect();
      await getAddon().restartServer();

      const client = openClient(getAddon(), { transport, token: target.token });

      expect(await client.waitForHelloReply()).toMatchObject({ status: 'live' });
    });

    test('keeps control for a device that connects again', async () => {
      const client = await openApprovedClient(getAddon(), { transport });
      await client.acquireControl();

      client.link.connect(client.target);
      await client.waitForLive();

      expect(client.events.scene.at(-1).controlOwner).toBe('self');
    });
  });

  describe('pairing and discovery', () => {
    test('the pairing link names the address and the computer', async () => {
      const { link } = await openApprovedClient(getAddon());
      const { computerId, computerName } = link.getState().addon;

      const request = parsePairingParameters(await getAddon().getPairingParameters());

      expect(request).toMatchObject({ ...getAddon().address, computerId, computerName });
    });

    test('a pairing code works once', async () => {
      const { target } = await openApprovedClient(getAddon());

      const secondClient = openClient(getAddon(), { pairingCode: target.pairingCode });

      expect(await secondClient.waitForHelloReply()).toMatchObject({ issue: 'approvalRequired' });
    });

    test('answers a discovery probe without approval', async () => {
      const probe = { t: 'hello', app: '2', want: 'udp', protocolVersion: 3, discoveryOnly: true };

      const reply = await openRawClient(getAddon(), 'udp', probe).readReply();

      expect(reply).toEqual({
        t: 'announce',
        ...getAddon().address,
        computerId: expect.any(String),
        computerName: expect.any(String),
      });
    });
  });

  describe('while another device has control', () => {
    let controller;
    let otherClient;

    beforeEach(async () => {
      controller = await openApprovedClient(getAddon());
      otherClient = await openApprovedClient(getAddon());
      await controller.acquireControl();
    });

    test('refuses hello as busy', async () => {
      otherClient.link.connect(otherClient.target);

      expect(await otherClient.waitForHelloReply()).toMatchObject({ issue: 'busy' });
    });

    test('refuses a command as busy', async () => {
      expect(await otherClient.link.sendCommand({ type: 'createCamera' })).toMatchObject({ errorCode: 'busy' });
    });

    test('tells each device who has control', async () => {
      const hasOwner = (scene) => scene.controlOwner !== 'none';

      expect(await controller.waitForScene(hasOwner)).toMatchObject({ controlOwner: 'self' });
      expect(await otherClient.waitForScene(hasOwner)).toMatchObject({ controlOwner: 'other' });
    });

    test('grants control after release_control', async () => {
      await controller.runCommand({ type: 'releaseControl' });

      expect(await otherClient.acquireControl()).toEqual({ status: 'ok' });
    });
  });
}
