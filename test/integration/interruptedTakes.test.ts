import { generateHandheldMotion } from '../../scripts/support/trajectory';
import { waitUntil } from '../../scripts/support/waitUntil';
import { FakeFiles } from '../fakes/fakeFiles';
import { closeTracking, launchApp, movePhone, readKeys, startProxy, startTake } from './blenderFixture';
import { expectPoses, getExpectedKeys } from './referencePoses';

const TRAJECTORY = generateHandheldMotion(2.1);

// Each function records TRAJECTORY without a stop command, and returns an app that is reconnecting.
const INTERRUPTIONS = {
  async disconnected() {
    const proxy = await startProxy();
    const app = await launchApp({ address: proxy.address });
    await startTake(app, TRAJECTORY.slice(0, 61));
    // The rest of the take reaches Blender only if the phone resends it after reconnecting.
    proxy.startOutage(1000);
    await movePhone(app, TRAJECTORY.slice(60));
    proxy.refuseTraffic();
    await waitUntil(() => !app.stores.connection.isLive);
    proxy.acceptTraffic();
    return app;
  },
  async backgrounded() {
    const app = await launchApp();
    await startTake(app, TRAJECTORY);
    app.services.appState.setForeground(false);
    await waitUntil(() => app.stores.recording.phase === 'idle');
    app.services.appState.setForeground(true);
    return app;
  },
  async appClosed() {
    const app = await launchApp();
    await startTake(app, TRAJECTORY);
    app.stores.dispose();
    return launchApp({ files: new FakeFiles(Object.fromEntries(app.services.files.contents)) });
  },
};

describe.each(Object.keys(INTERRUPTIONS))('a take that fails as %s', (failureReason) => {
  let app;
  const getTake = () => app.stores.takes.all[0];

  beforeEach(async () => {
    app = await INTERRUPTIONS[failureReason]();
    await waitUntil(() => !getTake().stopPending);
  });

  test('is reconciled with every frame up to the interruption', async () => {
    closeTracking(app);

    expect(getTake()).toMatchObject({ status: 'failed', failureReason, frameCount: 51 });
    expectPoses(await readKeys(), getExpectedKeys(TRAJECTORY));
  });

  test('can be played', async () => {
    await app.stores.playback.playTake(getTake().id);

    expect(app.stores.connection.playback).toMatchObject({ takeId: getTake().id, startFrame: 1, endFrame: 51 });
  });

  test('can be smoothed', async () => {
    await app.stores.review.smoothTake(getTake(), 0.5);

    expect(getTake()).toMatchObject({ smoothed: true, smoothingStrength: 0.5 });
  });

  test('can be baked', async () => {
    await app.stores.review.bakeTake(getTake());

    expect(getTake().baked).toBe(true);
  });
});
