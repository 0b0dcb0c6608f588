"""Tracks the one camera that is live or plays a take for review."""

from types import SimpleNamespace

import bpy

from ..id_reference import IdReference
from .animation import remove_unused_live_copies
from .idle_state import restore_idle_state, store_idle_state
from .inspection import is_camera_editable
from .snapshot import create_temporary_snapshot, restore_snapshot


class CameraOverride:
    def __init__(self) -> None:
        self._camera_reference: IdReference | None = None
        self._suspended_state: SimpleNamespace | None = None

    def get_camera(self) -> bpy.types.Object | None:
        return self._camera_reference.find_data_block(bpy.data.objects) if self._camera_reference else None

    def acquire_camera(self, camera: bpy.types.Object) -> None:
        self.release_camera()
        # An action that was just assigned reaches the camera's properties only when it is evaluated.
        bpy.context.view_layer.update()
        store_idle_state(camera)
        camera.phone_motion_tracker.is_overridden = True
        store_camera_name(camera)
        self._camera_reference = IdReference(camera)

    def release_camera(self) -> None:
        camera = self.get_camera()
        if camera and camera.phone_motion_tracker.is_overridden:
            restore_idle_state(camera)
        self._camera_reference = None
        self._suspended_state = None
        _clear_inherited_flags()
        remove_unused_live_copies()

    def suspend_override(self) -> None:
        """Show the idle state until resume_override is called, for saving or rendering."""
        camera = self.get_camera()
        if camera and camera.phone_motion_tracker.is_overridden:
            self._suspended_state = create_temporary_snapshot(camera)
            restore_idle_state(camera)
            _clear_inherited_flags()

    def resume_override(self) -> None:
        state, self._suspended_state = self._suspended_state, None
        if state and (camera := self.get_camera()):
            restore_snapshot(camera, state)
            camera.phone_motion_tracker.is_overridden = True

    def restore_stale_overrides(self) -> None:
        """Release the other cameras that were overridden when an undo step or an autosave was written."""
        cameras_by_name = {camera.name: camera for camera in _list_overridden_cameras()}
        for camera in cameras_by_name.values():
            settings = camera.phone_motion_tracker
            is_duplicate = cameras_by_name.get(settings.overridden_camera_name, camera) != camera
            if is_duplicate:
                settings.is_overridden = False
            elif camera != self.get_camera():
                restore_idle_state(camera)


def store_camera_name(camera: bpy.types.Object) -> None:
    settings = camera.phone_motion_tracker
    if settings.overridden_camera_name != camera.name:
        settings.overridden_camera_name = camera.name


def _clear_inherited_flags() -> None:
    """A duplicate of a live camera inherits is_overridden, but has to stay where the artist put it."""
    for camera in _list_overridden_cameras():
        camera.phone_motion_tracker.is_overridden = False


def _list_overridden_cameras() -> list[bpy.types.Object]:
    cameras = (item for item in bpy.data.objects if item.type == "CAMERA" and is_camera_editable(item))
    return [camera for camera in cameras if camera.phone_motion_tracker.is_overridden]
