import { range } from 'remeda';

import { createNormalSample, generateHandheldMotion } from '../../scripts/support/trajectory';
import { createAxisRotation, createRotation } from '../geometry';
import {
  addCamera,
  blender,
  closeTracking,
  launchApp,
  movePhone,
  readKeys,
  recordTake,
  waitUntilReady,
} from './blenderFixture';
import { DEFAULT_CAMERA, expectPoses, getExpectedKeys, getExpectedPose, transformPose } from './referencePoses';

const TRAJECTORY = generateHandheldMotion(5);

test('three cameras cover one animated scene at 23.976 FPS on the same whole frames', async () => {
  const cameras = [
    DEFAULT_CAMERA,
    { name: 'Close-up', position: [1, -2, 1.7], heading: 10 },
    { name: 'Reverse', position: [-3, 5, 1.2], heading: 200 },
  ];
  for (const camera of cameras.slice(1)) await addCamera(camera);
  await blender.runPython(`
    scene = bpy.context.scene
    scene.render.fps, scene.render.fps_base = 24, 1.001
    actor = add_object("Actor")
    for frame, camera_name in ((1, "Camera"), (60, "Close-up"), (100, "Reverse")):
        scene.timeline_markers.new(camera_name, frame=frame).camera = bpy.data.objects[camera_name]
        actor.location.x = frame
        actor.keyframe_insert("location", frame=frame)
    scene.frame_set(10)
  `);
  const returnPath = TRAJECTORY.toReversed().map((pose, index) => createNormalSample(index / 60, pose));
  const app = await launchApp();

  for (const camera of cameras) {
    await app.stores.cameras.selectCamera(camera.name);
    await waitUntilReady(app);
    await recordTake(app, TRAJECTORY);
    await movePhone(app, returnPath);
    await waitUntilReady(app);
  }
  closeTracking(app);

  for (const camera of cameras) {
    const keys = await readKeys(camera.name);
    expect(keys.map((key) => key.frame)).toEqual(range(10, 130));
    expectPoses(keys, getExpectedKeys(TRAJECTORY, { fps: 24 / 1.001, camera }));
  }
  expect(await readKeys('Actor')).toMatchObject([1, 60, 100].map((frame) => ({ frame, position: [frame, 0, 0] })));
});

test('a crane move at 50× scale turns a 1 m lift into a steady 50 m rise', async () => {
  // The phone moves for 3 s, then stays still while the preset's smoothing settles.
  const lift = range(0, 301).map((index) => {
    const fraction = Math.min(index / 180, 1);
    const rotation = createRotation({ pitch: -40 * fraction });
    return createNormalSample(index / 60, { position: [0, fraction, -0.4 * fraction], rotation });
  });
  // The Crane preset contributes a factor of 2.
  await blender.runPython('bpy.context.scene.camera.phone_motion_tracker.world_scale = 25');
  const app = await launchApp();
  app.stores.settings.selectPreset('crane');

  await recordTake(app, lift);
  closeTracking(app);

  const keys = await readKeys();
  const heights = keys.map((key) => key.position[2]);
  const endPose = { position: [0, 50, -20], rotation: createRotation({ pitch: -40 }) };
  expectPoses([keys[0], keys.at(-1)], [getExpectedPose(lift[0]), getExpectedPose(endPose)]);
  expect(heights).toEqual(heights.toSorted((first, second) => first - second));
});

test('a handheld shot inside a moving car scaled 0.01 bakes to world in true metres', async () => {
  // The car drives 0.5 m and turns 0.75° per frame.
  const carPoses = range(0, 121).map((index) => ({
    position: [0, 0.5 * index, 0],
    rotation: createAxisRotation('z', 0.75 * index),
  }));
  await blender.runPython(
    `
    car = add_object("Car")
    car.scale, car.rotation_mode = (0.01, 0.01, 0.01), "QUATERNION"
    for frame, pose in enumerate(poses, start=1):
        x, y, z, w = pose["rotation"]
        car.location, car.rotation_quaternion = pose["position"], (w, x, y, z)
        car.keyframe_insert("location", frame=frame)
        car.keyframe_insert("rotation_quaternion", frame=frame)
    camera = bpy.context.scene.camera
    camera.parent = car
    camera.location *= 100
    `,
    { poses: carPoses },
  );
  const app = await launchApp();
  const take = await recordTake(app, TRAJECTORY);

  await app.stores.review.bakeTake(take);

  const [bakedCameraName] = await blender.runPython(
    '[item.name for item in bpy.data.objects if item.type == "CAMERA" and item.parent is None]',
  );
  const expectedKeys = getExpectedKeys(TRAJECTORY).map((pose, index) => transformPose(carPoses[index], pose));
  expectPoses(await readKeys(bakedCameraName), expectedKeys);
});
