from phone_motion_tracker.network.server import ConnectionStatus

from .server_fixture import ServerTestCase
from .socket_clients import UdpClient, WebSocketClient, create_hello, create_pose


class ControlTest(ServerTestCase):
    def send_poses(self, client, sequence_numbers):
        for sequence_number in sequence_numbers:
            client.send(create_pose(sequence_number))
        client.synchronize()

    def test_drops_poses_without_control(self):
        self.send_poses(self.connect_client(), [1])

        self.scene.apply_poses.assert_not_called()

    def test_applies_poses_from_both_transports_of_the_session(self):
        websocket_client = self.connect_controlling_client(WebSocketClient)
        udp_client = self.connect_client(UdpClient)

        self.send_poses(udp_client, [2, 1, 1])
        self.send_poses(websocket_client, [3])

        self.assertEqual(self.get_applied_sequence_numbers(), [2, 1, 1, 3])

    def test_a_command_runs_after_the_poses_that_preceded_it(self):
        client = self.connect_controlling_client()
        self.scene.reset_mock()

        client.send(create_pose(1))
        client.run_command("rec", on=False)

        self.assertEqual([name for name, _, _ in self.scene.mock_calls], ["apply_poses", "run_command"])

    def test_recording_needs_control(self):
        reply = self.connect_client().run_command("rec", on=True, fps=24, name="Take 1")

        self.assertEqual(reply["errorCode"], "control_required")

    def test_hello_from_a_second_device_gets_busy(self):
        second_client = self.connect_client(hello=create_hello("token-b"))
        self.connect_controlling_client()

        self.assertEqual(second_client.request(create_hello("token-b"))["errorCode"], "busy")

    def test_a_command_from_a_second_device_gets_busy(self):
        second_client = self.connect_client(hello=create_hello("token-b"))
        self.connect_controlling_client()

        for message_type in ("acquire_control", "release_control", "create_camera"):
            with self.subTest(message_type):
                self.assertEqual(second_client.run_command(message_type, streamId="stream-2")["errorCode"], "busy")

    def test_releasing_control_lets_a_second_device_acquire_it(self):
        second_client = self.connect_client(hello=create_hello("token-b"))

        self.connect_controlling_client().run_command("release_control")

        self.scene.end_control.assert_called_once()
        self.assertEqual(second_client.run_command("acquire_control", streamId="stream-2")["t"], "ok")

    def test_control_ends_after_10_seconds_without_a_message(self):
        self.connect_controlling_client()
        self.advance_time(9.5)
        self.scene.end_control.assert_not_called()

        self.advance_time(0.5)

        self.scene.end_control.assert_called_once()

    def test_a_blender_stall_does_not_end_control(self):
        for client_class in (UdpClient, WebSocketClient):
            with self.subTest(client_class.__name__):
                self.connect_controlling_client(client_class).send(create_pose(1))

                self.advance_time(120)

                self.scene.end_control.assert_not_called()

    def test_a_closed_websocket_interrupts_the_take_and_keeps_control(self):
        client = self.connect_controlling_client(WebSocketClient)
        client.run_command("rec", on=True, fps=24, name="Take 1")

        client.socket.close()
        self.create_client().wait_until(lambda: self.scene.interrupt_take.called)

        self.scene.end_control.assert_not_called()

    def test_replacing_a_stale_websocket_keeps_a_take_that_started_over_udp(self):
        self.connect_controlling_client(WebSocketClient)
        self.connect_controlling_client(UdpClient).run_command("rec", on=True, fps=24, name="Take 1")

        self.connect_client(WebSocketClient)

        self.scene.interrupt_take.assert_not_called()

    def test_the_same_device_replaces_its_stale_websocket(self):
        stale_client = self.connect_controlling_client(WebSocketClient)

        self.send_poses(self.connect_client(WebSocketClient), [1])

        self.assertEqual(stale_client.wait_until(lambda: stale_client.close_code), 1000)
        self.assertEqual(self.get_applied_sequence_numbers(), [1])

    def test_the_same_device_replaces_its_stale_udp_address(self):
        stale_client = self.connect_controlling_client()
        client = self.connect_client()

        stale_client.send(create_pose(1))
        self.send_poses(client, [2])

        self.assertEqual(self.get_applied_sequence_numbers(), [2])

    def test_stopping_the_server_ends_control(self):
        self.connect_controlling_client()

        self.server.close()

        self.scene.end_control.assert_called_once()

    def test_limits_a_session_to_3000_messages_for_each_elapsed_second(self):
        client = self.connect_controlling_client(WebSocketClient)
        for elapsed_seconds, expected_count in ((1, 3000), (5, 3100)):
            with self.subTest(elapsed_seconds=elapsed_seconds):
                self.advance_time(elapsed_seconds)
                self.scene.reset_mock()

                for sequence_number in range(3100):
                    client.send(create_pose(sequence_number))
                    client.poll()

                self.assertEqual(len(self.get_applied_sequence_numbers()), expected_count)

    def test_reports_the_device_name_and_pose_rate(self):
        self.send_poses(self.connect_controlling_client(), range(60))

        self.advance_time(1)

        expected = ConnectionStatus("iPhone", has_control=True, is_responding=True, poses_per_second=60)
        self.assertEqual(self.server.get_connection_status(), expected)

    def test_a_blender_stall_does_not_distort_the_pose_rate(self):
        client = self.connect_controlling_client()
        for sequence_number in range(120):
            client.send(create_pose(sequence_number))

        self.advance_time(2)

        self.assertEqual(self.server.get_connection_status().poses_per_second, 60)

    def test_reports_a_silent_device_as_not_responding(self):
        self.connect_controlling_client()

        self.advance_time(3)

        self.assertFalse(self.server.get_connection_status().is_responding)
