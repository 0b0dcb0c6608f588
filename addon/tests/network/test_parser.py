import json
import math
import random
import unittest
from contextlib import suppress
from dataclasses import astuple

from phone_motion_tracker.network import messages
from phone_motion_tracker.network.envelope import decode_envelope
from phone_motion_tracker.network.errors import ProtocolError
from phone_motion_tracker.network.parser import parse_hello, parse_message

from .message_generator import EXAMPLES, generate_messages, replace_field
from .server_fixture import TAKE, UNUSUAL_NAMES
from .socket_clients import create_hello, create_pose


def parse_bytes(data, supports_extension=True):
    envelope = decode_envelope(data)
    if envelope.message_type == "hello":
        return parse_hello(envelope.fields)
    return parse_message(envelope, supports_extension)


def parse_json(message, supports_extension=True):
    return parse_bytes(json.dumps(message).encode(), supports_extension)


class ValidMessageTest(unittest.TestCase):
    def test_parses_every_example(self):
        token, take_id = "0d9e8c47-3a61-4b52-a7f8-e25c14b6903d", TAKE.take_id

        parsed_messages = [parse_json(example) for example in EXAMPLES["toAddon"]]

        for expected in (
            messages.Hello(supports_extension=False),
            messages.Hello(True, "iPhone 17 Pro", token, pairing_code="k7Qm2xVd9LpA"),
            messages.Hello(supports_extension=True, discovery_only=True),
            messages.Pose(4813, 1712.351, position=None, rotation=(0, 0, 0, 1)),
            messages.StartTake(25, "Take 3"),
            messages.StartTake(25, "Take 3", take_id, first_sequence_number=4812, start_timestamp_seconds=1712.334),
            messages.StopTake(),
            messages.StopTake(take_id, last_sequence_number=5051),
            messages.Focus(2.4),
            messages.Focus(2, normalized_point=(0.25, 0.75), measure_only=True),
            messages.SmoothTake("CamAction.003", 0.5, take_id),
            messages.BakeTake("CamAction.003", take_id),
            messages.GetTake(take_id),
            messages.SetActiveTake(take_id),
            messages.RenameTake(take_id, '屋上 "wide" 🎬'),
            messages.DeleteTake(take_id),
            messages.PlayTake(take_id, paused=True, frame=42),
            messages.StopPlayback(),
            messages.SelectCamera("Close-up"),
            messages.CreateCamera(),
            messages.AcquireControl("9a41e6b8-0c2f-47d3-b5e7-38f6a1c0d924"),
            messages.ReleaseControl(),
            messages.StartPreview(960),
            messages.StopPreview(),
            messages.PreviewAck(31),
            messages.Ping(17),
        ):
            with self.subTest(expected):
                self.assertIn(expected, parsed_messages)

    def test_maps_every_pose_field(self):
        lens = {"fl": 35, "focusDistanceMeters": 2.4, "fStop": 2.8, "depthOfFieldEnabled": True}

        pose = parse_json(create_pose(120, p=[1, 2, 3], recenterCount=4, takeId="a", **lens))

        self.assertEqual(pose, messages.Pose(120, 2, (1, 2, 3), (0, 0, 0, 1), 35, 4, 2.4, 2.8, True, "a"))

    def test_normalizes_the_rotation(self):
        self.assertEqual(parse_json(create_pose(0, q=[0, 0.75, 0, 1])).rotation, (0, 0.6, 0, 0.8))

    def test_ignores_unknown_fields(self):
        self.assertEqual(parse_json({"t": "ping", "n": 1, "future": {"a": [1]}}), messages.Ping(1))

    def test_ignores_extension_fields_from_a_base_client(self):
        message = {"t": "rec", "on": False, "takeId": 5, "lastSequenceNumber": 9}

        self.assertEqual(parse_json(message, supports_extension=False), messages.StopTake())

    def test_keeps_names_in_any_script(self):
        for name in UNUSUAL_NAMES:
            with self.subTest(name):
                self.assertEqual(parse_json({"t": "rename_take", "takeId": "a", "name": name}).name, name)

    def test_accepts_a_message_at_the_size_limit(self):
        self.assertEqual(parse_bytes(b'{"t":"ping","n":1}'.ljust(8192)), messages.Ping(1))

    def test_accepts_a_message_at_the_nesting_limit(self):
        data = replace_field({"t": "ping", "n": 1, "other": []}, "future", "[" * 7 + "]" * 7)

        self.assertEqual(parse_bytes(data), messages.Ping(1))

    def test_does_not_count_brackets_in_text_as_nesting(self):
        self.assertEqual(parse_json(create_hello(deviceName="[" * 50)).device_name, "[" * 50)


