"""The state of one run of the phone's motion pipeline."""

from collections import deque
from collections.abc import Sequence

import bpy

from ...network.messages import Pose
from .binding import CameraBinding

# 10 s at 60 Hz, the longest that control lasts without a message.
_HISTORY_LENGTH = 600


class PoseStream:
    def __init__(self) -> None:
        # A start command can arrive after the first poses of its take.
        self.recent_poses: deque[Pose] = deque(maxlen=_HISTORY_LENGTH)
        self._newest_sequence_number: int | None = None
        self._bindings: list[CameraBinding] = []

    def add_poses(self, poses: Sequence[Pose]) -> list[Pose]:
        """Return the poses that are neither duplicates nor late."""
        self.recent_poses.extend(poses)
        new_poses = []
        for pose in poses:
            if not self._is_stale(pose):
                new_poses.append(pose)
                self._newest_sequence_number = pose.sequence_number
        return new_poses

    def bind_camera(self, camera: bpy.types.Object) -> CameraBinding:
        """Return the camera's binding. Every other camera stays where the operator left it."""
        bindings = {binding.camera_reference.find_data_block(bpy.data.objects): binding for binding in self._bindings}
        bindings.pop(None, None)
        camera_binding = bindings.pop(camera, None) or CameraBinding(camera)
        for binding in bindings.values():
            binding.hold_position()
        self._bindings = [camera_binding, *bindings.values()]
        return camera_binding

    def hold_positions(self) -> None:
        for binding in self._bindings:
            binding.hold_position()

    def clear_bindings(self) -> None:
        self._bindings.clear()

    def _is_stale(self, pose: Pose) -> bool:
        # A number far below the newest follows a restart or a corrupt number, which must not freeze the camera.
        newest = self._newest_sequence_number
        return newest is not None and 0 <= newest - pose.sequence_number < _HISTORY_LENGTH
