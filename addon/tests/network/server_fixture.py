"""A real server on loopback, with a fake scene, a fake preview source and a manual clock."""

import tempfile
import unittest
from pathlib import Path
from unittest.mock import Mock

from phone_motion_tracker.network.device_store import DeviceStore
from phone_motion_tracker.network.preview_stream import PreviewSource, PreviewStream
from phone_motion_tracker.network.replies import OkReply, SceneState, TakeSummary
from phone_motion_tracker.network.scene_handler import SceneHandler
from phone_motion_tracker.network.server import Server

from .socket_clients import LOOPBACK_HOST, UdpClient, create_hello, find_free_port

BASE_HELLO = {"t": "hello", "app": "2", "want": "udp"}
TAKE = TakeSummary("6f1c2a9e-4b7d-4e0a-9c35-1d8f5b2e7a40", "Take 3", "CamAction.003", "Camera", 100, 3.96, 0, False)
SCENE_STATE = SceneState(
    file_name=None,
    scene_fps=24,
    render_aspect=1.7778,
    current_frame=1,
    camera_name="Camera",
    camera_names=("Camera",),
    camera_issue=None,
    overriding_constraint_name=None,
    focus_distance_meters=10,
    f_stop=2.8,
    depth_of_field_enabled=False,
    control_paused=False,
    active_take_id=None,
    interrupted_take_id=None,
    playback=None,
)
UNUSUAL_NAMES = ("屋上のテイク", "لقطة ٣", 'Café\'s "wide" \\ shot', "🎬" * 100, "{0} %s ../x", "ü" * 64)


def create_temporary_directory(test):
    directory = tempfile.TemporaryDirectory()
    test.addCleanup(directory.cleanup)
    return Path(directory.name)


class ServerTestCase(unittest.TestCase):
    def setUp(self):
        self.now_seconds = 0.0
        self.port = find_free_port()
        self.store_path = create_temporary_directory(self) / "devices.json"
        self.scene = Mock(SceneHandler)
        self.scene.get_scene_state.return_value = SCENE_STATE
        self.scene.run_command.return_value = OkReply()
        self.preview_source = Mock(PreviewSource)
        self.preview_source.get_issue.return_value = None
        self.preview_source.pop_frame.return_value = None
        self.start_server()

    def start_server(self):
        preview, store = PreviewStream(self.preview_source), DeviceStore(self.store_path)
        self.server = Server(LOOPBACK_HOST, self.port, self.scene, preview, store, lambda: self.now_seconds)
        self.addCleanup(self.server.close)

    def restart_server(self):
        self.server.close()
        self.start_server()

    def advance_time(self, seconds):
        self.now_seconds += seconds
        self.server.poll()

    def create_client(self, client_class=UdpClient, **options):
        client = client_class(self.port, self.server.poll, **options)
        self.addCleanup(client.socket.close)
        return client

    def get_pending_device(self):
        (device,) = self.server.access.pending_devices.values()
        return device

    def connect_client(self, client_class=UdpClient, hello=None):
        client, hello = self.create_client(client_class), hello or create_hello()
        if client.request(hello)["t"] == "err":
            self.server.access.approve_device(self.get_pending_device())
            self.assertEqual(client.request(hello)["t"], "hello_ack")
        return client

    def connect_controlling_client(self, client_class=UdpClient):
        client = self.connect_client(client_class)
        client.run_command("acquire_control", streamId="stream-1")
        return client

    def get_applied_sequence_numbers(self):
        return [pose.sequence_number for call in self.scene.apply_poses.call_args_list for pose in call.args[0]]
