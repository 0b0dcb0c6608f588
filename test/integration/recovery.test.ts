import { generateHandheldMotion } from '../../scripts/support/trajectory';
import { waitUntil } from '../../scripts/support/waitUntil';
import {
  addCamera,
  blender,
  getWorldPose,
  launchApp,
  movePhone,
  recordTake,
  startProxy,
  waitUntilReady,
} from './blenderFixture';
import { expectPoses, getExpectedPose } from './referencePoses';

const TRAJECTORY = generateHandheldMotion(2);
const RESTART_TEST_TIMEOUT_MS = 300_000;

/** Resolves to the time from the new server listening to the link being live. */
async function restartBlender({ stores }) {
  await blender.killBlender();
  await waitUntil(() => !stores.connection.isLive);
  await blender.launchBlender();
  const listeningTimeMs = performance.now();
  await waitUntil(() => stores.connection.isLive);
  return performance.now() - listeningTimeMs;
}

describe('deleting the live camera', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await blender.runPython('bpy.data.objects.remove(bpy.context.scene.camera)');
    await waitUntil(() => app.stores.connection.cameraName === null);
  });

  test('blocks recording with the reason, and keeps the link live', () => {
    expect(app.stores.recording.blocker).toBe('noCamera');
    expect(app.stores.connection.isLive).toBe(true);
  });

  test('lets the phone control a new camera without reconnecting', async () => {
    const camera = { name: 'Replacement', position: [-2, 3, 1], heading: -45 };
    await addCamera(camera);
    await waitUntilReady(app);

    await movePhone(app, TRAJECTORY);
    await waitUntilReady(app);

    expectPoses([await getWorldPose(camera.name)], [getExpectedPose(TRAJECTORY.at(-1), camera)]);
  });
});

test.each(['auto', 'udp'])('a reconnect over %s after a walk does not move the camera', async (transport) => {
  const proxy = await startProxy();
  const app = await launchApp({ transport, address: proxy.address });
  await movePhone(app, TRAJECTORY.slice(0, 61));
  await waitUntilReady(app);
  const { rotation } = TRAJECTORY[60];
  const walk = TRAJECTORY.slice(60).map((sample) => ({ ...sample, rotation }));

  proxy.refuseTraffic();
  await movePhone(app, walk);
  await waitUntil(() => !app.stores.connection.isLive);
  proxy.acceptTraffic();
  await waitUntilReady(app);

  expectPoses([await getWorldPose()], [getExpectedPose(TRAJECTORY[60])]);
});

test.each(['auto', 'udp'])('the phone records over %s after Blender is killed and restarted', async (transport) => {
  const app = await launchApp({ transport });
  await restartBlender(app);
  await waitUntilReady(app);

  expect(await recordTake(app, TRAJECTORY)).toMatchObject({ status: 'saved', frameCount: 49 });
});

test(
  'the link is live within 5 s of each of 20 restarts of Blender, with no tap',
  async () => {
    const app = await launchApp();

    const durationsMs = [];
    for (let index = 0; index < 20; index += 1) durationsMs.push(await restartBlender(app));

    expect(Math.max(...durationsMs)).toBeLessThan(5000);
  },
  RESTART_TEST_TIMEOUT_MS,
);
