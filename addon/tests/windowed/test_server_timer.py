import bpy

from ..network.socket_clients import create_pose
from ..running_addon_fixture import RunningAddonTestCase
from ..scene_fixture import CAMERA_LOCATION
from .preview_fixture import wait_until


class ServerTimerTest(RunningAddonTestCase):
    def test_the_event_loop_applies_poses_without_a_script_polling(self):
        client = self.connect_controlling_client()
        camera, start_height = bpy.context.scene.camera, CAMERA_LOCATION[2]

        client.send(create_pose(0))
        client.send(create_pose(1, p=[0, 1, 0]))
        yield from wait_until(lambda: camera.location.z > start_height + 0.5)

        self.assertAlmostEqual(camera.location.z, start_height + 1, places=4)
