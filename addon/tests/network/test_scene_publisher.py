from dataclasses import replace

from .server_fixture import SCENE_STATE, ServerTestCase
from .socket_clients import WebSocketClient, create_hello


def receive_states(client):
    client.synchronize()
    return client.get_messages(t="scene_state")


class ScenePublisherTest(ServerTestCase):
    def set_current_frame(self, frame):
        self.scene.get_scene_state.return_value = replace(SCENE_STATE, current_frame=frame)

    def test_pushes_each_change_once_with_a_higher_revision(self):
        client = self.connect_client(WebSocketClient)

        for frame in (1, 2, 2, 3):
            self.set_current_frame(frame)
            self.advance_time(1)

        first_state, second_state = receive_states(client)
        self.assertEqual((first_state["currentFrame"], second_state["currentFrame"]), (2, 3))
        self.assertLess(first_state["revision"], second_state["revision"])

    def test_pushes_at_most_10_times_a_second(self):
        client = self.connect_controlling_client(WebSocketClient)

        for frame in range(250):
            self.set_current_frame(frame)
            self.advance_time(0.004)

        self.assertIn(len(receive_states(client)), (9, 10))

    def test_pushes_once_a_second_while_idle(self):
        client = self.connect_client(WebSocketClient)

        for frame in range(250):
            self.set_current_frame(frame)
            self.advance_time(0.01)

        self.assertEqual(len(receive_states(client)), 2)

    def test_repeats_every_second_over_udp(self):
        client = self.connect_client()

        for _ in range(12):
            self.advance_time(0.25)

        self.assertEqual(len(receive_states(client)), 3)

    def test_sends_nothing_over_udp_while_the_session_has_a_websocket(self):
        self.connect_client(WebSocketClient)
        udp_client = self.connect_client()

        self.set_current_frame(2)
        self.advance_time(1)

        self.assertEqual(receive_states(udp_client), [])

    def test_tells_each_device_who_has_control(self):
        clients = [self.connect_client(hello=create_hello("token-b")), self.connect_controlling_client()]

        self.advance_time(0.2)

        self.assertEqual([receive_states(client)[-1]["controlOwner"] for client in clients], ["other", "self"])

    def test_reports_the_preview_issue(self):
        client = self.connect_client(WebSocketClient)
        client.run_command("start_preview", longSidePixels=640)

        self.preview_source.get_issue.return_value = "no_3d_view"
        self.advance_time(0.2)

        self.assertEqual(receive_states(client)[-1]["previewIssue"], "no_3d_view")

    def test_stops_reading_the_scene_after_the_last_session_expires(self):
        self.connect_client()
        self.scene.reset_mock()

        self.advance_time(30)

        self.scene.get_scene_state.assert_not_called()
