import inspect
import itertools

from phone_motion_tracker.network.errors import ProtocolError
from phone_motion_tracker.network.preview_stream import PreviewFrame
from phone_motion_tracker.network.replies import OkReply, TakeSavedReply

from .server_fixture import BASE_HELLO, TAKE, ServerTestCase
from .socket_clients import WebSocketClient, create_pose

BAKE = {"t": "bake", "requestId": "request-1", "action": "CamAction.003"}


def create_job(fractions, error=None):
    yield from fractions
    if error is not None:
        raise error
    return OkReply(TAKE)


class CommandTest(ServerTestCase):
    def test_a_resent_command_runs_once_and_repeats_its_reply(self):
        first_reply = self.connect_client().request(BAKE)

        second_reply = self.connect_client(WebSocketClient).request(BAKE)

        self.assertEqual([first_reply, second_reply], [{"t": "ok", "of": "bake", "requestId": "request-1"}] * 2)
        self.scene.run_command.assert_called_once()

    def test_a_new_request_id_runs_the_command_again(self):
        client = self.connect_client()
        client.request(BAKE)

        client.request(BAKE | {"requestId": "request-2"})

        self.assertEqual(self.scene.run_command.call_count, 2)

    def test_a_refusal_by_the_scene_becomes_an_error_reply(self):
        self.scene.run_command.side_effect = ProtocolError("no keyframes", "no_keyframes")

        reply = self.connect_client().request(BAKE)

        expected = {"of": "bake", "requestId": "request-1", "msg": "no keyframes", "errorCode": "no_keyframes"}
        self.assertEqual(reply, {"t": "err", **expected})

    def test_an_invalid_command_does_not_reach_the_scene(self):
        reply = self.connect_client().run_command("smooth", action="a", strength=2)

        self.assertEqual(reply["errorCode"], "invalid_message")
        self.scene.run_command.assert_not_called()

    def test_an_oversized_datagram_gets_limit_exceeded(self):
        reply = self.connect_client().request({"t": "ping", "n": 1, "padding": "x" * 8192})

        self.assertEqual(reply["errorCode"], "limit_exceeded")

    def test_an_exception_in_a_command_becomes_internal_error(self):
        self.scene.run_command.side_effect = KeyError("camera")

        with self.assertLogs(level="ERROR"):
            reply = self.connect_client().request(BAKE)

        self.assertEqual(reply["errorCode"], "internal_error")

    def test_a_repeating_exception_is_logged_once(self):
        client = self.connect_controlling_client()
        self.scene.apply_poses.side_effect = self.scene.get_scene_state.side_effect = ReferenceError("removed")

        with self.assertLogs(level="ERROR") as logs:
            for sequence_number in range(3):
                client.send(create_pose(sequence_number))
                self.advance_time(1)

        self.assertEqual(len(logs.records), 1)

    def test_a_repeating_exception_does_not_stop_the_server(self):
        client = self.connect_controlling_client()
        self.scene.apply_poses.side_effect = self.scene.get_scene_state.side_effect = ReferenceError("removed")

        with self.assertLogs(level="ERROR"):
            for sequence_number in range(3):
                client.send(create_pose(sequence_number))
                self.advance_time(1)

        self.assertEqual(client.run_command("create_camera")["t"], "ok")


class JobTest(ServerTestCase):
    def test_reports_progress_and_then_the_reply(self):
        client = self.connect_client(WebSocketClient)
        self.scene.run_command.return_value = create_job([0.25, 0.75])

        replies = [client.request(BAKE)]
        self.advance_time(0.2)
        replies += [client.receive(), client.receive()]

        self.assertEqual([reply.get("fraction", reply["t"]) for reply in replies], [0.25, 0.75, "ok"])

    def test_a_resent_request_does_not_restart_the_job(self):
        client = self.connect_client()
        self.scene.run_command.return_value = create_job(itertools.repeat(0.5))
        client.request(BAKE)

        client.send(BAKE)
        client.synchronize()

        self.scene.run_command.assert_called_once()

    def test_a_failure_ends_the_job_with_an_error_reply(self):
        client = self.connect_client()
        self.scene.run_command.return_value = create_job([0.5], ProtocolError("deleted", "take_not_found"))

        client.send(BAKE)

        self.assertEqual(client.receive(t="err")["errorCode"], "take_not_found")

    def test_stopping_the_server_cancels_the_job(self):
        job = self.scene.run_command.return_value = create_job(itertools.repeat(0.5))
        self.connect_client().request(BAKE)

        self.server.close()

        self.assertEqual(inspect.getgeneratorstate(job), inspect.GEN_CLOSED)


