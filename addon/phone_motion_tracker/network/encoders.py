"""Builds the messages that the add-on sends. docs/protocol.md describes them."""

import json
from dataclasses import asdict
from typing import Any, Literal

from .. import VERSION
from .envelope import Envelope
from .errors import ProtocolError
from .parser import PROTOCOL_VERSION
from .replies import MissingPosesReply, Reply, SceneState, TakeSavedReply

ControlOwner = Literal["none", "self", "other"]
WireFields = dict[str, Any]


def encode_message(message_type: str, fields: WireFields, request_id: str | None = None) -> str:
    message = {"t": message_type, **fields}
    if request_id is not None:
        message["requestId"] = request_id
    text = json.dumps(message, ensure_ascii=False, allow_nan=False, separators=(",", ":"))
    # A file or host name that is not UTF-8 reaches Python with lone surrogates.
    return text.encode(errors="replace").decode()


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def convert_to_wire_fields(value: Reply | SceneState) -> WireFields:
    return asdict(value, dict_factory=lambda items: {convert_to_camel_case(name): item for name, item in items})


def build_scene_fields(
    state: SceneState, revision: int, control_owner: ControlOwner, preview_issue: str | None
) -> WireFields:
    server_fields = {"revision": revision, "controlOwner": control_owner, "previewIssue": preview_issue}
    return convert_to_wire_fields(state) | server_fields


def encode_scene_state(scene: WireFields) -> str:
    return encode_message("scene_state", scene)


def encode_hello_ack(scene: WireFields, computer_id: str, computer_name: str, supports_extension: bool) -> str:
    fields = {"ver": VERSION, "camera": scene["cameraName"], "fps": scene["sceneFps"]}
    if supports_extension:
        fields.update(protocolVersion=PROTOCOL_VERSION, computerId=computer_id, computerName=computer_name, scene=scene)
    return encode_message("hello_ack", fields)


def encode_announcement(host: str, port: int, computer_id: str, computer_name: str) -> str:
    fields = {"host": host, "port": port, "computerId": computer_id, "computerName": computer_name}
    return encode_message("announce", fields)


def encode_pong(ping_number: int) -> str:
    return encode_message("pong", {"n": ping_number})


def encode_progress(request: Envelope, fraction: float) -> str:
    return encode_message("progress", {"of": request.message_type, "fraction": fraction}, request.request_id)


def encode_error(request: Envelope, error: ProtocolError) -> str:
    fields = {"of": request.message_type, "msg": str(error), "errorCode": error.error_code}
    return encode_message("err", fields, request.request_id)


def encode_reply(request: Envelope, reply: Reply, supports_extension: bool) -> str:
    all_fields = convert_to_wire_fields(reply) if supports_extension else {}
    fields = {name: value for name, value in all_fields.items() if value is not None}
    if isinstance(reply, MissingPosesReply):
        return encode_message("rec_missing", fields, request.request_id)
    if isinstance(reply, TakeSavedReply):
        base_fields = {"action": reply.take.action_name, "frames": reply.take.frame_count}
        return encode_message("rec_done", base_fields | fields, request.request_id)
    return encode_message("ok", {"of": request.message_type} | fields, request.request_id)
