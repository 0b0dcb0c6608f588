import base64
import json
import unittest
from dataclasses import replace

from phone_motion_tracker.network import encoders
from phone_motion_tracker.network.envelope import Envelope
from phone_motion_tracker.network.errors import ProtocolError
from phone_motion_tracker.network.preview_stream import PreviewFrame, encode_preview_frame
from phone_motion_tracker.network.replies import MissingPosesReply, OkReply, PlaybackState, TakeSavedReply

from .message_generator import EXAMPLES
from .server_fixture import SCENE_STATE, TAKE

COMPUTER = ("b3a7d1f0-52c4-4f86-8e19-7c0d9a6e4b21", "Studio PC")
PLAYING_STATE = replace(
    SCENE_STATE,
    file_name="rooftop.blend",
    current_frame=42,
    camera_names=("Camera", "Close-up"),
    camera_issue="hidden",
    overriding_constraint_name="Track To",
    active_take_id=TAKE.take_id,
    interrupted_take_id=TAKE.take_id,
    playback=PlaybackState(TAKE.take_id, 1, 96.04, paused=True),
)


def encode_reply(message_type, request_id, reply):
    return encoders.encode_reply(Envelope(message_type, request_id, {}), reply, request_id is not None)


def encode_error(message_type, request_id, text, error_code):
    return encoders.encode_error(Envelope(message_type, request_id, {}), ProtocolError(text, error_code))


def is_from_older_addon(example):
    """This add-on always reports its own version, its computerId and an errorCode."""
    required_name = {"hello_ack": "computerId", "announce": "computerId", "err": "errorCode"}.get(example["t"], "t")
    return required_name not in example


class EncoderTest(unittest.TestCase):
    def test_produces_every_example(self):
        self.maxDiff = None
        examples = [example for example in EXAMPLES["toApp"] if not is_from_older_addon(example)]
        jpeg = next(base64.b64decode(example["jpegBase64"]) for example in examples if "jpegBase64" in example)

        texts = [
            encode_reply("rec", None, TakeSavedReply(TAKE)),
            encode_reply("bake", None, OkReply(TAKE)),
            encoders.encode_pong(17),
            encoders.encode_hello_ack(encoders.build_scene_fields(SCENE_STATE, 0, "none", None), *COMPUTER, True),
            encoders.encode_announcement("192.168.1.20", 9000, *COMPUTER),
            encode_error("hello", None, "the device is not approved", "approval_required"),
            encode_error("get_take", "request-10", "the open file has no take with this takeId", "take_not_found"),
            encode_reply("acquire_control", "request-1", OkReply()),
            encode_reply("rec", "request-3", OkReply(remaining_range_seconds=10.375)),
            encode_reply("focus", "request-7", OkReply(focus_distance_meters=5)),
            encode_reply("bake", "request-9", OkReply(replace(TAKE, baked=True))),
            encoders.encode_progress(Envelope("bake", "request-9", {}), 0.4),
            encode_reply("rec", "request-4", MissingPosesReply([(4820, 4820), (4900, 4989)])),
            encode_reply("rec", "request-5", TakeSavedReply(TAKE)),
            encoders.encode_scene_state(encoders.build_scene_fields(PLAYING_STATE, 12, "self", "no_3d_view")),
            encode_preview_frame(31, PreviewFrame(16, 9, jpeg, 0)),
        ]

        self.assertCountEqual([json.loads(text) for text in texts], examples)

    def test_replaces_the_bytes_of_a_file_name_that_are_not_utf8(self):
        state = replace(SCENE_STATE, file_name=b"caf\xe9.blend".decode(errors="surrogateescape"))

        text = encoders.encode_scene_state(encoders.build_scene_fields(state, 1, "none", None))

        self.assertEqual(json.loads(text.encode())["fileName"], "caf?.blend")
