import type { AddonUnderTest } from './addonUnderTest';
import { openApprovedClient } from './contractClient';

/** The part of the protocol for which Blender needs a window. */
export function describePreviewContract(getAddon: () => AddonUnderTest) {
  describe('preview', () => {
    let client: Awaited<ReturnType<typeof openApprovedClient>>;

    beforeEach(async () => {
      client = await openApprovedClient(getAddon());
      await client.runCommand({ type: 'startPreview', longSidePixels: 640 });
    });

    async function waitForFrames(frameCount: number) {
      await getAddon().waitUntil(() => client.events.previewFrame.length >= frameCount);
      return client.events.previewFrame;
    }

    /** Waits for two statistics events, which is longer than the interval at which a frame is repeated. */
    function waitForRepeatInterval() {
      const expectedCount = client.events.statistics.length + 2;
      return getAddon().waitUntil(() => client.events.statistics.length >= expectedCount);
    }

    test('sends a JPEG of the requested size at the render aspect', async () => {
      const [frame] = await waitForFrames(1);

      expect(frame).toMatchObject({ width: 640, height: 360 });
      expect(Buffer.from(frame.jpegBase64, 'base64').toString('hex')).toMatch(/^ffd8.*ffd9$/);
    });

    test('pauses at two unacknowledged frames', async () => {
      const frames = await waitForFrames(2);

      await waitForRepeatInterval();

      expect(frames).toHaveLength(2);
    });

    test('treats an acknowledgement as covering earlier frames', async () => {
      const [, secondFrame] = await waitForFrames(2);

      client.link.acknowledgePreviewFrame(secondFrame.frameId);

      expect(await waitForFrames(4)).toHaveLength(4);
    });

    test('sends nothing after stop_preview', async () => {
      const frames = await waitForFrames(2);

      await client.runCommand({ type: 'stopPreview' });
      client.link.acknowledgePreviewFrame(frames[1].frameId);
      await waitForRepeatInterval();

      expect(frames).toHaveLength(2);
    });
  });

  test('playback advances currentFrame', async () => {
    const client = await openApprovedClient(getAddon());
    const { takeId } = await client.recordTake();

    await client.runCommand({ type: 'playTake', takeId, paused: false });

    const { playback } = await client.waitForScene((scene) => scene.playback && scene.currentFrame > 1);
    expect(playback.takeId).toBe(takeId);
  });
}
