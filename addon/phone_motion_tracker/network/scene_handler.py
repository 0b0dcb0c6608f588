"""The interface through which the server reaches Blender, so that this package needs no bpy."""

from collections.abc import Sequence
from typing import Protocol

from .messages import Pose, SceneCommand
from .replies import Job, Reply, SceneState


class SceneHandler(Protocol):
    def get_scene_state(self) -> SceneState:
        """Called at most 10 times a second, and for each hello_ack."""

    def begin_control(self, stream_id: str) -> None:
        """Write the open take, if any, and start or resume a pose stream. It needs no preceding end_control."""

    def interrupt_take(self) -> None:
        """Write the open take, if any, because the WebSocket that started it closed."""

    def end_control(self) -> None: ...

    def apply_poses(self, poses: Sequence[Pose]) -> None:
        """Receive consecutive poses of one poll, in arrival order, with any duplicates."""

    def run_command(self, command: SceneCommand) -> Reply | Job:
        """Run a command or raise ProtocolError. The server advances a Job by one step a poll."""
