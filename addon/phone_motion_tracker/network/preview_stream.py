"""Pacing and flow control of the preview."""

import base64
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal, Protocol

FRAME_INTERVAL_SECONDS = 1 / 30
# Half of the interval that the protocol promises, because a slow draw delays the next poll.
REPEAT_INTERVAL_SECONDS = 0.5
MAX_FRAMES_IN_FLIGHT = 2

PreviewIssue = Literal["no_3d_view", "no_camera", "draw_failed"]


@dataclass(frozen=True)
class PreviewFrame:
    """render_seconds is the time for which drawing, read-back and encoding blocked Blender."""

    width: int
    height: int
    jpeg: bytes
    render_seconds: float


class PreviewSource(Protocol):
    def start(self, long_side_pixels: int) -> None: ...

    def stop(self) -> None: ...

    def get_issue(self) -> PreviewIssue | None: ...

    def request_frame(self) -> None:
        """Schedule a frame if the view has changed since the last one."""

    def pop_frame(self) -> PreviewFrame | None:
        """Return the scheduled frame once it is drawn."""


class PreviewStream:
    """A frame is requested only when it can be sent, so a slow phone gets the newest view and never a backlog."""

    def __init__(self, source: PreviewSource) -> None:
        self._source = source
        self._send: Callable[[str], None] | None = None
        self._newest_frame: PreviewFrame | None = None
        self._sent_frame_id = 0
        self._acknowledged_frame_id = 0
        self._next_request_seconds = 0.0
        self._next_repeat_seconds = 0.0
        self._is_frame_requested = False

    def start(self, long_side_pixels: int, send: Callable[[str], None]) -> None:
        self.stop()
        self._source.start(long_side_pixels)
        self._send = send

    def stop(self) -> None:
        if self._send is None:
            return
        self._send = None
        self._newest_frame = None
        self._acknowledged_frame_id = self._sent_frame_id
        self._source.stop()

    def acknowledge_frame(self, frame_id: int) -> None:
        if self._acknowledged_frame_id < frame_id <= self._sent_frame_id:
            self._acknowledged_frame_id = frame_id

    def get_issue(self) -> PreviewIssue | None:
        return None if self._send is None else self._source.get_issue()

    def poll(self, now_seconds: float) -> None:
        if self._send is None or self._is_window_full():
            return
        frame = self._select_frame(now_seconds)
        if frame is not None:
            self._send_frame(self._send, frame, now_seconds)
        elif now_seconds >= self._next_request_seconds:
            self._is_frame_requested = True
            self._source.request_frame()

    def _is_window_full(self) -> bool:
        return self._sent_frame_id - self._acknowledged_frame_id >= MAX_FRAMES_IN_FLIGHT

    def _send_frame(self, send: Callable[[str], None], frame: PreviewFrame, now_seconds: float) -> None:
        self._sent_frame_id += 1
        self._is_frame_requested = False
        self._next_repeat_seconds = now_seconds + REPEAT_INTERVAL_SECONDS
        send(encode_preview_frame(self._sent_frame_id, frame))

    def _select_frame(self, now_seconds: float) -> PreviewFrame | None:
        frame = self._source.pop_frame()
        if frame is not None:
            self._newest_frame = frame
            # Pausing for render_seconds leaves at least half of Blender's time to poses and the artist.
            self._next_request_seconds = max(
                self._next_request_seconds + FRAME_INTERVAL_SECONDS, now_seconds + frame.render_seconds
            )
            return frame
        # A due request comes before a repeat, which would otherwise fill the window with an outdated view.
        is_request_due = now_seconds >= self._next_request_seconds and not self._is_frame_requested
        if self._newest_frame is None or is_request_due or now_seconds < self._next_repeat_seconds:
            return None
        if self._source.get_issue() is not None:
            self._newest_frame = None
        return self._newest_frame


def encode_preview_frame(frame_id: int, frame: PreviewFrame) -> str:
    # Base64 needs no escaping, so this avoids the pass over the image that json.dumps would make.
    jpeg_base64 = base64.b64encode(frame.jpeg).decode("ascii")
    return (
        f'{{"t":"preview_frame","frameId":{frame_id},"width":{frame.width},"height":{frame.height},'
        f'"jpegBase64":"{jpeg_base64}"}}'
    )
