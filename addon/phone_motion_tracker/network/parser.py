"""Maps the wire fields of docs/protocol.md to validated messages."""

import math
from collections.abc import Callable

from . import messages
from .envelope import Envelope, validate_identifier
from .errors import ProtocolError
from .fields import (
    Fields,
    create_array_validator,
    create_field_error,
    create_integer_validator,
    create_number_validator,
    create_text_validator,
    validate_boolean,
)

PROTOCOL_VERSION = 3
MAX_NAME_LENGTH = 100
MAX_BLENDER_FRAME = 1_048_574
PREVIEW_SIZES_PIXELS = (640, 960, 1280)

BASE_FIELD_NAMES = {
    "pose": ("seq", "ts", "p", "q", "fl"),
    "rec": ("on", "fps", "name"),
    "focus": ("d",),
    "smooth": ("action", "strength"),
    "bake": ("action",),
    "ping": ("n",),
}

validate_counter = create_integer_validator(0, 2**53 - 1)
validate_fps = create_integer_validator(1, 120)
validate_fraction = create_number_validator(0, 1)
validate_timestamp = create_number_validator(-1e13, 1e13)
validate_frame = create_number_validator(-MAX_BLENDER_FRAME, MAX_BLENDER_FRAME)
validate_focal_length = create_number_validator(1, 5000)
validate_focus_distance = create_number_validator(1e-6, 1e6)
validate_f_stop = create_number_validator(0.1, 128)
validate_point = create_array_validator(2, validate_fraction)
validate_position = create_array_validator(3, create_number_validator(-1e6, 1e6))
validate_quaternion = create_array_validator(4, create_number_validator(-2, 2))
validate_take_name = create_text_validator(MAX_NAME_LENGTH)
validate_device_name = create_text_validator(MAX_NAME_LENGTH, allow_empty=True)
validate_datablock_name = create_text_validator(255, allow_empty=True)


def validate_rotation(name: str, value: object) -> messages.QuaternionXyzw:
    x, y, z, w = validate_quaternion(name, value)
    length = math.hypot(x, y, z, w)
    if not 0.5 <= length <= 2:
        raise create_field_error(name, "a quaternion with a length in [0.5, 2]", value)
    return (x / length, y / length, z / length, w / length)


def validate_preview_size(name: str, value: object) -> int:
    if value not in PREVIEW_SIZES_PIXELS:
        raise create_field_error(name, f"one of {PREVIEW_SIZES_PIXELS}", value)
    return validate_counter(name, value)


def parse_hello(fields: Fields) -> messages.Hello:
    return messages.Hello(
        supports_extension=fields.read_optional("protocolVersion", validate_counter) == PROTOCOL_VERSION,
        device_name=fields.read_optional("deviceName", validate_device_name),
        token=fields.read_optional("token", validate_identifier),
        pairing_code=fields.read_optional("pairingCode", validate_identifier),
        discovery_only=fields.read_optional("discoveryOnly", validate_boolean) or False,
    )


def parse_pose(fields: Fields) -> messages.Pose:
    return messages.Pose(
        sequence_number=fields.read_required("seq", validate_counter),
        timestamp_seconds=fields.read_required("ts", validate_timestamp),
        position=fields.read_optional("p", validate_position),
        rotation=fields.read_required("q", validate_rotation),
        focal_length_mm=fields.read_optional("fl", validate_focal_length),
        recenter_count=fields.read_optional("recenterCount", validate_counter) or 0,
        focus_distance_meters=fields.read_optional("focusDistanceMeters", validate_focus_distance),
        f_stop=fields.read_optional("fStop", validate_f_stop),
        depth_of_field_enabled=fields.read_optional("depthOfFieldEnabled", validate_boolean),
        take_id=fields.read_optional("takeId", validate_identifier),
    )


def parse_record(fields: Fields) -> messages.StartTake | messages.StopTake:
    take_id = fields.read_optional("takeId", validate_identifier)
    if not fields.read_required("on", validate_boolean):
        return messages.StopTake(take_id, fields.read_optional("lastSequenceNumber", validate_counter))
    return messages.StartTake(
        fps=fields.read_required("fps", validate_fps),
        name=fields.read_required("name", validate_take_name),
        take_id=take_id,
        first_sequence_number=fields.read_optional("firstSequenceNumber", validate_counter),
        start_timestamp_seconds=fields.read_optional("startTimestamp", validate_timestamp),
    )


def read_take_id(fields: Fields) -> str:
    return fields.read_required("takeId", validate_identifier)


PARSERS: dict[str, Callable[[Fields], messages.SessionMessage]] = {
    "pose": parse_pose,
    "rec": parse_record,
    "ping": lambda fields: messages.Ping(fields.read_required("n", validate_counter)),
    "focus": lambda fields: messages.Focus(
        focus_distance_meters=fields.read_required("d", validate_focus_distance),
        normalized_point=fields.read_optional("normalizedPoint", validate_point),
        measure_only=fields.read_optional("measureOnly", validate_boolean) or False,
    ),
    "smooth": lambda fields: messages.SmoothTake(
        action_name=fields.read_required("action", validate_datablock_name),
        strength=fields.read_required("strength", validate_fraction),
        take_id=fields.read_optional("takeId", validate_identifier),
    ),
    "bake": lambda fields: messages.BakeTake(
        action_name=fields.read_required("action", validate_datablock_name),
        take_id=fields.read_optional("takeId", validate_identifier),
    ),
    "get_take": lambda fields: messages.GetTake(read_take_id(fields)),
    "set_active_take": lambda fields: messages.SetActiveTake(read_take_id(fields)),
    "rename_take": lambda fields: messages.RenameTake(
        read_take_id(fields), fields.read_required("name", validate_take_name)
    ),
    "delete_take": lambda fields: messages.DeleteTake(read_take_id(fields)),
    "play_take": lambda fields: messages.PlayTake(
        take_id=read_take_id(fields),
        paused=fields.read_required("paused", validate_boolean),
        frame=fields.read_optional("frame", validate_frame),
    ),
    "stop_playback": lambda _: messages.StopPlayback(),
    "select_camera": lambda fields: messages.SelectCamera(fields.read_required("cameraName", validate_datablock_name)),
    "create_camera": lambda _: messages.CreateCamera(),
    "acquire_control": lambda fields: messages.AcquireControl(fields.read_required("streamId", validate_identifier)),
    "release_control": lambda _: messages.ReleaseControl(),
    "start_preview": lambda fields: messages.StartPreview(
        fields.read_required("longSidePixels", validate_preview_size)
    ),
    "stop_preview": lambda _: messages.StopPreview(),
    "preview_ack": lambda fields: messages.PreviewAck(fields.read_required("frameId", validate_counter)),
}


def parse_message(envelope: Envelope, supports_extension: bool) -> messages.SessionMessage:
    """Without the extension, its message types are unknown and its fields are ignored."""
    message_type, fields = envelope.message_type, envelope.fields
    if message_type not in (PARSERS if supports_extension else BASE_FIELD_NAMES):
        raise ProtocolError(f"t must be a known message type, got {message_type!r}")
    if not supports_extension:
        fields = Fields({name: fields.get(name) for name in BASE_FIELD_NAMES[message_type]})
    return PARSERS[message_type](fields)
