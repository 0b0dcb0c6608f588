"""The server's entry point to the scene."""

import time
from collections.abc import Sequence
from functools import cache

import bpy

from ..network import messages
from ..network.interval_timer import IntervalTimer
from ..network.replies import Job, OkReply, Reply, SceneState
from . import scene_commands
from .scene_session import SceneSession
from .scene_state import read_scene_state
from .sidebar import redraw_sidebars
from .takes import editing
from .takes.library import get_take, summarize_take

_REFRESH_INTERVAL_SECONDS = 0.1


class SceneController:
    """Implements network.scene_handler.SceneHandler."""

    def __init__(self) -> None:
        self.session = SceneSession()
        self._refresh_timer = IntervalTimer(_REFRESH_INTERVAL_SECONDS)
        self._panel_state: object = None

    def get_camera(self) -> bpy.types.Object | None:
        """Return the camera whose view the phone shows."""
        return self.session.get_camera()

    def update(self) -> None:
        """Called once per poll."""
        self.session.render_guard.update()
        if self._refresh_timer.restart_if_due(time.monotonic()):
            self.session.handle_deletions()
            self._redraw_panels_on_change()

    def get_scene_state(self) -> SceneState:
        session = self.session
        session.handle_deletions()
        return read_scene_state(
            session.get_camera(),
            control_paused=session.live.is_paused,
            interrupted_take_id=session.recorder.interrupted_take_id,
            playback=session.playback.get_state() if session.playback and session.bake_fraction is None else None,
        )

    def begin_control(self, stream_id: str) -> None:
        self.interrupt_take()
        self.session.live.begin_stream(stream_id)

    def interrupt_take(self) -> None:
        self.session.recorder.interrupt_take()

    def end_control(self) -> None:
        self.interrupt_take()
        self.session.live.end_stream()
        # A bake or render that uses the playback needs no control.
        if self.session.playback is None or self.session.get_operation_in_progress() is None:
            self.session.close_playback()
            self.session.camera_override.release_camera()

    def apply_poses(self, poses: Sequence[messages.Pose]) -> None:
        self.session.apply_poses(poses)

    def run_command(self, command: messages.SceneCommand) -> Reply | Job:
        session = self.session
        redraw_sidebars()
        match command:
            case messages.StartTake():
                return scene_commands.start_take(session, command)
            case messages.StopTake():
                return session.recorder.stop_take(command)
            case messages.Focus():
                return scene_commands.set_focus(session, command)
            case messages.GetTake():
                return OkReply(take=summarize_take(get_take(command.take_id)))
            case messages.RenameTake():
                return editing.run_rename_command(command)
            case messages.StopPlayback():
                return scene_commands.stop_playback(session)

        session.require_no_operation()
        match command:
            case messages.SmoothTake():
                return editing.run_smooth_command(command)
            case messages.BakeTake():
                return scene_commands.bake_take(session, command)
            case messages.SetActiveTake():
                return editing.run_set_active_command(command)
            case messages.DeleteTake():
                return scene_commands.delete_take(session, command)
            case messages.PlayTake():
                return scene_commands.play_take(session, command)
            case messages.SelectCamera() | messages.CreateCamera():
                return scene_commands.switch_camera(session, command)

    def _redraw_panels_on_change(self) -> None:
        recording = self.session.recorder.open_recording
        elapsed_seconds = int(recording.poses.get_elapsed_seconds()) if recording else None
        panel_state = (self.session.live.binding, self.session.playback, self.session.bake_fraction, elapsed_seconds)
        if panel_state != self._panel_state:
            self._panel_state = panel_state
            redraw_sidebars()


@cache
def get_scene_controller() -> SceneController:
    return SceneController()
