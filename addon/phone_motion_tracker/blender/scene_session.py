"""The add-on's state in the open file, and the transitions between live, recording, playing and baking."""

from collections.abc import Sequence

import bpy

from ..network.errors import ProtocolError
from ..network.messages import Pose
from .camera.binding import CameraBinding
from .camera.inspection import get_camera_in_scene, is_camera_editable
from .camera.live_control import LiveControl
from .camera.override import CameraOverride
from .camera.selection import CameraSelection
from .render_guard import RenderGuard
from .stored_properties import TakeProperties
from .takes.playback import TakePlayback
from .takes.recorder import TakeRecorder


class SceneSession:
    def __init__(self) -> None:
        self.camera_override = CameraOverride()
        self.selection = CameraSelection()
        self.live = LiveControl(self.camera_override)
        self.render_guard = RenderGuard(self._suspend_for_render, self.camera_override.resume_override)
        self.recorder = TakeRecorder()
        self.playback: TakePlayback | None = None
        # Set while a bake steps through the playback.
        self.bake_fraction: float | None = None

    def get_camera(self) -> bpy.types.Object | None:
        """Return the camera that is recording, else the one that plays a take, else the selected one."""
        if recording := self.recorder.get_running_recording():
            return get_camera_in_scene(recording.camera_reference.find_data_block(bpy.data.objects))
        if self.playback:
            return get_camera_in_scene(self.camera_override.get_camera())
        return self.selection.get_camera(bpy.context.scene)

    def is_live(self) -> bool:
        """Return whether a camera is attached to the phone, even if control is paused."""
        camera = self.camera_override.get_camera() if self.live.binding and not self.playback else None
        return camera is not None and camera.phone_motion_tracker.is_overridden

    def get_operation_in_progress(self) -> str | None:
        if self.recorder.get_running_recording():
            return "a take is recording"
        if self.bake_fraction is not None:
            return "a bake is running"
        return "a render is running" if self.render_guard.is_active() else None

    def require_no_operation(self) -> None:
        if operation := self.get_operation_in_progress():
            raise ProtocolError(operation, "operation_in_progress")

    def attach_camera(self, camera: bpy.types.Object) -> CameraBinding:
        self.selection.pin_camera(bpy.context.scene, camera)
        binding = self.live.attach_camera(camera)
        # A take has one base transform, so a new scale waits until it ends.
        if self.recorder.get_running_recording() is None:
            binding.update_scale(camera)
        return binding

    def apply_poses(self, poses: Sequence[Pose]) -> None:
        if self.live.stream:
            new_poses = self.live.stream.add_poses([pose for pose in poses if pose.take_id is None])
            if new_poses and (camera := self._find_controllable_camera()):
                binding = self.attach_camera(camera)
                binding.apply_poses(camera, new_poses)
                if recording := self.recorder.get_running_recording():
                    recording.update_base_transform(binding)
        self.recorder.add_poses(poses)

    def start_playback(self, take: TakeProperties) -> TakePlayback:
        if self.playback is None or self.playback.take_id != take.take_id:
            self.live.end_pause()
            self.close_playback()
            self.playback = TakePlayback(take, self.camera_override)
        return self.playback

    def close_playback(self) -> None:
        playback, self.playback, self.bake_fraction = self.playback, None, None
        if playback:
            playback.close()

    def return_to_live(self) -> None:
        self.close_playback()
        if self.live.binding and (camera := self._find_controllable_camera()):
            self.attach_camera(camera)

    def handle_deletions(self) -> None:
        """End whatever depends on a camera or take that is no longer in the scene."""
        if self.render_guard.is_active():
            return
        if self.playback:
            if not self.playback.is_valid():
                self.return_to_live()
        elif self.live.binding and self.get_camera() is None:
            self.recorder.interrupt_take()
            self.live.binding.hold_position()
            self.live.detach_camera()

    def _suspend_for_render(self) -> None:
        # The render takes over the timeline.
        self.recorder.interrupt_take()
        # A take under review is rendered as it is shown.
        if self.playback and self.bake_fraction is None:
            return
        self.camera_override.suspend_override()
        # So is a live camera that has no animation to play.
        camera = self.camera_override.get_camera()
        animation_data = camera.animation_data if camera else None
        if not (animation_data and (animation_data.action or animation_data.nla_tracks)):
            self.camera_override.resume_override()

    def _find_controllable_camera(self) -> bpy.types.Object | None:
        if self.live.is_paused or self.playback or self.render_guard.is_active():
            return None
        camera = self.get_camera()
        return camera if camera and is_camera_editable(camera) else None
