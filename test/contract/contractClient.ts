import { randomUUID } from 'node:crypto';

import { range } from 'remeda';

import type { LinkTarget, PoseMessage, Transport } from '@/link/addonLink';
import type { Command } from '@/link/commands';
import { createAddonLink } from '@/link/createAddonLink';
import type { SceneState } from '@/link/incomingMessages';
import { openTransportSocket } from '@/link/transportSocket';

import type { AddonUnderTest } from './addonUnderTest';
import { createPose, createStartCommand, recordLinkEvents } from './linkBuilders';

const cleanupCallbacks: (() => void)[] = [];

afterEach(() => cleanupCallbacks.splice(0).forEach((callback) => callback()));

/** Opens the app's own link with a new token. */
export function openClient(addon: AddonUnderTest, targetOverrides: Partial<LinkTarget> = {}) {
  const link = createAddonLink(addon.sockets, randomUUID);
  const events = recordLinkEvents(link);
  const target: LinkTarget = {
    ...addon.address,
    transport: 'ws',
    token: randomUUID(),
    deviceName: 'iPhone',
    ...targetOverrides,
  };
  link.connect(target);
  cleanupCallbacks.push(() => link.disconnect());

  /** Fails the test unless the command succeeds. */
  async function runCommand(command: Command) {
    const result = await link.sendCommand(command);
    if (result.status !== 'ok') throw new Error(`${command.type} failed: ${JSON.stringify(result)}`);
    return result;
  }

  function sendPoses(sequenceNumbers: number[], overrides: Partial<PoseMessage> = {}) {
    sequenceNumbers.forEach((sequenceNumber) => link.sendPose(createPose(sequenceNumber, overrides)));
  }

  const acquireControl = () => runCommand({ type: 'acquireControl', streamId: randomUUID() });

  /** Starts a new stream, and a take at its pose 0. */
  async function startTake(fps = 24) {
    const command = { ...createStartCommand(randomUUID()), fps };
    await acquireControl();
    sendPoses([0]);
    await runCommand(command);
    return command.takeId;
  }

  return {
    link,
    events,
    target,
    runCommand,
    sendPoses,
    acquireControl,
    startTake,
    /** Records one second. */
    async recordTake(fps = 24) {
      const takeId = await startTake(fps);
      sendPoses(range(1, 61));
      const { take } = await runCommand({ type: 'stopTake', takeId, lastSequenceNumber: 60 });
      return take;
    },
    waitForLive: () => addon.waitUntil(() => link.getState().status === 'live'),
    async waitForHelloReply() {
      await addon.waitUntil(() => link.getState().status === 'live' || link.getState().issue);
      return link.getState();
    },
    async waitForScene(predicate: (scene: SceneState) => unknown) {
      await addon.waitUntil(() => predicate(events.scene.at(-1)));
      return events.scene.at(-1);
    },
  };
}

export async function openApprovedClient(addon: AddonUnderTest, targetOverrides: Partial<LinkTarget> = {}) {
  const { code } = await addon.getPairingParameters();
  const client = openClient(addon, { pairingCode: code, ...targetOverrides });
  await client.waitForLive();
  return client;
}

/** Opens a socket that exchanges wire messages as they are, for what the app itself never sends. */
export function openRawClient(addon: AddonUnderTest, transport: Transport, firstMessage: object) {
  const unreadReplies = [];
  const socket = openTransportSocket(addon.sockets, {
    transport,
    address: addon.address,
    firstMessage: JSON.stringify(firstMessage),
    onMessage: (text) => unreadReplies.push(JSON.parse(text)),
    onClose: jest.fn(),
  });
  cleanupCallbacks.push(() => socket.close());

  return {
    sendMessage: (message: object) => socket.send(JSON.stringify(message)),
    /** Returns the next message that is not a pushed `scene_state`. */
    async readReply() {
      await addon.waitUntil(() => unreadReplies.length > 0);
      const reply = unreadReplies.shift();
      return reply.t === 'scene_state' ? this.readReply() : reply;
    },
  };
}