class PreviewCommandTest(ServerTestCase):
    def start_preview(self, jpeg=b"jpeg"):
        self.preview_source.pop_frame.return_value = PreviewFrame(960, 540, jpeg, 0)
        client = self.connect_client(WebSocketClient)
        client.run_command("start_preview", longSidePixels=960)
        return client

    def test_needs_a_websocket(self):
        reply = self.connect_client().run_command("start_preview", longSidePixels=960)

        self.assertEqual(reply["errorCode"], "websocket_required")

    def test_delivers_a_frame_that_exceeds_the_socket_buffer(self):
        client = self.start_preview(jpeg=bytes(1_500_000))

        self.assertEqual(client.receive(frameId=2)["jpegBase64"], "A" * 2_000_000)

    def test_an_acknowledgement_releases_the_next_frame(self):
        client = self.start_preview()
        client.receive(frameId=2)

        reply = client.request({"t": "preview_ack", "frameId": 2})

        self.assertEqual(reply["frameId"], 3)

    def test_stops_on_request(self):
        self.start_preview().run_command("stop_preview")

        self.preview_source.stop.assert_called_once()

    def test_stops_when_its_websocket_closes(self):
        self.start_preview().socket.close()

        self.assertTrue(self.create_client().wait_until(lambda: self.preview_source.stop.called))


class BaseProtocolTest(ServerTestCase):
    def setUp(self):
        super().setUp()
        self.client = self.connect_client(hello=BASE_HELLO)

    def test_hello_ack_has_only_base_fields(self):
        self.assertEqual(self.client.request(BASE_HELLO).keys(), {"t", "ver", "camera", "fps"})

    def test_the_first_pose_takes_control(self):
        self.client.send(create_pose(1))
        self.client.send(create_pose(2))
        self.client.synchronize()

        self.scene.begin_control.assert_called_once()
        self.assertEqual(self.get_applied_sequence_numbers(), [1, 2])

    def test_another_hello_starts_a_new_stream(self):
        self.client.send(create_pose(500))

        self.client.request(BASE_HELLO)

        first_call, second_call = self.scene.begin_control.call_args_list
        self.assertNotEqual(first_call, second_call)

    def test_another_port_of_the_approved_address_needs_no_hello(self):
        self.assertEqual(self.create_client().request({"t": "ping", "n": 7}), {"t": "pong", "n": 7})

    def test_a_whole_shoot_gets_only_base_messages(self):
        self.scene.run_command.side_effect = [OkReply(), OkReply(), TakeSavedReply(TAKE), create_job([0.5])]

        self.client.send({"t": "rec", "on": True, "fps": 25, "name": "Take 3"})
        self.client.send({"t": "focus", "d": 2.4})
        self.client.send({"t": "rec", "on": False})
        self.client.send({"t": "bake", "action": "CamAction.003"})
        self.advance_time(2)
        self.client.wait_until(lambda: self.client.get_messages(of="bake"))

        expected = [{"t": "rec_done", "action": "CamAction.003", "frames": 100}, {"t": "ok", "of": "bake"}]
        self.assertEqual(self.client.messages, expected)

    def test_an_extension_command_is_refused(self):
        self.assertEqual(self.client.request({"t": "create_camera"})["errorCode"], "invalid_message")

    def test_an_error_from_another_addon_is_not_answered(self):
        self.client.send({"t": "err", "of": "announce", "msg": "unknown type"})
        self.client.synchronize()

        self.assertEqual(self.client.messages, [])