class InvalidMessageTest(unittest.TestCase):
    def get_error(self, data):
        with self.assertRaises(ProtocolError, msg=data[:200]) as raised:
            parse_bytes(data)
        return raised.exception

    def test_names_the_invalid_field(self):
        record = {"t": "rec", "on": True, "fps": 24, "name": "Take"}
        for message, name, value_json in (
            (create_pose(0), "seq", "null"),
            (create_pose(0), "seq", "-1"),
            (create_pose(0), "seq", "1.5"),
            (create_pose(0), "seq", "true"),
            (create_pose(0), "ts", '"1"'),
            (create_pose(0), "p", "[0,0]"),
            (create_pose(0), "p", "[0,true,0]"),
            (create_pose(0), "p", "[0,1e39,0]"),
            (create_pose(0), "q", "[0,0,0,0]"),
            (create_pose(0), "fl", "0"),
            (create_pose(0), "t", '"teleport"'),
            (record, "on", "1"),
            (record, "fps", "0"),
            (record, "name", '""'),
            (record, "name", '"a\\u0000b"'),
            (record, "name", '"\\ud83c"'),
            ({"t": "focus"}, "d", "0"),
            ({"t": "focus", "d": 1}, "normalizedPoint", "[0.5,1.1]"),
            ({"t": "smooth", "action": "a"}, "strength", "1.01"),
            ({"t": "start_preview"}, "longSidePixels", "4096"),
        ):
            with self.subTest(name=name, value=value_json):
                error = self.get_error(replace_field(message, name, value_json))

                self.assertEqual((error.error_code, str(error).split()[0]), ("invalid_message", name))

    def test_refuses_data_that_is_not_a_json_object(self):
        for data in (b"", b"[]", b"5", b"null", b"\xff\xfe", '{"t":"ping","n":1}'.encode("utf-16")):
            with self.subTest(data):
                self.assertEqual(self.get_error(data).error_code, "invalid_message")

    def test_refuses_a_message_just_past_each_limit(self):
        for limit_name, data in {
            "size": b'{"t":"ping","n":1}'.ljust(8193),
            "nesting": replace_field({"t": "ping", "n": 1}, "future", "[" * 8 + "]" * 8),
            "take name": json.dumps({"t": "rename_take", "takeId": "a", "name": "x" * 101}).encode(),
            "device name": json.dumps(create_hello(deviceName="x" * 101)).encode(),
        }.items():
            with self.subTest(limit_name):
                self.assertEqual(self.get_error(data).error_code, "limit_exceeded")

    def test_refuses_any_truncated_message(self):
        for data in generate_messages(random.Random(1), 1000, ["truncated"]):
            self.assertEqual(self.get_error(data).error_code, "invalid_message")

    def test_refuses_any_deeply_nested_message(self):
        for data in generate_messages(random.Random(2), 1000, ["nested"]):
            self.assertEqual(self.get_error(data).error_code, "limit_exceeded")

    def test_a_corrupted_message_is_refused_or_holds_only_storable_values(self):
        accepted_values = []

        for data in generate_messages(random.Random(3), 10_000, ["corrupted", "mistyped", "non_finite", "huge"]):
            with suppress(ProtocolError):
                for value in astuple(parse_bytes(data)):
                    accepted_values += value if isinstance(value, tuple) else [value]

        self.assertGreater(len(accepted_values), 1000)
        for value in accepted_values:
            if isinstance(value, str):
                self.assertRegex(value, r"\A[^\x00\ud800-\udfff]{0,255}\Z")
            elif value is not None:
                self.assertTrue(math.isfinite(value) and abs(value) < 2**53, value)
