"""Connects the controlling pose stream to the selected camera."""

import bpy

from ...network.errors import ProtocolError
from .binding import CameraBinding
from .inspection import measure_anchor
from .override import CameraOverride, store_camera_name
from .pose_stream import PoseStream

_MAX_STREAM_COUNT = 8


class LiveControl:
    def __init__(self, camera_override: CameraOverride) -> None:
        self._camera_override = camera_override
        self._streams: dict[str, PoseStream] = {}
        self._is_attached = False
        self.stream: PoseStream | None = None
        self.binding: CameraBinding | None = None
        self.is_paused = False

    def begin_stream(self, stream_id: str) -> None:
        # Reinserting keeps the dictionary in least-recently-used order.
        stream = self._streams[stream_id] = self._streams.pop(stream_id, PoseStream())
        # The operator can have walked while the stream was disconnected.
        stream.hold_positions()
        if stream is not self.stream:
            self.stream, self.binding = stream, None
        if len(self._streams) > _MAX_STREAM_COUNT:
            del self._streams[next(iter(self._streams))]

    def end_stream(self) -> None:
        self.end_pause()
        self.stream = None
        self.binding = None

    def require_stream(self) -> PoseStream:
        if self.stream is None:
            raise ProtocolError("the command needs acquire_control first", "control_required")
        if self.is_paused:
            raise ProtocolError("control is paused in Blender", "control_paused")
        return self.stream

    def end_pause(self) -> None:
        """Continue from wherever the artist has put the camera."""
        if self.is_paused and self.binding and (camera := self._camera_override.get_camera()):
            self.binding.restart_from(measure_anchor(camera))
        self.is_paused = False

    def attach_camera(self, camera: bpy.types.Object) -> CameraBinding:
        """Make the camera live unless it already is."""
        stream = self.require_stream()
        if not camera.phone_motion_tracker.is_overridden or self._camera_override.get_camera() != camera:
            self._camera_override.acquire_camera(camera)
            self._is_attached = False
        store_camera_name(camera)
        if self.binding is None or not self._is_attached:
            self.binding = stream.bind_camera(camera)
            self.binding.attach_camera(camera)
            self._is_attached = True
        return self.binding

    def invalidate_attachment(self) -> None:
        """Undo, or a key that the artist inserts, can give the live camera an action that overrides the phone."""
        self._is_attached = False

    def detach_camera(self) -> None:
        self.end_pause()
        self.binding = None
        self._camera_override.release_camera()

    def clear_bindings(self) -> None:
        self.binding = None
        for stream in self._streams.values():
            stream.clear_bindings()
