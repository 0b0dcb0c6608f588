"""The base class of operators that run a scene command, and the timer that advances their long work."""

from collections.abc import Generator

import bpy
from bpy.types import Context

from ..network.errors import ProtocolError
from ..network.messages import SceneCommand
from ..network.replies import Job
from .scene_controller import get_scene_controller
from .sidebar import redraw_sidebars

_jobs: list[Job] = []


class CommandOperator(bpy.types.Operator):
    """Runs one of the phone's commands, which push their own undo steps."""

    @classmethod
    def poll(cls, context: Context) -> bool:
        operation = get_scene_controller().session.get_operation_in_progress()
        if operation:
            cls.poll_message_set(f"Not available while {operation}")
        return operation is None

    def run_command(self, command: SceneCommand) -> set[str]:
        try:
            result = get_scene_controller().run_command(command)
            if isinstance(result, Generator):
                _start_job(result)
        except ProtocolError as error:
            self.report({"ERROR"}, f"{self.bl_label} failed: {error}")
            return {"CANCELLED"}
        return {"FINISHED"}


def cancel_jobs() -> None:
    if bpy.app.timers.is_registered(_advance_job):
        bpy.app.timers.unregister(_advance_job)
    while _jobs:
        _jobs.pop().close()


def _start_job(job: Job) -> None:
    # Timers do not run in background mode.
    if bpy.app.background:
        list(job)
        return
    _jobs.append(job)
    if not bpy.app.timers.is_registered(_advance_job):
        bpy.app.timers.register(_advance_job, persistent=True)


def _advance_job() -> float | None:
    redraw_sidebars()
    try:
        next(_jobs[0])
    except (StopIteration, ProtocolError):
        # A ProtocolError here means that the artist ended the job by removing its take or opening another file.
        del _jobs[0]
    return 0 if _jobs else None
