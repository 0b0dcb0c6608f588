"""Real-time playback of a frame range, after which the artist's frame, camera and settings are restored."""

import math

import bpy

from ..network.parser import MAX_BLENDER_FRAME
from .id_reference import IdReference
from .stored_properties import FORMAT_VERSION
from .window_operators import start_animation, stop_animation


class TimelineOverride:
    """Uses the preview range, because the scene's own range also determines what is rendered."""

    def __init__(self, camera: bpy.types.Object, start_frame: float, end_frame: float) -> None:
        scene = bpy.context.scene
        self._scene_reference = IdReference(scene)
        self._camera_reference = IdReference(camera)
        self._initial_frame: float = scene.frame_float
        self.start_frame = start_frame
        self.end_frame = end_frame
        self.apply_settings()

    def apply_settings(self) -> None:
        scene = self._scene_reference.find_data_block(bpy.data.scenes)
        if scene is None:
            return
        snapshot = scene.phone_motion_tracker
        if not snapshot.is_stored:
            for name in ("camera", "sync_mode", "use_preview_range", "frame_preview_start", "frame_preview_end"):
                setattr(snapshot, name, getattr(scene, name))
            snapshot.format_version = FORMAT_VERSION
            snapshot.is_stored = True
        _set_scene_camera(scene, self._camera_reference.find_data_block(bpy.data.objects))
        scene.sync_mode = "AUDIO_SYNC"
        _set_preview_range(scene, math.floor(self.start_frame), min(math.ceil(self.end_frame), MAX_BLENDER_FRAME))

    def seek_frame(self, frame: float, *, paused: bool) -> None:
        stop_animation()
        scene = self._scene_reference.find_data_block(bpy.data.scenes)
        # Evaluating a heavy scene again would delay the start of a take.
        if scene and frame != scene.frame_float:
            set_frame(scene, frame)
        if not paused:
            start_animation()

    def close(self) -> None:
        restore_timeline_settings()
        self.seek_frame(self._initial_frame, paused=True)


def set_frame(scene: bpy.types.Scene, frame: float) -> None:
    scene.frame_set(math.floor(frame), subframe=frame % 1)


def restore_timeline_settings() -> None:
    for scene in bpy.data.scenes:
        snapshot = scene.phone_motion_tracker
        if snapshot.is_stored:
            _set_preview_range(scene, snapshot.frame_preview_start, snapshot.frame_preview_end)
            scene.use_preview_range = snapshot.use_preview_range
            scene.sync_mode = snapshot.sync_mode
            _set_scene_camera(scene, snapshot.camera)
            scene.property_unset("phone_motion_tracker")


def _set_scene_camera(scene: bpy.types.Scene, camera: bpy.types.Object | None) -> None:
    if camera and camera != scene.camera and camera.name in scene.objects:
        scene.camera = camera


def _set_preview_range(scene: bpy.types.Scene, start_frame: int, end_frame: int) -> None:
    # While use_preview_range is off, setting one end resets the other to the scene's range.
    scene.use_preview_range = True
    scene.frame_preview_start = start_frame
    scene.frame_preview_end = end_frame
