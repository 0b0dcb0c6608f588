"""Decodes the part of a message that is needed to route it and to address a reply."""

import json
from dataclasses import dataclass

from .errors import ProtocolError
from .fields import Fields, create_text_validator

MAX_MESSAGE_BYTES = 8 * 1024
MAX_NESTING_DEPTH = 8

validate_identifier = create_text_validator(128)


@dataclass(frozen=True, slots=True)
class Envelope:
    message_type: str
    request_id: str | None
    fields: Fields


def exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)


def decode_envelope(data: bytes) -> Envelope:
    if len(data) > MAX_MESSAGE_BYTES:
        raise ProtocolError(f"message must have at most {MAX_MESSAGE_BYTES} bytes, got {len(data)}", "limit_exceeded")
    try:
        document = json.loads(data.decode())
        # Counting brackets spares a pose the traversal.
        bracket_count = data.count(b"[") + data.count(b"{")
        is_too_deep = bracket_count > MAX_NESTING_DEPTH and exceeds_depth(document, MAX_NESTING_DEPTH)
    except RecursionError:
        is_too_deep = True
    except ValueError as error:
        raise ProtocolError(f"message must be UTF-8 JSON: {error}") from error
    if is_too_deep:
        raise ProtocolError(f"message must be nested at most {MAX_NESTING_DEPTH} levels deep", "limit_exceeded")
    if not isinstance(document, dict):
        raise ProtocolError("message must be a JSON object")
    fields = Fields(document)
    message_type = fields.read_required("t", validate_identifier)
    return Envelope(message_type, fields.read_optional("requestId", validate_identifier), fields)
