import { randomUUID } from 'node:crypto';

import { range } from 'remeda';

import type { AddonUnderTest } from './addonUnderTest';
import { openApprovedClient } from './contractClient';
import { createStartCommand } from './linkBuilders';

export function describeTakeContract(getAddon: () => AddonUnderTest) {
  let client: Awaited<ReturnType<typeof openApprovedClient>>;

  describe.each(['ws', 'udp'] as const)('recording over %s', (transport) => {
    const stopTake = (takeId: string, lastSequenceNumber?: number) =>
      client.runCommand({ type: 'stopTake', takeId, lastSequenceNumber });

    beforeEach(async () => {
      client = await openApprovedClient(getAddon(), { transport });
    });

    test.each([24, 60])('keys both ends of one second at %d FPS', async (fps) => {
      expect(await client.recordTake(fps)).toMatchObject({
        name: 'Take 1',
        cameraName: 'Camera',
        frameCount: fps + 1,
        durationSeconds: expect.closeTo(1),
        smoothingStrength: 0,
        baked: false,
      });
    });

    test('needs control', async () => {
      const result = await client.link.sendCommand(createStartCommand(randomUUID()));

      expect(result).toMatchObject({ errorCode: 'control_required' });
    });

    test('repeats the ok of a repeated start, with the time left in the frame range', async () => {
      const takeId = await client.startTake();

      const result = await client.runCommand(createStartCommand(takeId));

      expect(result.remainingRangeSeconds).toBeCloseTo(249 / 24);
    });

    test('refuses a second take while one is open', async () => {
      await client.startTake();

      const result = await client.link.sendCommand(createStartCommand(randomUUID()));

      expect(result).toMatchObject({ errorCode: 'operation_in_progress' });
    });

    test('lists the missing poses', async () => {
      const takeId = await client.startTake();
      client.sendPoses([...range(1, 10), ...range(11, 50)]);

      expect(await stopTake(takeId, 60)).toEqual({
        status: 'ok',
        missingRanges: [
          [10, 10],
          [50, 60],
        ],
      });
    });

    test('completes a take from resent poses', async () => {
      const takeId = await client.startTake();
      await stopTake(takeId, 60);

      client.sendPoses(range(1, 61), { takeId });

      expect(await stopTake(takeId, 60)).toMatchObject({ take: { frameCount: 25 } });
    });

    test('completes a take from resent poses after control is released', async () => {
      const takeId = await client.startTake();
      await client.runCommand({ type: 'releaseControl' });

      client.sendPoses(range(1, 61), { takeId });

      expect(await stopTake(takeId, 60)).toMatchObject({ take: { frameCount: 25 } });
    });

    test('starts a take while the previous one still lacks poses', async () => {
      await stopTake(await client.startTake(), 60);

      const result = await client.link.sendCommand(createStartCommand(randomUUID()));

      expect(result.status).toBe('ok');
    });

    test('excludes poses after lastSequenceNumber', async () => {
      const takeId = await client.startTake();
      client.sendPoses(range(1, 61));

      expect(await stopTake(takeId, 30)).toMatchObject({ take: { frameCount: 13 } });
    });

    test('writes what it has without lastSequenceNumber', async () => {
      const takeId = await client.startTake();
      client.sendPoses([30, 10, 30]);

      expect(await stopTake(takeId)).toMatchObject({ take: { frameCount: 13 } });
    });

    test('repeats rec_done for a complete take', async () => {
      const take = await client.recordTake();

      expect(await stopTake(take.takeId, 60)).toMatchObject({ take, savedTake: { actionName: take.actionName } });
    });

    test.each([{ type: 'releaseControl' }, { type: 'acquireControl', streamId: 'new-stream' }] as const)(
      'keeps the frames of a take that $type interrupts',
      async (command) => {
        const takeId = await client.startTake();
        client.sendPoses(range(1, 31));

        await client.runCommand(command);
        await client.waitForScene((scene) => scene.interruptedTakeId === takeId);

        expect(await client.runCommand({ type: 'getTake', takeId })).toMatchObject({ take: { frameCount: 13 } });
      },
    );

    test('completes a take after a reconnect', async () => {
      const takeId = await client.startTake();
      client.sendPoses(range(1, 31));
      await stopTake(takeId, 60);
      client.link.connect(client.target);
      await client.waitForLive();

      client.sendPoses(range(31, 61), { takeId });

      expect(await stopTake(takeId, 60)).toMatchObject({ take: { takeId, frameCount: 25 } });
    });
  });

  describe('a saved take', () => {
    let take;

    beforeEach(async () => {
      client = await openApprovedClient(getAddon());
      take = await client.recordTake();
    });

    const createTakeCommand = (type, fields = {}) => ({
      type,
      takeId: take.takeId,
      actionName: take.actionName,
      ...fields,
    });
    const runTakeCommand = (type, fields = {}) => client.runCommand(createTakeCommand(type, fields));

    test('survives a restart of the server', async () => {
      client.link.disconnect();
      await getAddon().restartServer();
      client = await openApprovedClient(getAddon());

      expect(await runTakeCommand('getTake')).toMatchObject({ take });
    });

    test('keeps a new name of 100 code points as text', async () => {
      const name = `屋上 "wide" \\ ${'🎬'.repeat(88)}`;

      expect(await runTakeCommand('renameTake', { name })).toMatchObject({ take: { name } });
    });

    test.each([
      ['renameTake', { name: 'x'.repeat(101) }, 'limit_exceeded'],
      ['smoothTake', { strength: 1.5 }, 'invalid_message'],
    ])('refuses %s with a value out of range', async (type, fields, errorCode) => {
      expect(await client.link.sendCommand(createTakeCommand(type, fields))).toMatchObject({ errorCode });
    });

    test('is baked', async () => {
      expect(await runTakeCommand('bakeTake')).toMatchObject({ take: { ...take, baked: true } });
    });

    test('is no longer baked after smoothing', async () => {
      await runTakeCommand('bakeTake');

      const result = await runTakeCommand('smoothTake', { strength: 0.5 });

      expect(result.take).toEqual({ ...take, smoothingStrength: 0.5, baked: false });
    });

    test.each([
      ['getTake', {}],
      ['setActiveTake', {}],
      ['renameTake', { name: 'Wide' }],
      ['playTake', { paused: true }],
      ['smoothTake', { strength: 0.5 }],
      ['bakeTake', {}],
      ['deleteTake', {}],
      ['stopTake', {}],
    ])('is not found by %s after it is deleted', async (type, fields) => {
      await runTakeCommand('deleteTake');

      expect(await client.link.sendCommand(createTakeCommand(type, fields))).toMatchObject({
        errorCode: 'take_not_found',
      });
    });

    test('replaces a newer take as the active take when it is chosen', async () => {
      const newerTake = await client.recordTake();
      await client.waitForScene((scene) => scene.activeTakeId === newerTake.takeId);

      await runTakeCommand('setActiveTake');

      const { activeTakeId } = await client.waitForScene((scene) => scene.activeTakeId !== newerTake.takeId);
      expect(activeTakeId).toBe(take.takeId);
    });

    test('pauses on the requested frame', async () => {
      await runTakeCommand('playTake', { paused: true, frame: 10 });

      expect(await client.waitForScene((scene) => scene.playback)).toMatchObject({
        currentFrame: 10,
        playback: { takeId: take.takeId, startFrame: 1, endFrame: 25, paused: true },
      });
    });

    test.each(['stopPlayback', 'releaseControl', 'createCamera'] as const)('stops playing at %s', async (type) => {
      await runTakeCommand('playTake', { paused: true });
      const { revision } = await client.waitForScene((scene) => scene.playback);

      await client.runCommand({ type });

      expect(await client.waitForScene((scene) => scene.revision > revision)).toMatchObject({ playback: null });
    });
  });
}
