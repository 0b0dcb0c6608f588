import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BlenderSession } from '../../scripts/support/blenderSession';
import { HeadlessApp } from '../../scripts/support/headlessApp';
import { waitUntil } from '../../scripts/support/waitUntil';
import { LossyProxy } from './lossyProxy';
import { DEFAULT_CAMERA, getExpectedPose, getMaxError } from './referencePoses';

// Importing this module gives the test file one Blender, and each test a new scene with DEFAULT_CAMERA.

/** 1,200 poses a second, which is below the add-on's rate limit. */
const FAST_SPEED = 20;

export let blender;
const openResources = [];

beforeAll(async () => {
  blender = await BlenderSession.start();
});

beforeEach(async () => {
  blender.output = '';
  await blender.stopServer();
  await blender.runPython(readFileSync(path.join(__dirname, 'scene_helpers.py'), 'utf8'));
  await blender.runPython('bpy.ops.wm.read_homefile(use_empty=True)');
  await addCamera(DEFAULT_CAMERA);
  await blender.startServer();
});

afterEach(async () => {
  for (const resource of openResources.splice(0).reverse()) await resource.close();
  expect(blender.output).not.toContain('Traceback');
});

afterAll(() => blender?.close());

export function addCamera(camera) {
  return blender.runPython('add_camera(name, position, heading)', camera);
}

export function getWorldPose(name = DEFAULT_CAMERA.name) {
  return blender.runPython('get_world_pose(name)', { name });
}

/** Waits until the object has an action, which a camera gets when the phone releases it or plays a take. */
export async function readKeys(name = DEFAULT_CAMERA.name) {
  const hasAction = 'getattr(bpy.data.objects[name].animation_data, "action", None) is not None';
  await waitUntil(() => blender.runPython(hasAction, { name }));
  return blender.runPython('get_keys(name)', { name });
}

export async function saveFile(fileName) {
  const filepath = path.join(blender.directory, fileName);
  await blender.runPython('bpy.ops.wm.save_as_mainfile(filepath=filepath)', { filepath });
  return filepath;
}

export function openFile(filepath) {
  return blender.runPython('bpy.ops.wm.open_mainfile(filepath=filepath)', { filepath });
}

export async function startProxy(conditions) {
  const proxy = await LossyProxy.start(blender.address, conditions);
  openResources.push(proxy);
  return proxy;
}

/** Keeps the phone still until a take can start and Blender has applied the current pose. */
export function waitUntilReady({ services, stores }) {
  // The lens travels in each pose, so a new value shows when a new pose has arrived.
  const focalLengthMm = stores.settings.values.focalLengthMm + 1;
  stores.settings.setNumber('focalLengthMm', focalLengthMm);
  return waitUntil(async () => {
    if (stores.connection.state.issue === 'approvalRequired') await blender.approveDevice();
    services.tracker.emitSample();
    const focalLengthsMm = await blender.runPython('[camera.lens for camera in bpy.data.cameras]');
    return stores.recording.blocker === null && focalLengthsMm.includes(focalLengthMm);
  });
}

/** Returns an approved app on Tracking, with the Raw preset, that controls the camera. */
export async function launchApp({ transport = 'auto', address = blender.address, files } = {}) {
  const app = await HeadlessApp.launch({ files });
  openResources.push(app);
  app.stores.settings.selectPreset('raw');
  app.openTracking(address, transport);
  await waitUntilReady(app);
  return app;
}

export function movePhone(app, trajectory) {
  return app.playTrajectory(trajectory, FAST_SPEED);
}

/** Starts a take, and resolves once Blender has received the whole trajectory. */
export async function startTake(app, trajectory) {
  app.stores.recording.startRecording();
  await movePhone(app, trajectory);
  const expectedPose = getExpectedPose(trajectory.at(-1));
  await waitUntil(async () => getMaxError([await getWorldPose()], [expectedPose]).millimeters < 0.1);
}

export async function stopTake({ stores }) {
  stores.recording.stopRecording();
  await waitUntil(() => stores.recording.phase === 'idle');
  return stores.takes.all[0];
}

export async function recordTake(app, trajectory) {
  app.stores.recording.startRecording();
  await movePhone(app, trajectory);
  return stopTake(app);
}

export function closeTracking({ stores }) {
  stores.tracker.setScreenState('closed');
}
