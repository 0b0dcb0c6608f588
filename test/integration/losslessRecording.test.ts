import { setTimeout as sleep } from 'node:timers/promises';

import { generateHandheldMotion } from '../../scripts/support/trajectory';
import { blender, closeTracking, launchApp, readKeys, recordTake, startProxy, stopTake } from './blenderFixture';
import { expectPoses, getExpectedKeys } from './referencePoses';

const TRAJECTORY = generateHandheldMotion(4);
const LOSSY_CONDITIONS = { seed: 7, lossRate: 0.1, minDelayMs: 5, maxDelayMs: 30 };

/** Records TRAJECTORY in real time, and calls `causeFault` after 1 s. */
async function recordWithFault(app, causeFault) {
  app.stores.recording.startRecording();
  await Promise.all([app.playTrajectory(TRAJECTORY), sleep(1000).then(causeFault)]);
  const take = await stopTake(app);
  closeTracking(app);
  return take;
}

/** Returns the keys of TRAJECTORY over a perfect link, and leaves the camera as it was. */
async function recordCleanKeys() {
  const app = await launchApp();
  const take = await recordTake(app, TRAJECTORY);
  closeTracking(app);
  const keys = await readKeys();
  await app.stores.review.deleteTakeEverywhere(take);
  return keys;
}

describe.each(['udp', 'ws', 'auto'])('over %s', (transport) => {
  test('10% loss, jitter and a 1.5 s outage leave every key within 0.01 mm of the clean take', async () => {
    const cleanKeys = await recordCleanKeys();
    const proxy = await startProxy(LOSSY_CONDITIONS);
    const app = await launchApp({ transport, address: proxy.address });

    const take = await recordWithFault(app, () => proxy.startOutage(1500));

    expect(proxy.lostPacketCount).toBeGreaterThan(24);
    expect(take.status).toBe('saved');
    expectPoses(await readKeys(), cleanKeys, 0.01);
  });

  test('a 500 ms stall of Blender during a 4 s take at 25 FPS leaves 101 correct keys', async () => {
    await blender.runPython('bpy.context.scene.render.fps = 25');
    const app = await launchApp({ transport });
    app.stores.settings.setOptions({ recordFps: 25 });

    const take = await recordWithFault(app, () => blender.runPython('import time; time.sleep(0.5)'));

    expect(take).toMatchObject({ status: 'saved', frameCount: 101 });
    expectPoses(await readKeys(), getExpectedKeys(TRAJECTORY, { fps: 25 }));
  });
});
