import { BlenderSession } from '../../scripts/support/blenderSession';
import { nodeSockets } from '../../scripts/support/nodeSockets';
import { waitUntil } from '../../scripts/support/waitUntil';
import { describeAddonContract } from '../contract/addonContract';
import type { AddonUnderTest } from '../contract/addonUnderTest';
import { describePreviewContract } from '../contract/previewContract';

const BUILD_SCENE = `
  scene = bpy.context.scene
  scene.camera = bpy.data.objects.new("Camera", bpy.data.cameras.new("Camera"))
  scene.camera.rotation_euler.x = 1.5707963
  scene.display.viewport_aa = "OFF"
  wall = bpy.data.meshes.new("Wall")
  wall.from_pydata([(-9, 5, -9), (9, 5, -9), (0, 5, 9)], [], [(0, 1, 2)])
  scene.collection.objects.link(scene.camera)
  scene.collection.objects.link(bpy.data.objects.new("Wall", wall))
`;

const GET_PAIRING_LINK = `
  server = server_runtime.get_server()
  server.discovery.build_pairing_link(server.discovery.get_selected_address(), server.access.pairing_code)
`;

describe.each([
  { name: 'background Blender', windowed: false, describeContract: describeAddonContract },
  { name: 'windowed Blender', windowed: true, describeContract: describePreviewContract },
])('$name', ({ windowed, describeContract }) => {
  let session: BlenderSession;

  beforeAll(async () => {
    session = await BlenderSession.start({ windowed });
    // Anti-aliasing multiplies the time of each software-rendered frame.
    await session.runPython('bpy.context.preferences.system.viewport_aa = "OFF"');
  });

  afterAll(() => session?.close());

  beforeEach(async () => {
    await session.stopServer();
    await session.runPython('bpy.ops.wm.read_homefile(use_empty=True, load_ui=False)');
    await session.runPython(BUILD_SCENE);
    await session.startServer();
  });

  describeContract((): AddonUnderTest => ({
    sockets: nodeSockets,
    address: session.address,
    approveDevice: () => session.approveDevice(),
    denyDevice: () => session.runPython('bpy.ops.phone_motion_tracker.deny_device()'),
    async getPairingParameters() {
      const link = await session.runPython<string>(GET_PAIRING_LINK);
      return Object.fromEntries(new URL(link).searchParams);
    },
    async restartServer() {
      await session.stopServer();
      await session.startServer();
    },
    waitUntil,
  }));
});
