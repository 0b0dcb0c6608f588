import type { AddonUnderTest } from './addonUnderTest';
import { openApprovedClient } from './contractClient';

const FOCUS_AT_CENTER = { type: 'focus', focusDistanceMeters: 2, normalizedPoint: { x: 0.5, y: 0.5 } } as const;

export function describeSceneContract(getAddon: () => AddonUnderTest) {
  describe('scene', () => {
    let client: Awaited<ReturnType<typeof openApprovedClient>>;

    beforeEach(async () => {
      client = await openApprovedClient(getAddon(), { transport: 'udp' });
    });

    async function createSecondCamera() {
      await client.runCommand({ type: 'createCamera' });
      return client.waitForScene((scene) => scene.cameraNames.length === 2);
    }

    test('is described by hello_ack', () => {
      expect(client.events.scene[0]).toMatchObject({
        sceneFps: 24,
        renderAspect: expect.closeTo(16 / 9),
        currentFrame: 1,
        cameraName: 'Camera',
        cameraNames: ['Camera'],
        cameraIssue: null,
        controlOwner: 'none',
        controlPaused: false,
        activeTakeId: null,
        playback: null,
      });
    });

    test('switches to a created camera', async () => {
      expect(await createSecondCamera()).toMatchObject({ cameraName: 'Phone Camera' });
    });

    test('switches to a selected camera', async () => {
      const { cameraName } = await createSecondCamera();

      await client.runCommand({ type: 'selectCamera', cameraName: 'Camera' });

      expect(await client.waitForScene((scene) => scene.cameraName !== cameraName)).toMatchObject({
        cameraName: 'Camera',
      });
    });

    test('refuses an unknown camera', async () => {
      const result = await client.link.sendCommand({ type: 'selectCamera', cameraName: 'Drone' });

      expect(result).toMatchObject({ errorCode: 'camera_not_found' });
    });

    test('focuses on the surface under a point and turns on depth of field', async () => {
      await client.acquireControl();

      await client.runCommand(FOCUS_AT_CENTER);

      const { focusDistanceMeters } = await client.waitForScene((scene) => scene.depthOfFieldEnabled);
      expect(focusDistanceMeters).toBeCloseTo(5);
    });

    test.each([
      [FOCUS_AT_CENTER.normalizedPoint, 5],
      [undefined, 2],
    ])('with measureOnly and point %j, reports %d m and keeps the focus', async (normalizedPoint, expectedMeters) => {
      const result = await client.runCommand({ ...FOCUS_AT_CENTER, normalizedPoint, measureOnly: true });

      const laterClient = await openApprovedClient(getAddon());
      expect(result.focusDistanceMeters).toBeCloseTo(expectedMeters);
      expect(laterClient.events.scene[0]).toMatchObject({ focusDistanceMeters: 10, depthOfFieldEnabled: false });
    });

    test('applies the lens values of a pose', async () => {
      await client.acquireControl();

      client.sendPoses([0], { focusDistanceMeters: 1.5, fStop: 8, depthOfFieldEnabled: true });

      expect(await client.waitForScene((scene) => scene.depthOfFieldEnabled)).toMatchObject({
        focusDistanceMeters: 1.5,
        fStop: 8,
      });
    });

    test('ignores a pose from a device without control', async () => {
      client.sendPoses([0], { depthOfFieldEnabled: true });
      await client.acquireControl();

      const { depthOfFieldEnabled } = await client.waitForScene((scene) => scene.controlOwner === 'self');
      expect(depthOfFieldEnabled).toBe(false);
    });

    test('has no preview over UDP', async () => {
      const result = await client.link.sendCommand({ type: 'startPreview', longSidePixels: 640 });

      expect(result).toMatchObject({ errorCode: 'websocket_required' });
    });
  });
}
