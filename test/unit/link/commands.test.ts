import { range } from 'remeda';

import type { Command } from '@/link/commands';

import { createPose, createStartCommand } from '../../contract/linkBuilders';
import {
  advanceTime,
  createLinkFixture,
  createLiveFixture,
  createScriptedFixture,
  deliverPackets,
  hasType,
  LEGACY_ADDON,
  TARGET,
} from './linkFixture';

const TAKE = { takeId: 'take-1', actionName: 'CamAction.001' };
const START_TAKE = createStartCommand(TAKE.takeId);
const BAKE: Command = { type: 'bakeTake', ...TAKE };
const SMOOTH: Command = { type: 'smoothTake', ...TAKE, strength: 0.5 };

test('resolves to disconnected unless the link is live', async () => {
  const { runCommand } = createLinkFixture();

  expect(await runCommand(BAKE)).toEqual({ status: 'disconnected' });
});

test('transmits a command that is followed at once by disconnect', async () => {
  const { addon, link } = await createLiveFixture();

  link.sendCommand({ type: 'releaseControl' });
  link.disconnect();
  await deliverPackets();

  expect(addon.getMessages('release_control')).toHaveLength(1);
});

test('resolves to the code and message of an err reply', async () => {
  const { addon, runCommand } = await createLiveFixture();
  addon.failNextCommand('smooth', 'no_keyframes', 'no keyframes');

  expect(await runCommand(SMOOTH)).toEqual({ status: 'error', errorCode: 'no_keyframes', message: 'no keyframes' });
});

test('matches a reply by requestId, not by order', async () => {
  const { addon, link } = await createLiveFixture();
  addon.addTake(TAKE);
  addon.ignoreNextCommand('smooth');

  const results = Promise.all([link.sendCommand(SMOOTH), link.sendCommand(SMOOTH)]);
  await advanceTime(3000);

  expect(await results).toMatchObject([{ status: 'timeout' }, { status: 'ok' }]);
});

test.each([
  [2999, undefined],
  [3000, { status: 'timeout' }],
])('after %d ms without a reply the result is %j', async (durationMs, expectedResult) => {
  const { addon, runCommand } = await createLiveFixture();
  addon.ignoreNextCommand('bake');

  expect(await runCommand(BAKE, durationMs)).toEqual(expectedResult);
});

