import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../scripts/support/blenderProcess';
import { generateHandheldMotion } from '../../scripts/support/trajectory';
import { waitUntil } from '../../scripts/support/waitUntil';
import { createRotation, multiplyRotations } from '../geometry';
import { blender, readKeys, startProxy } from './blenderFixture';
import { expectPoses, getExpectedKeys, transformPose } from './referencePoses';

const TRAJECTORY = generateHandheldMotion(2.1);

/** Writes `trajectory` as ARKit reports it from a phone in portrait that starts away from the tracker's origin. */
function writePortraitCsv(trajectory) {
  const startPose = { position: [3, 1.4, -2], rotation: createRotation({ heading: 130 }) };
  const rows = trajectory.map((sample) => {
    const { position, rotation } = transformPose(startPose, sample);
    return [sample.timestampSeconds, ...position, ...multiplyRotations(rotation, createRotation({ roll: -90 }))];
  });
  const filePath = path.join(blender.directory, 'trajectory.csv');
  writeFileSync(filePath, ['timestamp_s,px,py,pz,qx,qy,qz,qw', ...rows].join('\n'));
  return filePath;
}

function runReplay(options, trajectory = TRAJECTORY) {
  const { host, port } = blender.address;
  const optionList = `--host ${host} --port ${port} --orientation portrait --preset raw ${options}`.split(' ');
  const args = ['run', '--silent', 'replay', '--', writePortraitCsv(trajectory), ...optionList];
  return new Promise((resolve) => {
    const child = execFile('npm', args, { cwd: REPOSITORY_DIRECTORY, timeout: 60_000 }, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

async function runApprovedReplay(options, trajectory) {
  const result = runReplay(options, trajectory);
  await waitUntil(() => blender.approveDevice());
  return result;
}

test.each(['ws', 'udp'])('records an upright take within 0.1 mm and 0.01° at every key over %s', async (transport) => {
  const result = await runApprovedReplay(`--transport ${transport} --fps 24 --record`);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('51 keys at 24 FPS') });
  expectPoses(await readKeys(), getExpectedKeys(TRAJECTORY));
});

test('records the same keys when the first pose is lost', async () => {
  const proxy = await startProxy();
  proxy.nextDroppedText = '"t":"pose"';

  await runApprovedReplay(`--port ${proxy.address.port} --transport udp --record`);

  expectPoses(await readKeys(), getExpectedKeys(TRAJECTORY));
});

test('extends a short trajectory to the minimum take length of 0.5 s', async () => {
  const result = await runApprovedReplay('--fps 25 --record', generateHandheldMotion(0.2));

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('13 keys at 25 FPS') });
});

test('records nothing without --record', async () => {
  const result = await runApprovedReplay('--transport auto', generateHandheldMotion(0.6));

  expect(result.exitCode).toBe(0);
  expect(await blender.runPython('len(bpy.data.actions)')).toBe(0);
});

test('asks for approval, and fails when it is denied', async () => {
  const result = runReplay('--record');

  await waitUntil(() => blender.runPython('bpy.ops.phone_motion_tracker.deny_device() == {"FINISHED"}'));

  expect(await result).toEqual({
    exitCode: 1,
    stdout: expect.stringContaining('press Allow'),
    stderr: expect.stringContaining('denied in Blender'),
  });
});

test('fails when the scene has no camera', async () => {
  await blender.runPython('bpy.data.objects.remove(bpy.context.scene.camera)');

  const result = await runApprovedReplay('--record');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no camera') });
});

test('fails with the address when the server is stopped', async () => {
  await blender.stopServer();

  const result = await runReplay('--record');

  const expectedMessage = `not responding at 127.0.0.1:${blender.address.port}`;
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});

test('fails with the name and value of an invalid option', async () => {
  expect(await runReplay('--fps 23')).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--fps 23') });
});
