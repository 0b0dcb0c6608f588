import tracemalloc

import bpy

from ..network.socket_clients import WebSocketClient, create_pose
from ..running_addon_fixture import RunningAddonTestCase
from ..scene_fixture import CAMERA_LOCATION
from .preview_fixture import wait_until


class PreviewSessionTest(RunningAddonTestCase):
    def setUp(self):
        super().setUp()
        bpy.context.preferences.system.viewport_aa = "OFF"
        self.client = self.connect_controlling_client(WebSocketClient)
        self.client.run_command("start_preview", longSidePixels=640)
        screen = bpy.context.window_manager.windows[0].screen
        self.area = next(area for area in screen.areas if area.type == "VIEW_3D")

    def wait_for_frame(self, frame_id):
        return wait_until(lambda: self.client.synchronize() or self.client.get_messages(frameId=frame_id))

    def raise_phone(self, sequence_numbers):
        """Send poses that rise by 1 cm each, and check that each one reaches the camera."""
        for sequence_number in sequence_numbers:
            self.client.send(create_pose(sequence_number, p=[0, sequence_number / 100, 0]))
            self.client.synchronize()
            expected_height = CAMERA_LOCATION[2] + sequence_number / 100
            self.assertAlmostEqual(bpy.context.scene.camera.location.z, expected_height, places=4)
            if sequence_number % 30 == 0:
                yield

    def test_tracking_continues_when_the_3d_view_closes(self):
        yield from self.wait_for_frame(1)

        self.area.type = "CONSOLE"

        self.assert_camera_follows_client(self.client)

    def test_tells_the_phone_when_the_3d_view_closes(self):
        yield from self.wait_for_frame(1)

        self.area.type = "CONSOLE"

        self.assertEqual(self.client.receive(previewIssue="no_3d_view")["t"], "scene_state")

    def test_a_client_that_stops_acknowledging_loses_no_pose_and_gets_no_more_frames(self):
        yield from self.wait_for_frame(2)

        yield from self.raise_phone(range(120))

        self.assertEqual(len(self.client.get_messages(t="preview_frame")), 2)

    def test_a_client_that_stops_acknowledging_costs_no_growing_memory(self):
        yield from self.wait_for_frame(2)
        tracemalloc.start()
        self.addCleanup(tracemalloc.stop)

        yield from self.raise_phone(range(300))

        filters = [tracemalloc.Filter(True, f"*/{name}*") for name in ("preview_", "websocket_", "base64", "wsproto")]
        retained_bytes = sum(trace.size for trace in tracemalloc.take_snapshot().filter_traces(filters).traces)
        self.assertLess(retained_bytes, len(self.client.receive(frameId=2)["jpegBase64"]))
