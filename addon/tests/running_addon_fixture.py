"""The enabled add-on with its real scene controller, started through its operator on loopback."""

import unittest

import bpy
from phone_motion_tracker.blender import server_runtime

from .network.socket_clients import LOOPBACK_HOST, UdpClient, create_hello, create_pose, find_free_port
from .scene_fixture import add_camera, evaluate_object

operators = bpy.ops.phone_motion_tracker


class RunningAddonTestCase(unittest.TestCase):
    def setUp(self):
        bpy.ops.wm.read_homefile(use_empty=True)
        bpy.context.scene.camera = add_camera("Camera")
        server_runtime.get_device_store().path.unlink(missing_ok=True)
        self.port = find_free_port()
        self.start_server()
        self.addCleanup(operators.stop_server)

    def start_server(self):
        operators.start_server(bind_host=LOOPBACK_HOST, port=self.port)

    def create_client(self, client_class=UdpClient):
        client = client_class(self.port, server_runtime.poll_server)
        self.addCleanup(client.socket.close)
        return client

    def connect_controlling_client(self, client_class=UdpClient):
        client = self.create_client(client_class)
        client.request(create_hello())
        operators.approve_device()
        client.request(create_hello())
        self.assertEqual(client.run_command("acquire_control", streamId=self.id()[-100:])["t"], "ok")
        return client

    def assert_camera_follows_client(self, client):
        client.send(create_pose(0))
        client.synchronize()
        start_location = evaluate_object(bpy.context.scene.camera).matrix_world.translation.copy()

        client.send(create_pose(1, p=[0, 0.5, 0]))
        client.synchronize()

        location = evaluate_object(bpy.context.scene.camera).matrix_world.translation
        self.assertAlmostEqual(location.z - start_location.z, 0.5, places=4)
