import { setTimeout as sleep } from 'node:timers/promises';

import { when } from 'mobx';

import type { Stores } from '@/stores/loadStores';

import { SAMPLE_INTERVAL_SECONDS } from '../../test/fakes/fakeTracker';
import type { HeadlessApp } from '../support/headlessApp';
import type { Trajectory } from '../support/trajectory';
import { waitUntil } from '../support/waitUntil';
import type { ReplayOptions } from './options';

const DEVICE_NAME = 'Trajectory replay';
/** The add-on maps the first pose that it receives to the camera, so that pose must survive loss and reordering. */
const FIRST_POSE_REPEAT_COUNT = 15;

const REFUSAL_MESSAGES: Partial<Record<string, string>> = {
  approvalDenied: 'The connection was denied in Blender.',
  busy: 'Another device controls the camera.',
  noCamera: 'The scene has no camera.',
  cameraNotEditable: 'The scene camera is linked from a library and cannot be moved.',
  paused: 'Control is paused in Blender.',
  playback: 'Blender is playing a take. Stop the playback first.',
};

function throwIfBlocked({ connection, control }: Stores, { host, port }: ReplayOptions): void {
  if (connection.state.status === 'lost' && !connection.isAnswered) {
    throw new Error(`The add-on is not responding at ${host}:${port}. Check that its server is started in Blender.`);
  }
  const message = REFUSAL_MESSAGES[connection.state.issue ?? control.blocker ?? ''];
  if (message) throw new Error(message);
}

/** A take that the add-on refuses to start is removed from the list. */
function throwIfTakeFailed({ notices, takes }: Stores): void {
  const [take] = takes.all;
  if (!take) throw new Error(`The take did not start: ${notices.latestNotice?.message}`);
  if (take.status === 'failed') throw new Error(`The take failed with reason "${take.failureReason}".`);
}

/** Resolves when the trajectory has played and, with `options.record`, its take is saved. */
export async function replayTrajectory(
  app: HeadlessApp,
  trajectory: Trajectory,
  options: ReplayOptions,
): Promise<void> {
  const { services, stores } = app;
  const { connection, recording, settings, takes } = stores;
  services.system.deviceName = DEVICE_NAME;
  settings.selectPreset(options.preset);
  settings.setOptions({ recordFps: options.fps });
  when(
    () => connection.state.issue === 'approvalRequired',
    () => console.log(`Waiting for approval: press Allow for "${DEVICE_NAME}" in the add-on's panel.`),
  );

  app.openTracking({ host: options.host, port: options.port }, options.transport);
  await waitUntil(() => {
    throwIfBlocked(stores, options);
    services.tracker.emitSample({ position: trajectory[0].position, rotation: trajectory[0].rotation });
    return recording.blocker === null;
  }, Infinity);
  for (let count = 0; count < FIRST_POSE_REPEAT_COUNT; count += 1) {
    await sleep(1000 * SAMPLE_INTERVAL_SECONDS);
    services.tracker.emitSample();
  }

  console.log(`${options.record ? 'Recording' : 'Playing'} ${trajectory.length} samples.`);
  if (options.record) recording.startRecording();
  await app.playTrajectory(trajectory, 1, () => {
    throwIfBlocked(stores, options);
    if (options.record) throwIfTakeFailed(stores);
  });
  if (!options.record) return;

  recording.stopRecording();
  await waitUntil(() => {
    // The last pose is held until a short trajectory reaches the minimum take length.
    services.tracker.emitSample();
    return recording.phase === 'idle';
  }, Infinity);
  throwIfTakeFailed(stores);
  for (const take of takes.all)
    console.log(`Saved action "${take.actionName}": ${take.frameCount} keys at ${take.fps} FPS.`);
}
