import socket

import addon_utils
import bpy
from phone_motion_tracker.blender import server_runtime

from .network.server_fixture import UNUSUAL_NAMES, create_temporary_directory
from .network.socket_clients import LOOPBACK_HOST, WebSocketClient, are_ports_free, create_hello, create_pose
from .running_addon_fixture import RunningAddonTestCase, operators


def list_addon_handlers():
    handler_lists = (handlers for handlers in bpy.app.handlers if isinstance(handlers, list))
    return [item for handlers in handler_lists for item in handlers if item.__module__.startswith("phone_motion")]


class ServerLifecycleTest(RunningAddonTestCase):
    def test_an_approved_phone_moves_the_camera(self):
        self.assert_camera_follows_client(self.connect_controlling_client())

    def test_polls_every_100_ms_while_idle(self):
        self.assertEqual(server_runtime.poll_server(), 0.1)

    def test_polls_every_4_ms_while_a_phone_has_control(self):
        self.connect_controlling_client()

        self.assertEqual(server_runtime.poll_server(), 0.004)

    def start_server_on_taken_port(self, socket_type, taken_port):
        with socket.socket(type=socket_type) as other_socket, self.assertRaises(RuntimeError):
            other_socket.bind((LOOPBACK_HOST, taken_port))
            self.start_server()

    def test_a_taken_port_is_named(self):
        operators.stop_server()
        for socket_type, taken_port in ((socket.SOCK_DGRAM, self.port), (socket.SOCK_STREAM, self.port + 1)):
            with self.subTest(socket_type):
                self.start_server_on_taken_port(socket_type, taken_port)

                self.assertIn(f"Port {taken_port} is in use", server_runtime.get_start_error())

    def test_a_taken_port_leaves_no_socket_open(self):
        operators.stop_server()
        for socket_type, taken_port in ((socket.SOCK_DGRAM, self.port), (socket.SOCK_STREAM, self.port + 1)):
            with self.subTest(socket_type):
                self.start_server_on_taken_port(socket_type, taken_port)

                self.assertTrue(are_ports_free(self.port))

    def test_an_invalid_bind_host_is_refused(self):
        with self.assertRaisesRegex(RuntimeError, "bind_host must be an IPv4 address"):
            operators.start_server(bind_host="127.0.0", port=self.port)

    def test_the_port_defaults_to_the_preference(self):
        operators.stop_server()
        bpy.context.preferences.addons["phone_motion_tracker"].preferences.port = self.port

        operators.start_server(bind_host=LOOPBACK_HOST)

        self.assertFalse(are_ports_free(self.port))

    def test_restarts_on_the_same_port_while_a_phone_is_connected(self):
        client = self.connect_controlling_client(WebSocketClient)

        self.start_server()

        self.assertEqual(client.wait_until(lambda: client.close_code), 1001)
        self.assertEqual(self.create_client(WebSocketClient).request(create_hello())["t"], "hello_ack")

    def test_opening_a_file_keeps_the_connection(self):
        path = str(create_temporary_directory(self) / "屋上.blend")
        bpy.ops.wm.save_as_mainfile(filepath=path, copy=True)
        client = self.connect_controlling_client(WebSocketClient)

        bpy.ops.wm.open_mainfile(filepath=path)

        self.assertTrue(bpy.app.timers.is_registered(server_runtime.poll_server))
        self.assertEqual(client.receive(fileName="屋上.blend")["controlOwner"], "self")
        self.assert_camera_follows_client(client)

    def test_disabling_the_addon_leaves_no_socket_timer_or_handler(self):
        self.assert_camera_follows_client(self.connect_controlling_client(WebSocketClient))
        self.addCleanup(addon_utils.enable, "phone_motion_tracker", persistent=True)

        addon_utils.disable("phone_motion_tracker")

        self.assertTrue(are_ports_free(self.port))
        self.assertFalse(bpy.app.timers.is_registered(server_runtime.poll_server))
        self.assertEqual(list_addon_handlers(), [])

    def test_take_names_in_any_script_round_trip(self):
        client = self.connect_controlling_client()
        for index, name in enumerate(UNUSUAL_NAMES):
            with self.subTest(name):
                client.run_command("rec", on=True, fps=24, name=name, takeId=f"take-{index}")
                for sequence_number in range(index * 40, index * 40 + 40):
                    client.send(create_pose(sequence_number))

                reply = client.run_command("rec", on=False, takeId=f"take-{index}")

                self.assertEqual(reply["take"]["name"], name)
                self.assertIn(reply["action"], bpy.data.actions)


class DeviceOperatorTest(RunningAddonTestCase):
    def get_error_codes(self, *tokens):
        return [self.create_client().request(create_hello(token)).get("errorCode") for token in tokens]

    def test_approve_selects_the_oldest_request(self):
        self.get_error_codes("token-a", "token-b", "token-a")

        operators.approve_device()

        self.assertEqual(self.get_error_codes("token-a", "token-b"), [None, "approval_required"])

    def test_approve_without_a_request_does_nothing(self):
        self.assertEqual(operators.approve_device(), {"CANCELLED"})
        self.assertEqual(self.get_error_codes("token-a"), ["approval_required"])

    def test_deny_refuses_the_given_device(self):
        self.get_error_codes("token-a", "token-b")

        operators.deny_device(device_key=list(server_runtime.get_server().access.pending_devices)[1])

        self.assertEqual(self.get_error_codes("token-a", "token-b"), ["approval_required", "approval_denied"])

    def test_forget_disconnects_the_device(self):
        client = self.connect_controlling_client(WebSocketClient)
        (device_key,) = server_runtime.get_device_store().get_device_names()

        operators.forget_device(device_key=device_key)

        self.assertEqual(client.wait_until(lambda: client.close_code), 1000)

    def test_forget_revokes_the_token(self):
        self.connect_controlling_client()
        (device_key,) = server_runtime.get_device_store().get_device_names()

        operators.forget_device(device_key=device_key)

        self.assertEqual(self.get_error_codes("token-a"), ["approval_required"])