test('reports the progress of a bake', async () => {
  const { link, sendToPhone } = await createScriptedFixture();
  await sendToPhone({ t: 'hello_ack', ver: '3.3', camera: 'Camera', fps: 24 });
  const onProgress = jest.fn();
  link.sendCommand(BAKE, onProgress);

  await sendToPhone({ t: 'progress', of: 'bake', fraction: 0.4 });

  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

test('does not resolve a retry with the late reply to a timed-out command', async () => {
  const { sockets, addon, runCommand } = await createLiveFixture();
  addon.addTake(TAKE);
  sockets.latencyMs = 1600;
  await runCommand(SMOOTH, 3000);
  addon.ignoreNextCommand('smooth');

  expect(await runCommand(SMOOTH, 3000)).toEqual({ status: 'timeout' });
});

test('restarts the timeout at each progress message', async () => {
  const { addon, link } = await createLiveFixture();
  addon.addTake(TAKE);

  const result = link.sendCommand(BAKE);
  for (let stallCount = 0; stallCount < 3; stallCount++) {
    await advanceTime(200);
    addon.responding = false;
    await advanceTime(2000);
    addon.responding = true;
  }
  await advanceTime(1000);

  expect(await result).toMatchObject({ status: 'ok', take: { baked: true } });
});

test.each([
  ['the add-on stops', ({ addon }) => addon.stop()],
  ['the link disconnects', ({ link }) => link.disconnect()],
  ['the link connects again', ({ link }) => link.connect(TARGET)],
])('resolves a pending command to disconnected when %s', async (_, endConnection) => {
  const fixture = await createLiveFixture();
  fixture.addon.ignoreNextCommand('bake');
  const result = fixture.link.sendCommand(BAKE);

  endConnection(fixture);
  await deliverPackets();

  expect(await result).toEqual({ status: 'disconnected' });
});

test.each([
  { transport: 'udp', supportsExtension: true, expectedCount: 12 },
  { transport: 'udp', supportsExtension: false, expectedCount: 1 },
  { transport: 'auto', supportsExtension: true, expectedCount: 1 },
] as const)(
  'transmits an unanswered command as follows: %j',
  async ({ transport, supportsExtension, expectedCount }) => {
    const { addon, runCommand } = await createLiveFixture({ transport }, { supportsExtension });
    addon.ignoreNextCommand('bake');

    await runCommand(BAKE, 10_000);

    expect(addon.getMessages('bake')).toHaveLength(expectedCount);
  },
);

test.each(['create_camera', 'ok'])(
  'runs a UDP command once when the first three %s datagrams are lost',
  async (type) => {
    const { sockets, addon, runCommand } = await createLiveFixture({ transport: 'udp' });
    let datagramCount = 0;
    sockets.dropFilter = (packet) => hasType(packet, type) && ++datagramCount <= 3;

    const result = await runCommand({ type: 'createCamera' }, 3000);

    expect(result).toEqual({ status: 'ok' });
    expect(addon.scene.getState().cameraNames).toHaveLength(2);
  },
);

describe('with a base add-on', () => {
  const createLegacyFixture = () => createLiveFixture({ transport: 'udp' }, LEGACY_ADDON);

  test('matches replies by their type', async () => {
    const { addon, link } = await createLegacyFixture();
    addon.addTake(TAKE);
    addon.failNextCommand('smooth', 'no_keyframes', 'no keyframes');

    const results = Promise.all([link.sendCommand(BAKE), link.sendCommand(SMOOTH)]);
    await advanceTime(2000);

    expect(await results).toEqual([{ status: 'ok' }, { status: 'error', errorCode: null, message: 'no keyframes' }]);
  });

  test.each<Command>([START_TAKE, { type: 'focus', focusDistanceMeters: 2 }])(
    'resolves $type without a reply',
    async (command) => {
      const { link } = await createLegacyFixture();

      expect(await link.sendCommand(command)).toEqual({ status: 'ok' });
    },
  );

  test('resolves stopTake with the action and frame count of rec_done', async () => {
    const { link, runCommand } = await createLegacyFixture();
    await runCommand(START_TAKE);
    range(0, 61).forEach((sequenceNumber) => link.sendPose(createPose(sequenceNumber)));

    const result = await runCommand({ type: 'stopTake', takeId: TAKE.takeId, lastSequenceNumber: 60 });

    expect(result).toEqual({ status: 'ok', savedTake: { actionName: 'CamAction.001', frameCount: 25 } });
  });

  test('saves a take that has lost poses', async () => {
    const { link, runCommand } = await createLegacyFixture();
    await runCommand(START_TAKE);
    [0, 30, 60].forEach((sequenceNumber) => link.sendPose(createPose(sequenceNumber)));

    const result = await runCommand({ type: 'stopTake', takeId: TAKE.takeId, lastSequenceNumber: 60 });

    expect(result).toMatchObject({ savedTake: { frameCount: 25 } });
  });

  test.each<Command>([
    { type: 'acquireControl', streamId: 'stream-1' },
    { type: 'deleteTake', takeId: 'take-1' },
    { type: 'startPreview', longSidePixels: 960 },
    { type: 'focus', focusDistanceMeters: 2, measureOnly: true },
  ])('reports %j as unsupported and sends nothing', async (command) => {
    const { runCommand, capturePackets } = await createLegacyFixture();
    const packets = capturePackets();

    expect(await runCommand(command)).toEqual({ status: 'unsupported' });
    expect(packets).toEqual([]);
  });
});
