"""Long runs over loopback sockets against the real scene. A manual clock keeps them within the rate limits."""

import gc
import random
import tracemalloc
from functools import partial
from unittest.mock import patch

import bpy
import numpy as np
from phone_motion_tracker.blender import server_runtime
from phone_motion_tracker.blender.compatibility import get_fcurves
from phone_motion_tracker.network.server import Server

from .network.message_generator import generate_messages
from .network.socket_clients import WebSocketClient, create_pose
from .running_addon_fixture import RunningAddonTestCase

# Small enough for the smallest UDP receive buffer, and for the limit on refused hello messages.
MESSAGES_PER_BATCH = 16


class ServerEnduranceTest(RunningAddonTestCase):
    def setUp(self):
        self.now_seconds = 0.0
        create_server = partial(Server, get_time_seconds=lambda: self.now_seconds)
        with patch.object(server_runtime, "Server", create_server):
            super().setUp()

    def assert_scene_is_finite(self):
        values = [value for item in bpy.data.objects for row in item.matrix_basis for value in row]
        for camera in bpy.data.cameras:
            values += [camera.lens, camera.dof.focus_distance, camera.dof.aperture_fstop]
        for action in bpy.data.actions:
            values += [value for fcurve in get_fcurves(action) for key in fcurve.keyframe_points for value in key.co]
        self.assertTrue(np.isfinite(values).all())

    def send_poses(self, client, start_seconds, end_seconds):
        for now_seconds in range(start_seconds, end_seconds):
            self.now_seconds = now_seconds
            for index in range(60):
                client.send(create_pose(self.now_seconds * 60 + index, p=[index / 60, 0, 0], fl=35))
            client.synchronize()
            client.messages.clear()

    def test_100000_corrupted_messages_leave_the_server_answering_and_the_scene_valid(self):
        generator = random.Random(4)
        websocket_client, udp_client = (
            self.connect_controlling_client(WebSocketClient),
            self.connect_controlling_client(),
        )
        error_count = 0

        for _ in range(100_000 // MESSAGES_PER_BATCH):
            self.now_seconds += 1
            for data in generate_messages(generator, MESSAGES_PER_BATCH):
                # An oversized message would close the WebSocket.
                uses_udp = len(data) > 8192 or generator.random() < 0.5
                (udp_client if uses_udp else websocket_client).send_bytes(data)
            for client in (udp_client, websocket_client):
                client.synchronize()
                error_count += len(client.get_messages(t="err"))
                client.messages.clear()

        self.assertGreater(error_count, 75_000)
        self.assertIsNone(server_runtime.get_server().error_log.last_error)
        self.assert_scene_is_finite()
        udp_client.run_command("release_control")
        udp_client.run_command("acquire_control", streamId="final-stream")
        self.assert_camera_follows_client(udp_client)

    def test_30_minutes_of_poses_grow_memory_by_under_5_mb(self):
        client = self.connect_controlling_client()
        self.send_poses(client, 0, 60)
        tracemalloc.start()
        self.addCleanup(tracemalloc.stop)

        self.send_poses(client, 60, 30 * 60)

        gc.collect()
        retained_bytes, _ = tracemalloc.get_traced_memory()
        self.assertLess(retained_bytes, 5_000_000)
        self.assertEqual(server_runtime.get_server().get_connection_status().poses_per_second, 60)
