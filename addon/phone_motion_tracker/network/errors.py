"""The error that becomes an `err` reply."""

from typing import Literal

ErrorCode = Literal[
    "approval_required",
    "approval_denied",
    "busy",
    "invalid_message",
    "limit_exceeded",
    "control_required",
    "control_paused",
    "no_camera",
    "camera_not_found",
    "camera_not_editable",
    "take_not_found",
    "no_keyframes",
    "operation_in_progress",
    "no_surface",
    "websocket_required",
    "internal_error",
]


class ProtocolError(Exception):
    def __init__(self, message: str, error_code: ErrorCode = "invalid_message") -> None:
        super().__init__(message)
        self.error_code = error_code
